import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { RadioGroup } from '../../components/controls/RadioGroup';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import type { OverlayControlProps } from '../../components/overlays/Overlay';
import { getEligibleNoiseTypes } from '../../domain/relief/relief';
import type { NoiseType } from '../../domain/schemas/sound';
import { useAppData } from '../../hooks/useAppData';
import { sizes } from '../../theme/layout';

interface CandidateSheetProps extends OverlayControlProps {
  title: string;
  noiseType: NoiseType;
  otherType: NoiseType;
  onSelect(noiseType: NoiseType): void;
}

export function CandidateSheet({
  noiseType,
  otherType,
  onSelect,
  ...sheetProps
}: CandidateSheetProps) {
  const { t } = useTranslation();
  const scores = useAppData(data => data.relief);
  const options = getEligibleNoiseTypes(scores)
    .filter(value => value !== otherType)
    .map(value => ({
      value,
      title: t(`sound.noiseName.${value}`),
      leading: <Thumbnail subject={value} size={sizes.touchTarget} />,
    }));
  return (
    <BottomSheet {...sheetProps}>
      <RadioGroup
        label={sheetProps.title}
        options={options}
        selectedValue={noiseType}
        onSelect={onSelect}
      />
    </BottomSheet>
  );
}
