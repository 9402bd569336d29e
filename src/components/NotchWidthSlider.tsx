import { useTranslation } from 'react-i18next';
import {
  MAX_NOTCH_WIDTH_OCT,
  MIN_NOTCH_WIDTH_OCT,
} from '../domain/schemas/sound';
import { LabeledSlider } from './LabeledSlider';
import type { SliderProps } from './Slider';

const STEP_OCT = 0.1;

type NotchWidthSliderProps = Pick<
  SliderProps,
  'value' | 'onChange' | 'onCommit'
>;

/** Retune the audio in `onCommit`: each new width rebuilds the filter. */
export function NotchWidthSlider(sliderProps: NotchWidthSliderProps) {
  const { t } = useTranslation();
  return (
    <LabeledSlider
      {...sliderProps}
      label={t('sound.notchWidth')}
      minimumValue={MIN_NOTCH_WIDTH_OCT}
      maximumValue={MAX_NOTCH_WIDTH_OCT}
      step={STEP_OCT}
      formatValue={widthOct => t('units.octaves', { count: widthOct })}
    />
  );
}
