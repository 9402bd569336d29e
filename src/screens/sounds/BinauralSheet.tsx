import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import type { OverlayControlProps } from '../../components/Overlay';
import { RadioGroup, type RadioOption } from '../../components/RadioGroup';
import {
  BINAURAL_BEAT_HZ,
  BINAURAL_TYPES,
  type BinauralType,
} from '../../domain/schemas/sound';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme/colors';
import { HeadphoneHint } from '../player/HeadphoneHint';
import { BINAURAL_ICONS } from './layerIcons';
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
