import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from '../../components/controls/RadioGroup';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import {
  type HelplineRegion,
  LISTED_REGIONS,
  OTHER_REGION,
} from '../../domain/help/helplines';
import { useAction } from '../../hooks/useAction';
import { useLanguage } from '../../hooks/useLocale';
import { updateSettings } from '../../state/settingsActions';

/** Names the region whose numbers are shown, and lets the user choose another. */
export function RegionRow({ region }: { region: HelplineRegion }) {
  const { t } = useTranslation();
  const runUpdateSettings = useAction(updateSettings);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectRegion(helplineRegion: HelplineRegion) {
    runUpdateSettings({ helplineRegion });
    setIsSheetVisible(false);
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="location-outline"
          label={t('talk.regionTitle')}
          value={t(`talk.region.${region}`)}
          onPress={() => setIsSheetVisible(true)}
        />
      </SettingsGroup>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('talk.regionQuestion')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <RegionOptions selectedRegion={region} onSelect={selectRegion} />
      </BottomSheet>
    </>
  );
}

interface RegionOptionsProps {
  selectedRegion: HelplineRegion;
  onSelect(region: HelplineRegion): void;
}

function RegionOptions({ selectedRegion, onSelect }: RegionOptionsProps) {
  const { t } = useTranslation();
  const collator = new Intl.Collator(useLanguage());

  function createOption(value: HelplineRegion) {
    return { value, title: t(`talk.region.${value}`) };
  }

  const listedOptions = LISTED_REGIONS.map(createOption).sort((first, second) =>
    collator.compare(first.title, second.title),
  );
  return (
    <RadioGroup
      label={t('talk.regionTitle')}
      options={[...listedOptions, createOption(OTHER_REGION)]}
      selectedValue={selectedRegion}
      onSelect={onSelect}
    />
  );
}
