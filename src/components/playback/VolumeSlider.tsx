import { useState } from 'react';
import { getMaxVolume } from '../../domain/sound/volume';
import { useVolumeFormatter } from '../../hooks/playback/useVolumeFormatter';
import { useAppData } from '../../hooks/useAppData';
import { LabeledSlider } from '../controls/LabeledSlider';
import type { SliderProps } from '../controls/Slider';
import { VolumeCapDialog } from './VolumeCapDialog';

const VOLUME_STEP = 0.01;
const ACCESSIBILITY_STEP = 0.05;

type VolumeSliderProps = Pick<
  SliderProps,
  'label' | 'value' | 'color' | 'onChange' | 'onCommit'
>;

/** A slider that stops at the volume cap, and offers to lift the cap when pushed past it. */
export function VolumeSlider({
  value,
  onChange,
  onCommit,
  ...sliderProps
}: VolumeSliderProps) {
  const formatVolume = useVolumeFormatter();
  const maxVolume = useAppData(data => getMaxVolume(data.settings));
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  function capVolume(volume: number): number {
    return Math.min(volume, maxVolume);
  }

  function handleCommit(volume: number) {
    onCommit(capVolume(volume));
    setIsWarningVisible(volume > maxVolume);
  }

  return (
    <>
      <LabeledSlider
        {...sliderProps}
        value={capVolume(value)}
        step={VOLUME_STEP}
        accessibilityStep={ACCESSIBILITY_STEP}
        // One extra step distinguishes reaching the cap from pushing past it.
        upperLimit={Math.min(maxVolume + VOLUME_STEP, 1)}
        formatValue={volume => formatVolume(capVolume(volume))}
        onChange={volume => onChange?.(capVolume(volume))}
        onCommit={handleCommit}
      />
      <VolumeCapDialog
        isVisible={isWarningVisible}
        onDismiss={() => setIsWarningVisible(false)}
      />
    </>
  );
}
