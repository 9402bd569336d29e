import type { EarGains } from '../domain/hearing/earGains';
import type { Tone } from '../domain/hearing/tone';
import type { MusicNotch } from '../domain/music/musicNotch';
import type { Sound } from '../domain/schemas/sound';
import type { PlaybackOrigin } from '../domain/sound/origins';

export interface Music extends MusicNotch {
  title: string;
  path: string;
  volume: number;
  shouldRepeat: boolean;
}

export interface NoiseSource {
  kind: 'noise';
  sound: Sound;
  presetId: string | null;
  /** Scales all layers together to the loudness of plain noise at this volume. Null plays their own volumes. */
  masterVolume: number | null;
  /** Overrides the stored calibration, for a before/after comparison. */
  earGains?: EarGains;
}

export type SynthesizedSource = NoiseSource | { kind: 'tone'; tone: Tone };

export type MusicSource = { kind: 'music'; music: Music };

export type PlaybackSource = SynthesizedSource | MusicSource;

export interface PlaybackRequest {
  origin: PlaybackOrigin;
  source: PlaybackSource;
  /** Null plays until stopped. */
  timerMin: number | null;
  /** The lesson whose task this is. Several lessons play the same sound. */
  lessonId?: string;
}

/**
 * Only `interruption` can end by itself. It becomes `otherAudio` when the
 * system ends the interruption without allowing playback to resume.
 */
export type PauseReason =
  'user' | 'interruption' | 'otherAudio' | 'headphonesDisconnected';

export type FailureReason = 'audioUnavailable' | 'unplayableFile';

export type PlaybackState =
  | { status: 'stopped'; request: null }
  | { status: 'starting' | 'playing'; request: PlaybackRequest }
  | { status: 'paused'; request: PlaybackRequest; reason: PauseReason }
  | { status: 'failed'; request: PlaybackRequest; reason: FailureReason };

/** Returns whether a play control should offer to pause. */
export function isPlayingOrStarting({ status }: PlaybackState): boolean {
  return status === 'starting' || status === 'playing';
}
