import type { TFunction } from 'i18next';
import type { Preset } from '../domain/schemas/preset';
import type { Sound, SoundChoice } from '../domain/schemas/sound';
import {
  hasAudibleLayer,
  listAudibleLayers,
} from '../domain/sound/audibleLayers';
import { findMatchingPreset } from '../domain/sound/presets';
import { findMatchingSoundscape } from '../domain/sound/soundscapes';

/** Creates the functions that name a sound. They name only audible layers, and a label that does not apply is null. */
export function createSoundLabels(t: TFunction) {
  /** "Rain, wind and chimes". No supported language capitalizes a noun within a sentence. */
  function formatAmbiences(sound: Sound): string | null {
    const [first = null, second, third] = listAudibleLayers(sound)
      .filter(layer => layer.kind === 'ambience')
      .map(({ id }) => t(`sound.ambienceName.${id}`))
      .map((name, index) => (index === 0 ? name : name.toLowerCase()));
    if (third) {
      return t('sound.list.triple', { first, second, third });
    }
    return second ? t('sound.list.pair', { first, second }) : first;
  }

  function getBinauralLabel(sound: Sound): string | null {
    return hasAudibleLayer(sound, 'binaural') ? t('sound.binauralBeats') : null;
  }

  /** "Pink noise", or "Rain and wind" while the noise is at volume 0. */
  function getMixName(sound: Sound): string {
    return hasAudibleLayer(sound, 'noise')
      ? t(`sound.noiseName.${sound.noiseType}`)
      : (formatAmbiences(sound) ?? t('sound.binauralBeats'));
  }

  /** The name of the soundscape or preset while `choice` still sounds like it, and of the mix otherwise. */
  function getSoundName(
    choice: SoundChoice,
    presets: readonly Preset[],
  ): string {
    const soundscape = findMatchingSoundscape(choice);
    return soundscape
      ? t(`sound.soundscapeName.${soundscape.id}`)
      : (findMatchingPreset(presets, choice)?.name ?? getMixName(choice.sound));
  }

  /** "With rain and wind". Null without noise, since `getMixName` then names the ambiences. */
  function getAmbienceLabel(sound: Sound): string | null {
    const layers = formatAmbiences(sound)?.toLowerCase();
    return layers && hasAudibleLayer(sound, 'noise')
      ? t('sound.withLayers', { layers })
      : null;
  }

  /** The layers that `getMixName` leaves out. */
  function getLayerLabels(sound: Sound): (string | null)[] {
    const binauralLabel = getBinauralLabel(sound);
    return [
      getAmbienceLabel(sound),
      binauralLabel === getMixName(sound) ? null : binauralLabel,
    ];
  }

  /** ["Pink", "Rain", "Binaural"], for the second line of a row. */
  function listLayerNames(sound: Sound): string[] {
    return listAudibleLayers(sound).map(({ id }) => {
      switch (id) {
        case 'noise':
          return t(`sound.noiseShortName.${sound.noiseType}`);
        case 'binaural':
          return t('sounds.binaural');
        default:
          return t(`sound.ambienceName.${id}`);
      }
    });
  }

  /** "Pink noise with rain and wind", then shorter descriptions of the same mix. */
  function listMixDescriptions(sound: Sound): [string, ...string[]] {
    const name = getMixName(sound);
    const layers = formatAmbiences(sound) ?? getBinauralLabel(sound);
    if (layers === null || layers === name) {
      return [name];
    }
    return [
      t('sound.nameWithLayers', { name, layers: layers.toLowerCase() }),
      layers,
      name,
    ];
  }

  return {
    getAmbienceLabel,
    getLayerLabels,
    getMixName,
    getSoundName,
    listLayerNames,
    listMixDescriptions,
  };
}
