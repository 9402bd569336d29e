import type { Sound } from '../domain/schemas/sound';
import type { AudioNode } from '../services/AudioNodeFactory';

export type SoundVolumes = Pick<Sound, 'volume'> &
  Partial<Pick<Sound, 'ambienceVolume'>>;

interface AudioGraph {
  /** Stereo, at its steady level. The caller adds fades after it. */
  readonly output: AudioNode;
  /** Glides to `volumes`. Call it only while the graph is rendering. */
  setVolumes(volumes: SoundVolumes): void;
  /** Releases every node. Call it once the graph is silent and its sources have ended. */
  disconnect(): void;
}

/** A graph that generates its own signal. */
export interface SoundGraph extends AudioGraph {
  start(timeSec: number): void;
  /** Stops all sources at `timeSec`, then calls `onEnded`. A later call replaces both. */
  stop(timeSec: number, onEnded: () => void): void;
}

/** A graph that processes the signal connected to `input`. */
export interface FilterGraph extends AudioGraph {
  readonly input: AudioNode;
}

export interface ToneGraph extends SoundGraph {
  /**
   * Glides a pure tone to `frequencyHz`. Call it only while the graph is
   * rendering. Null for a narrowband tone, whose filter cannot be retuned.
   */
  readonly setFrequency: ((frequencyHz: number) => void) | null;
}
