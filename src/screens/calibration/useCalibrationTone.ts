import { useEffect } from 'react';
import type { CalibrationTrial } from '../../domain/hearing/calibration';
import { convertGainToVolume } from '../../domain/sound/volume';
import { useScreenSound } from '../../hooks/playback/useScreenSound';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { convertDbToGain } from '../../utils/math';

/** Plays the pulsed tone of a trial for as long as the screen is visible. */
export function useCalibrationTone({
  ear,
  freqHz,
  levelDb,
}: Pick<CalibrationTrial, 'ear' | 'freqHz' | 'levelDb'>): void {
  const { playSource } = useScreenSound('calibration');
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) {
      const volume = convertGainToVolume(convertDbToGain(levelDb));
      playSource({
        kind: 'tone',
        tone: {
          toneType: 'pure',
          frequencyHz: freqHz,
          volume,
          ear,
          isPulsed: true,
        },
      });
    }
  }, [ear, freqHz, isVisible, levelDb, playSource]);
}
