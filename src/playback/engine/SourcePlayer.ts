import type { EarGains } from '../../domain/hearing/earGains';
import type { PlaybackSource } from '../PlaybackState';

/** Plays one kind of source at its steady level. */
export interface SourcePlayer {
  /** `source` must be of the kind that the player was created with. */
  update(source: PlaybackSource, earGains: EarGains): void;
  stop(timeSec: number): void;
  disconnect(): void;
}
