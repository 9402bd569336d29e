import type { Sound } from '../domain/schemas/sound';
import type { ArtworkSubject } from '../theme/artwork';
import type { PlaybackState } from './PlaybackState';

export function getNoiseSound({ request }: PlaybackState): Sound | null {
  return request?.source.kind === 'noise' ? request.source.sound : null;
}

export function getSoundArtworkSubject({
  ambience,
  noiseType,
}: Sound): ArtworkSubject {
  return ambience === 'none' ? noiseType : ambience;
}

/** Returns null when the players have nothing to show: while stopped, and for tones. */
export function getArtworkSubject({
  request,
}: PlaybackState): ArtworkSubject | null {
  switch (request?.source.kind) {
    case 'noise': {
      const { sound, presetId } = request.source;
      return presetId === null
        ? sound.noiseType
        : getSoundArtworkSubject(sound);
    }
    case 'music':
      return 'music';
    default:
      return null;
  }
}
