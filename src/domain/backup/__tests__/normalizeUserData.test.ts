import {
  createBackupText,
  MINIMAL_BACKUP,
  VERSION_1_BACKUP,
} from '../../../../dev/testing/backups/backupFixtures';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { parseBackup } from '../parseBackup';

function parseMinimalBackup(overrides: object = {}) {
  return parseBackup(JSON.stringify({ ...MINIMAL_BACKUP, ...overrides }))
    .userData;
}

function parseProgress(overrides: object) {
  const programs = [{ ...MINIMAL_BACKUP.programs[0], ...overrides }];
  return parseMinimalBackup({ programs }).programs[0];
}

describe('an edited backup', () => {
  it.each(['sessions', 'journal', 'plan'] as const)(
    'has its %s sorted',
    collection => {
      const records = VERSION_1_BACKUP[collection];
      const text = createBackupText({ [collection]: [...records].reverse() });

      expect(parseBackup(text).userData[collection]).toMatchObject(records);
    },
  );

  it('keeps a preset whose folder is missing, outside any folder', () => {
    expect(parseMinimalBackup({ folders: [] }).presets[0]).toMatchObject({
      name: 'Night rain',
      folderId: null,
    });
  });

  it('counts a repeated program day once', () => {
    expect(
      parseProgress({ completedDays: [10, 2, 1, 2] })?.completedDays,
    ).toEqual([1, 2, 10]);
  });
});

describe('a backup without optional fields', () => {
  it('gets the plan of its intake, with the steps that its records show as done', () => {
    expect(parseMinimalBackup({ cbt: [] }).plan).toMatchObject([
      { kind: 'tune', done: true },
      { kind: 'sleep', done: true },
      { kind: 'program', done: true },
      { kind: 'cbt', done: false },
    ]);
  });

  it('gets the volume cap', () => {
    expect(parseMinimalBackup().settings.isVolumeCapEnabled).toBe(true);
  });

  it('dates its sessions in the current time zone', () => {
    setTimeZone('Asia/Tokyo');

    expect(parseMinimalBackup().sessions[0]?.date).toBe('2027-01-04');
  });

  it('ends a current streak on the day before the export', () => {
    expect(parseProgress({ currentStreak: 2 })?.completedDates).toEqual([
      '2027-01-03',
      '2027-01-04',
    ]);
  });

  it('ends a streak on the export date when its days fit no earlier', () => {
    const progress = parseProgress({
      startedAt: '2027-01-03',
      currentStreak: 3,
      longestStreak: 3,
    });

    expect(progress?.completedDates).toEqual([
      '2027-01-03',
      '2027-01-04',
      '2027-01-05',
    ]);
  });

  it('gets no dates for a streak that had ended', () => {
    expect(parseProgress({ currentStreak: 0 })).toMatchObject({
      completedDates: [],
      longestStreak: 2,
    });
  });
});
