import { useTranslation } from 'react-i18next';
import { OptionTile } from '../../../components/controls/OptionTile';
import { LabeledIcon } from '../../../components/icons/LabeledIcon';
import { LockIcon } from '../../../components/icons/LockIcon';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import {
  BINAURAL_BEAT_HZ,
  type BinauralType,
} from '../../../domain/schemas/sound';
import { setBinaural } from '../../../domain/sound/mixer';
import { useHasHeadphones } from '../../../hooks/playback/useHasHeadphones';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useLocale';
import { editSound } from '../../../state/selectionActions';
import { colors } from '../../../theme/colors';
import { iconSizes } from '../../../theme/layout';
import { LayerSheetFooter } from '../LayerSheetFooter';
import { useEditorSound } from '../useEditorSound';
import { usePremiumLayerSheet } from '../useSheet';
import { BinauralControls } from './BinauralControls';

export function BinauralOption() {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();
  const runEditSound = useAction(editSound);
  const binaural = useEditorSound(sound => sound.binaural);
  const isOn = binaural !== 'none';
  const needsHeadphones = useHasHeadphones() === false && isOn;
  const { isLocked, openSheet, sheetProps, requirePremium } =
    usePremiumLayerSheet(isOn);

  function selectBinaural(value: BinauralType) {
    const applyChange = () => runEditSound(sound => setBinaural(sound, value));
    if (value === 'none' || value === binaural) {
      applyChange();
    } else {
      requirePremium(applyChange);
    }
  }

  return (
    <>
      <OptionTile
        icon="headset-outline"
        label={t('sounds.binaural')}
        value={isOn ? formatFrequency(BINAURAL_BEAT_HZ[binaural]) : null}
        badge={
          needsHeadphones ? <HeadphoneWarning /> : isLocked && <LockIcon />
        }
        onPress={openSheet}
      />
      <BottomSheet
        {...sheetProps}
        title={t('sound.binauralBeats')}
        footer={<LayerSheetFooter onDone={sheetProps.onDismiss} />}
      >
        <BinauralControls
          binaural={binaural}
          isLocked={isLocked}
          onSelect={selectBinaural}
        />
      </BottomSheet>
    </>
  );
}

function HeadphoneWarning() {
  const { t } = useTranslation();
  return (
    <LabeledIcon
      name="warning"
      label={t('sound.headphoneHint')}
      size={iconSizes.sm}
      color={colors.warning}
    />
  );
}
