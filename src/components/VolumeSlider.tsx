import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMaxVolume, VOLUME_CAP } from '../domain/volume';
import { useAction } from '../hooks/useAction';
import { useAppData } from '../hooks/useAppData';
import { useFormatters } from '../hooks/useFormatters';
import { updateSettings } from '../state/settingsActions';
import type { PaletteName } from '../theme/colors';
import { ConfirmDialog } from './ConfirmDialog';
import { LabeledSlider } from './LabeledSlider';
import { Slider, type SliderProps } from './Slider';

const VOLUME_STEP = 0.01;
const ACCESSIBILITY_STEP = 0.05;

interface VolumeSliderProps extends Pick<
  SliderProps,
  'label' | 'value' | 'color' | 'thumbColor' | 'onChange' | 'onCommit'
> {
  isLabelHidden?: boolean;
  /** The colours of the warning. */
  palette?: PaletteName;
}

/** A slider that stops at the volume cap, and offers to lift the cap when pushed past it. */
export function VolumeSlider({
  value,
  isLabelHidden = false,
  palette,
  onChange,
  onCommit,
  ...sliderProps
}: VolumeSliderProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const maxVolume = useAppData(data => getMaxVolume(data.settings));
  const saveSettings = useAction(updateSettings);
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const SliderComponent = isLabelHidden ? Slider : LabeledSlider;

  function capVolume(volume: number): number {
    return Math.min(volume, maxVolume);
  }

  function handleCommit(volume: number) {
    onCommit(capVolume(volume));
    setIsWarningVisible(volume > maxVolume);
  }

  function liftCap() {
    saveSettings({ isVolumeCapEnabled: false });
    setIsWarningVisible(false);
  }

  return (
    <>
      <SliderComponent
        {...sliderProps}
        value={capVolume(value)}
        step={VOLUME_STEP}
        accessibilityStep={ACCESSIBILITY_STEP}
        // One extra step distinguishes reaching the cap from pushing past it.
        upperLimit={Math.min(maxVolume + VOLUME_STEP, 1)}
        formatValue={volume => formatPercent(capVolume(volume))}
        onChange={volume => onChange?.(capVolume(volume))}
        onCommit={handleCommit}
      />
      <ConfirmDialog
        isVisible={isWarningVisible}
        palette={palette}
        title={t('common.volumeCap.title', { cap: formatPercent(VOLUME_CAP) })}
        message={t('common.volumeCap.message')}
        confirmLabel={t('common.volumeCap.confirm')}
        cancelLabel={t('common.volumeCap.cancel')}
        onConfirm={liftCap}
        onDismiss={() => setIsWarningVisible(false)}
      />
    </>
  );
}
