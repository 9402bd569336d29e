import type { Session } from '../domain/schemas/session';
import { ORIGINS } from '../domain/sound/origins';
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

/** The audible time of one sound within a session. */
type SoundUsage = Pick<Session, 'noiseType' | 'presetId' | 'durationSec'>;

interface Recording {
  header: Omit<Session, keyof SoundUsage>;
  usages: SoundUsage[];
  currentUsage: SoundUsage;
  /** The value of `getAudibleSec()` up to which `usages` is complete. */
  countedUntilSec: number;
}

function createUsage(source: PlaybackSource): SoundUsage {
  return source.kind === 'noise'
    ? {
        noiseType: source.sound.noiseType,
        presetId: source.presetId,
        durationSec: 0,
      }
    : { noiseType: null, presetId: null, durationSec: 0 };
}

/**
 * Records listening sessions, each attributed to the sound that played longest in it.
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
    this.finish();
    const { clock, random } = this.context.services;
    const now = clock.getNow();
    const usage = createUsage(source);
    this.recording = {
      header: {
        id: createId(now, random),
        startedAt: now.toISOString(),
        endedAt: null,
        date: toLocalDate(now),
        mode: ORIGINS[origin].sessionMode,
      },
      usages: [usage],
      currentUsage: usage,
      countedUntilSec: this.getAudibleSec(),
    };
    this.saveCheckpoint();
  }

  setSource(source: PlaybackSource): void {
    const { recording } = this;
    if (!recording) {
      return;
    }
    this.countAudibleTime(recording);
    const newUsage = createUsage(source);
    const existingUsage = recording.usages.find(
      ({ noiseType, presetId }) =>
        noiseType === newUsage.noiseType && presetId === newUsage.presetId,
    );
    if (!existingUsage) {
      recording.usages.push(newUsage);
    }
    recording.currentUsage = existingUsage ?? newUsage;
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
      const now = this.context.services.clock.getNow();
      this.recording = null;
      attemptWrite(this.context.services.logger, () =>
        finishSession(this.context, session, now),
      );
    }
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
    return { ...header, ...longestUsage, durationSec: Math.round(totalSec) };
  }
}
