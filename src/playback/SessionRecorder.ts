import { millisecondsInMinute } from 'date-fns/constants';
import type { Session, SoundUsage } from '../domain/schemas/session';
import { findLoudestAmbience, getLayerVolume } from '../domain/sound/layers';
import { ORIGINS } from '../domain/sound/origins';
import { findMatchingPreset } from '../domain/sound/presets';
import { findMatchingSoundscape } from '../domain/sound/soundscapes';
import {
  closeUnfinishedSession,
  finishSession,
  saveActiveSession,
} from '../state/sessionActions';
import type { StateContext } from '../state/StateContext';
import { attemptWrite } from '../storage/storageErrors';
import { toLocalDate } from '../utils/localDate';
import { calculateSum } from '../utils/math';
import { createId } from '../utils/random';
import type { PlaybackRequest, PlaybackSource } from './PlaybackState';

/** A longer pause ends the session. */
const MAX_PAUSE_MS = 30 * millisecondsInMinute;

interface Recording {
  header: Omit<Session, keyof SoundUsage | 'sounds'>;
  usages: SoundUsage[];
  currentUsage: SoundUsage;
  /** The value of `getAudibleSec()` up to which `usages` is complete. */
  countedUntilSec: number;
  pausedAt: Date | null;
}

/**
 * Records listening sessions, with the audible time of each sound in them.
 * A failed write never stops the sound; the next write catches up.
 */
export class SessionRecorder {
  private recording: Recording | null = null;

  constructor(
    private readonly context: StateContext,
    private readonly getAudibleSec: () => number,
  ) {
    attemptWrite(context.services.logger, () =>
      closeUnfinishedSession(context),
    );
  }

  /** Finishes the current session, if any, and starts one for `request`. */
  start({ origin, source }: PlaybackRequest): void {
    this.startRecording(ORIGINS[origin].sessionMode, this.createUsage(source));
  }

  setSource(source: PlaybackSource): void {
    const { recording } = this;
    if (!recording) {
      return;
    }
    this.countAudibleTime(recording);
    const newUsage = this.createUsage(source);
    const existingUsage = recording.usages.find(
      ({ noiseType, presetId, ambience }) =>
        noiseType === newUsage.noiseType &&
        presetId === newUsage.presetId &&
        ambience === newUsage.ambience,
    );
    if (!existingUsage) {
      recording.usages.push(newUsage);
    }
    recording.currentUsage = existingUsage ?? newUsage;
  }

  /** A repeated call keeps the time of the first one. */
  pause(): void {
    if (this.recording) {
      this.recording.pausedAt ??= this.context.services.clock.getNow();
      this.saveCheckpoint();
    }
  }

  /** Starts a new session after a long pause. No timer ends the old one, since timers stop on a locked phone. */
  resume(): void {
    const { recording } = this;
    if (!recording?.pausedAt) {
      return;
    }
    const now = this.context.services.clock.getNow();
    if (now.getTime() - recording.pausedAt.getTime() > MAX_PAUSE_MS) {
      this.startRecording(recording.header.mode, {
        ...recording.currentUsage,
        durationSec: 0,
      });
    } else {
      recording.pausedAt = null;
    }
  }

  saveCheckpoint(): void {
    if (this.recording) {
      const session = this.buildSession(this.recording);
      attemptWrite(this.context.services.logger, () =>
        saveActiveSession(this.context, session),
      );
    }
  }

  finish(): void {
    if (this.recording) {
      const session = this.buildSession(this.recording);
      const endedAt =
        this.recording.pausedAt ?? this.context.services.clock.getNow();
      this.recording = null;
      attemptWrite(this.context.services.logger, () =>
        finishSession(this.context, session, endedAt),
      );
    }
  }

  private startRecording(mode: Session['mode'], usage: SoundUsage): void {
    this.finish();
    const { clock, random } = this.context.services;
    const now = clock.getNow();
    this.recording = {
      header: {
        id: createId(now, random),
        startedAt: now.toISOString(),
        endedAt: null,
        date: toLocalDate(now),
        // Negation would give -0 in UTC.
        utcOffsetMin: 0 - now.getTimezoneOffset(),
        mode,
      },
      usages: [usage],
      currentUsage: usage,
      countedUntilSec: this.getAudibleSec(),
      pausedAt: null,
    };
    this.saveCheckpoint();
  }

  /** Credits only what is heard: neither a silent noise, nor a preset that was edited into another sound. */
  private createUsage(source: PlaybackSource): SoundUsage {
    if (source.kind !== 'noise') {
      return { noiseType: null, presetId: null, durationSec: 0 };
    }
    const { sound, presetId } = source;
    const { presets } = this.context.store.getState();
    const matchingMix =
      findMatchingSoundscape(source) ?? findMatchingPreset(presets, source);
    return {
      noiseType: getLayerVolume(sound, 'noise') > 0 ? sound.noiseType : null,
      presetId: matchingMix ? presetId : null,
      ambience: findLoudestAmbience(sound) ?? undefined,
      durationSec: 0,
    };
  }

  private countAudibleTime(recording: Recording): void {
    const audibleSec = this.getAudibleSec();
    recording.currentUsage.durationSec +=
      audibleSec - recording.countedUntilSec;
    recording.countedUntilSec = audibleSec;
  }

  private buildSession(recording: Recording): Session {
    this.countAudibleTime(recording);
    const { header, usages } = recording;
    const longestUsage = usages.reduce((longest, usage) =>
      usage.durationSec > longest.durationSec ? usage : longest,
    );
    const totalSec = calculateSum(usages.map(usage => usage.durationSec));
    const sounds = usages
      .map(usage => ({ ...usage, durationSec: Math.round(usage.durationSec) }))
      .filter(({ durationSec }) => durationSec > 0);
    return {
      ...header,
      ...longestUsage,
      durationSec: Math.round(totalSec),
      sounds: sounds.length > 1 ? sounds : undefined,
    };
  }
}
