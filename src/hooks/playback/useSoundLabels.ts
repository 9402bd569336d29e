import { useTranslation } from 'react-i18next';
import type { Preset } from '../../domain/schemas/preset';
import type { Sound, SoundChoice } from '../../domain/schemas/sound';
import { findMatchingPreset } from '../../domain/sound/presets';
import { findMatchingSoundscape } from '../../domain/sound/soundscapes';
import { getEarCenterHz, isTunedNoiseType } from '../../domain/sound/tuning';
import { useFormatters } from '../useLocale';

/** Returns the label formatters of a sound. A label that does not apply is null. */
export function useSoundLabels() {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();

  function getSoundName(
    selection: SoundChoice,
    presets: readonly Preset[],
  ): string {
    const soundscape = findMatchingSoundscape(selection);
    if (soundscape) {
      return t(`sound.soundscapeName.${soundscape.id}`);
    }
    return (
      findMatchingPreset(presets, selection)?.name ??
      t(`sound.noiseName.${selection.sound.noiseType}`)
    );
  }

  function getPitchLabel(sound: Sound): string | null {
    if (!isTunedNoiseType(sound.noiseType)) {
      return null;
    }
    const centersHz = new Set([
      getEarCenterHz(sound, 'left'),
      getEarCenterHz(sound, 'right'),
    ]);
    return [...centersHz].map(formatFrequency).join(' / ');
  }

  function getAmbienceLabel({ ambience }: Sound): string | null {
    return ambience === 'none' ? null : t(`sound.withAmbience.${ambience}`);
  }

  function getLayerLabels(sound: Sound): (string | null)[] {
    return [
      getAmbienceLabel(sound),
      sound.binaural === 'none' ? null : t('sound.binauralBeats'),
    ];
  }

  function getTimerLabel(timerMin: number | null): string | null {
    return timerMin === null ? null : t('units.minutes', { count: timerMin });
  }

  return {
    getSoundName,
    getAmbienceLabel,
    getPitchLabel,
    getLayerLabels,
    getTimerLabel,
  };
}
