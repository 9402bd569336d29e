import type { LayerId } from '../domain/sound/layers';
import type { AudioNode } from '../services/AudioNodeFactory';

interface AudioGraph {
  /** Stereo, at its steady level. The caller adds fades after it. */
  readonly output: AudioNode;
  /** Releases every node. Call it once the graph is silent and its sources have ended. */
  disconnect(): void;
}

/** A graph that generates its own signal. */
export interface SoundGraph extends AudioGraph {
  start(timeSec: number): void;
  /** Stops all sources at `timeSec`, then calls `onEnded`. A later call replaces both. */
  stop(timeSec: number, onEnded: () => void): void;
}

export interface NoiseGraph extends SoundGraph {
  /** Glides one layer to `volume`. Call it only while the graph is rendering. */
  setLayerVolume(layerId: LayerId, volume: number): void;
  /** Glides to `balance`. Call it only while the graph is rendering. */
  setBalance(balance: number): void;
}

interface SingleVolumeGraph {
  /** Glides to `volume`. Call it only while the graph is rendering. */
  setVolume(volume: number): void;
}

/** A graph that processes the signal connected to `input`. */
export interface FilterGraph extends AudioGraph, SingleVolumeGraph {
  readonly input: AudioNode;
}

export interface ToneGraph extends SoundGraph, SingleVolumeGraph {
  /**
   * Glides a pure tone to `frequencyHz`. Call it only while the graph is
   * rendering. Null for a narrowband tone, whose filter cannot be retuned.
   */
  readonly setFrequency: ((frequencyHz: number) => void) | null;
}
