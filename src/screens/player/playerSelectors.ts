import type { Sound } from '../../domain/schemas/sound';
import type { PlaybackState } from '../../playback/PlaybackState';
import type { ArtworkSubject } from '../../theme/artwork';

export function getNoiseSound({ request }: PlaybackState): Sound | null {
  return request?.source.kind === 'noise' ? request.source.sound : null;
}

/** Returns null when the players have nothing to show: while stopped, and for tones. */
export function getArtworkSubject(state: PlaybackState): ArtworkSubject | null {
  return state.request?.source.kind === 'music'
    ? 'music'
    : (getNoiseSound(state)?.noiseType ?? null);
}
