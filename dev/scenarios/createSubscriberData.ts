import { subDays } from 'date-fns/subDays';
import type { AppData } from '../../src/domain/schemas/appData';
import type { Preset } from '../../src/domain/schemas/preset';
import type {
  ProgramId,
  ProgramProgress,
} from '../../src/domain/schemas/program';
import { DEFAULT_SOUND } from '../../src/domain/schemas/sound';
import { addLocalDays, toLocalDate } from '../../src/utils/localDate';
import { createRange } from '../../src/utils/math';
import { createHistory } from './createHistory';

export const MATCHED_FREQUENCY_HZ = 6000;

const PRESETS: (Partial<Preset> & Pick<Preset, 'name'>)[] = [
  {
    name: 'Night rain',
    folderId: 'folder-sleep',
    ambience: 'rain',
    timerMin: 45,
  },
  {
    name: 'Deep ocean',
    folderId: 'folder-sleep',
    noiseType: 'brown',
    ambience: 'ocean',
    binaural: 'deepSleep',
    timerMin: 60,
  },
  { name: 'At my desk', noiseType: 'notched', volume: 0.35 },
  {
    name: 'Quiet evening',
    noiseType: 'narrowband',
    volume: 0.25,
    timerMin: 30,
  },
];

/** Creates the records of someone who has used Premium for a month. */
export function createSubscriberData(now: Date): Partial<AppData> {
  const createdAt = subDays(now, 20).toISOString();
  const { sessions, journal } = createHistory({ now, dayCount: 30 });
  const reliefDefaults = {
    trials: 3,
    lastUsedAt: createdAt,
    isExcluded: false,
  };

  function createProgress(
    programId: ProgramId,
    startDayOffset: number,
    dayCount: number,
  ): ProgramProgress {
    const startedAt = addLocalDays(toLocalDate(now), startDayOffset);
    const dayIndices = createRange(dayCount);
    return {
      programId,
      startedAt,
      completedDays: dayIndices.map(index => index + 1),
      completedDates: dayIndices.map(index => addLocalDays(startedAt, index)),
      currentStreak: dayCount,
      longestStreak: dayCount,
    };
  }

  return {
    sessions,
    // Two missed days leave a gap in the charts.
    journal: journal.toSpliced(12, 2),
    folders: [{ id: 'folder-sleep', name: 'Sleep', createdAt }],
    presets: PRESETS.map((preset, index) => ({
      ...DEFAULT_SOUND,
      id: `preset-${index}`,
      centerHz: MATCHED_FREQUENCY_HZ,
      folderId: null,
      timerMin: null,
      createdAt,
      ...preset,
    })),
    programs: [
      createProgress('sleepReset', -20, 7),
      createProgress('focus', -3, 3),
    ],
    relief: [
      { ...reliefDefaults, soundKey: 'pink', wins: 3, score: 0.8 },
      { ...reliefDefaults, soundKey: 'notched', wins: 2, score: 0.6 },
      { ...reliefDefaults, soundKey: 'white', wins: 1, score: 0.4 },
      { ...reliefDefaults, soundKey: 'brown', wins: 0, score: 0.2 },
    ],
  };
}
