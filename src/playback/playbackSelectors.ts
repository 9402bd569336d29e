import type { Sound, SoundChoice } from '../domain/schemas/sound';
import { findLoudestAmbience } from '../domain/sound/layers';
import type { PlaybackOrigin } from '../domain/sound/origins';
import { findMatchingSoundscape } from '../domain/sound/soundscapes';
import {
  type ArtworkSubject,
  isSceneName,
  type SceneName,
} from '../theme/artwork';
import type { NoiseSource, PlaybackState } from './PlaybackState';

export function getNoiseSound({ request }: PlaybackState): Sound | null {
  return request?.source.kind === 'noise' ? request.source.sound : null;
}

/** Returns the current noise source if it has `origin`, be it playing, paused or failed. */
export function getOriginNoiseSource(
  { request }: PlaybackState,
  origin: PlaybackOrigin,
): NoiseSource | null {
  return request?.origin === origin && request.source.kind === 'noise'
    ? request.source
    : null;
}

/** A mix shows its loudest ambience. */
export function getSoundArtworkSubject(sound: Sound): ArtworkSubject {
  return findLoudestAmbience(sound) ?? sound.noiseType;
}

/** A soundscape has a scene of its own. */
export function getChoiceArtworkSubject(choice: SoundChoice): ArtworkSubject {
  return (
    findMatchingSoundscape(choice)?.scene ??
    getSoundArtworkSubject(choice.sound)
  );
}

/** Returns null when the players have nothing to show: while stopped, and for tones. */
export function getArtworkSubject({
  request,
}: PlaybackState): ArtworkSubject | null {
  switch (request?.source.kind) {
    case 'noise':
      return getChoiceArtworkSubject(request.source);
    case 'music':
      return 'music';
    default:
      return null;
  }
}

/** Quick Relief shows the scene of its ambience, and its own scene for a plain noise. */
export function getQuickReliefScene(subject: ArtworkSubject | null): SceneName {
  return subject && isSceneName(subject) ? subject : 'ocean';
}
