import type { AppData } from '../schemas/appData';
import type { Preset } from '../schemas/preset';
import { DEFAULT_SOUND, type Sound } from '../schemas/sound';
import { getPresetSound } from '../sound/presets';
import { createTunedSound } from '../sound/tuning';
import { getEligibleNoiseTypes, rankReliefScores } from './relief';

interface QuickReliefChoice {
  sound: Sound;
  /** Set when `sound` comes from a preset. */
  preset: Preset | null;
  /** The sound ranks first and has won a comparison. */
  isPreferred: boolean;
}

/** Chooses the top-ranked sound, else the last preset, else pink noise. It skips excluded sounds. */
export function chooseQuickReliefSound({
  presets,
  profile,
  relief,
  settings,
}: Pick<
  AppData,
  'presets' | 'profile' | 'relief' | 'settings'
>): QuickReliefChoice {
  const [topScore] = rankReliefScores(relief);
  const eligibleTypes = getEligibleNoiseTypes(relief);
  const eligiblePresets = presets.filter(({ noiseType }) =>
    eligibleTypes.includes(noiseType),
  );
  const lastPreset =
    eligiblePresets.find(({ id }) => id === settings.lastPresetId) ??
    eligiblePresets.at(-1);

  if (!topScore && lastPreset) {
    return {
      sound: getPresetSound(lastPreset),
      preset: lastPreset,
      isPreferred: false,
    };
  }
  const noiseType =
    topScore?.soundKey ?? eligibleTypes[0] ?? DEFAULT_SOUND.noiseType;
  return {
    sound: createTunedSound(noiseType, profile),
    preset: null,
    isPreferred: topScore !== undefined && topScore.wins > 0,
  };
}
