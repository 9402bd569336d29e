import type { AppData } from '../schemas/appData';
import type { SoundChoice } from '../schemas/sound';
import { createPresetChoice } from '../sound/soundCatalog';
import { findFallbackNoise, isSoundExcluded } from './exclusions';
import { listRankedSounds, type ReliefData } from './scoredSounds';

interface QuickReliefSound {
  choice: SoundChoice;
  /** The sound ranks first and has won a comparison. */
  isTopChoice: boolean;
}

/**
 * Chooses the top-ranked sound, else the last preset, else a plain noise.
 * Returns null when all of those are excluded.
 */
export function chooseQuickReliefSound(
  data: ReliefData & Pick<AppData, 'settings'>,
): QuickReliefSound | null {
  const [topSound] = listRankedSounds(data);
  if (topSound) {
    return { choice: topSound.choice, isTopChoice: topSound.wins > 0 };
  }
  const eligiblePresets = data.presets.filter(
    preset =>
      !isSoundExcluded(data.relief, { sound: preset, presetId: preset.id }),
  );
  const lastPreset =
    eligiblePresets.find(({ id }) => id === data.settings.lastPresetId) ??
    eligiblePresets.at(-1);
  const choice = lastPreset
    ? createPresetChoice(lastPreset)
    : findFallbackNoise(data);
  return choice && { choice, isTopChoice: false };
}
