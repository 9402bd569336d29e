import { LabeledSlider } from '../../../components/controls/LabeledSlider';
import type { SliderProps } from '../../../components/controls/Slider';

interface CenteredSliderProps extends Required<
  Pick<SliderProps, 'label' | 'value' | 'formatValue' | 'onChange' | 'onCommit'>
> {
  /** The values run from `-maxValue` to `maxValue`. */
  maxValue: number;
  stepsPerSide: number;
  axisLabels: readonly string[];
}

/** A slider with 0 in the middle. It counts steps from the left, because the slider library treats a value of 0 as unset. */
export function CenteredSlider({
  value,
  maxValue,
  stepsPerSide,
  formatValue,
  onChange,
  onCommit,
  ...labelProps
}: CenteredSliderProps) {
  function getValue(stepIndex: number): number {
    return ((Math.round(stepIndex) - stepsPerSide) * maxValue) / stepsPerSide;
  }

  return (
    <LabeledSlider
      {...labelProps}
      value={(value / maxValue + 1) * stepsPerSide}
      maximumValue={2 * stepsPerSide}
      step={1}
      formatValue={stepIndex => formatValue(getValue(stepIndex))}
      onChange={stepIndex => onChange(getValue(stepIndex))}
      onCommit={stepIndex => onCommit(getValue(stepIndex))}
    />
  );
}
