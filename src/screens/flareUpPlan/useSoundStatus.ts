import type { SoundKey } from '../../domain/schemas/sound';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import { getSoundKey } from '../../domain/sound/soundCatalog';
import {
  usePlaybackState,
  usePlayingValue,
} from '../../hooks/playback/usePlayback';

/** Returns whether `soundKey` plays with `origin`, and whether starting it would end another origin's sound. */
export function useSoundStatus(origin: PlaybackOrigin, soundKey: SoundKey) {
  const playingSoundKey = usePlayingValue(origin, source =>
    source.kind === 'noise' ? getSoundKey(source) : null,
  );
  const hasOtherOrigin = usePlaybackState(
    ({ request }) => request !== null && request.origin !== origin,
  );
  return { isPlaying: playingSoundKey === soundKey, hasOtherOrigin };
}
