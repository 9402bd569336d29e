import type { TFunction } from 'i18next';
import type { Preset } from '../domain/schemas/preset';
import { findSoundscape } from '../domain/sound/soundscapes';

/** Names a preset or a soundscape. Returns undefined for a preset that has been deleted. */
export function getPresetName(
  t: TFunction,
  presets: readonly Preset[],
  presetId: string | null,
): string | undefined {
  const soundscape = findSoundscape(presetId);
  return soundscape
    ? t(`sound.soundscapeName.${soundscape.id}`)
    : presets.find(({ id }) => id === presetId)?.name;
}
