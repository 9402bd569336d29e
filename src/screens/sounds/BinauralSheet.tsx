import { useTranslation } from 'react-i18next';
import {
  RadioGroup,
  type RadioOption,
} from '../../components/controls/RadioGroup';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { HeadphoneHint } from '../../components/playback/HeadphoneHint';
import { BINAURAL_ICONS } from '../../components/playback/layerIcons';
import { AppText } from '../../components/text/AppText';
import {
  BINAURAL_BEAT_HZ,
  BINAURAL_TYPES,
  type BinauralType,
} from '../../domain/schemas/sound';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { LayerSheetFooter } from './LayerSheetFooter';

interface BinauralSheetProps extends OverlayControlProps {
  binaural: BinauralType;
  onSelect(binaural: BinauralType): void;
}

export function BinauralSheet({
  binaural,
  onSelect,
  ...overlayProps
}: BinauralSheetProps) {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();

  function createOption(value: BinauralType): RadioOption<BinauralType> {
    const icon = BINAURAL_ICONS[value];
    if (value === 'none') {
      return { value, icon, title: t('common.off') };
    }
    return {
      value,
      icon,
      title: t(`sound.binauralName.${value}`),
      subtitle: formatFrequency(BINAURAL_BEAT_HZ[value]),
    };
  }

  return (
    <BottomSheet
      {...overlayProps}
      title={t('sound.binauralBeats')}
      footer={<LayerSheetFooter onDone={overlayProps.onDismiss} />}
    >
      <AppText variant="caption" align="center" color={colors.textSecondary}>
        {t('sounds.binauralEvidence')}
      </AppText>
      <HeadphoneHint />
      <RadioGroup
        label={t('sound.binauralBeats')}
        options={BINAURAL_TYPES.map(createOption)}
        selectedValue={binaural}
        onSelect={onSelect}
      />
    </BottomSheet>
  );
}
