import type { EarGains } from '../../domain/hearing/earGains';
import type { PlaybackSource } from '../PlaybackState';

/** Everything that determines what the engine outputs. */
export interface OutputConfig {
  source: PlaybackSource;
  earGains: EarGains;
  shouldMixWithOtherAudio: boolean;
}

export function getMusicPath(source: PlaybackSource): string | null {
  return source.kind === 'music' ? source.music.path : null;
}

/** Returns whether `next` can replace `current` without a fade-out and a new fade-in. */
export function canUpdateInPlace(
  current: OutputConfig,
  next: OutputConfig,
): boolean {
  return (
    current.source.kind === next.source.kind &&
    getMusicPath(current.source) === getMusicPath(next.source) &&
    current.shouldMixWithOtherAudio === next.shouldMixWithOtherAudio
  );
}
