import { useFormatters } from '../../hooks/useLocale';
import { AxisLabels } from './AxisLabels';

const PITCH_AXIS_FREQUENCIES_HZ = [250, 1000, 4000, 16_000];

interface FrequencyAxisLabelsProps {
  /** Labels are spread evenly, so these must be an equal number of octaves apart. */
  frequenciesHz?: readonly number[];
}

export function FrequencyAxisLabels({
  frequenciesHz = PITCH_AXIS_FREQUENCIES_HZ,
}: FrequencyAxisLabelsProps) {
  const { formatAxisFrequency } = useFormatters();
  return <AxisLabels labels={frequenciesHz.map(formatAxisFrequency)} />;
}
