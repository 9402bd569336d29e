import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import type { OverlayControlProps } from '../../components/Overlay';
import { RadioGroup, type RadioOption } from '../../components/RadioGroup';
import { VolumeSlider } from '../../components/VolumeSlider';
import { AMBIENCE_TYPES, type AmbienceType } from '../../domain/schemas/sound';
import { useAppData } from '../../hooks/useAppData';
import { useSelectionControls } from '../../hooks/useSelectionControls';
import { sizes } from '../../theme/layout';
import { LayerSheetFooter } from './LayerSheetFooter';

interface AmbienceSheetProps extends OverlayControlProps {
  ambience: AmbienceType;
  onSelect(ambience: AmbienceType): void;
}

export function AmbienceSheet({
  ambience,
  onSelect,
  ...overlayProps
}: AmbienceSheetProps) {
  const { t } = useTranslation();
  const { getVolumeHandlers } = useSelectionControls('sounds');
  const volume = useAppData(
    data => data.settings.editorSelection.sound.ambienceVolume,
  );

  function createOption(value: AmbienceType): RadioOption<AmbienceType> {
    if (value === 'none') {
      return { value, title: t('common.off'), icon: 'close' };
    }
    return {
      value,
      title: t(`sound.ambienceName.${value}`),
      subtitle: t(`sounds.ambienceDescription.${value}`),
      leading: <Thumbnail isRound subject={value} size={sizes.iconDisc} />,
    };
  }

  return (
    <BottomSheet
      {...overlayProps}
      title={t('sounds.ambience')}
      footer={<LayerSheetFooter onDone={overlayProps.onDismiss} />}
    >
      <RadioGroup
        label={t('sounds.ambience')}
        options={AMBIENCE_TYPES.map(createOption)}
        selectedValue={ambience}
        onSelect={onSelect}
      />
      <Card>
        <VolumeSlider
          {...getVolumeHandlers('ambienceVolume')}
          label={t('sounds.ambienceVolume')}
          value={volume}
        />
      </Card>
    </BottomSheet>
  );
}
