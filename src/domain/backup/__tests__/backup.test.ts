import {
  createBackupAppData,
  createBackupText,
  VERSION_1_STORAGE,
} from '../../../../dev/testing/backups/backupFixtures';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import {
  createRestoredData,
  getBackupFileName,
  serializeBackup,
} from '../backup';
import { parseBackup } from '../parseBackup';

describe('getBackupFileName', () => {
  it('uses the local date', () => {
    setTimeZone('Asia/Tokyo');

    expect(getBackupFileName(new Date('2027-01-08T20:00:00Z'))).toBe(
      'sotto-backup-2027-01-09.json',
    );
  });
});

describe('serializeBackup', () => {
  it('holds the user data and no device data', () => {
    const backup = JSON.parse(
      serializeBackup(createBackupAppData(), new Date(0)),
    );

    expect(Object.keys(backup)).toEqual([
      'schemaVersion',
      'exportedAt',
      'profile',
      'calibrations',
      'presets',
      'folders',
      'sessions',
      'programs',
      'cbt',
      'journal',
      'relief',
      'reminders',
      'plan',
      'lessonAnswers',
      'flareUpPlan',
      'journalTagNames',
      'visitQuestions',
      'settings',
    ]);
  });

  it('includes the running session', () => {
    const activeSession = JSON.parse(VERSION_1_STORAGE.activeSession);

    const text = serializeBackup(
      { ...createBackupAppData(), activeSession },
      new Date(0),
    );

    expect(parseBackup(text).userData.sessions.at(-1)).toMatchObject({
      id: 'session-4',
      endedAt: '2027-01-08T19:59:00.000Z',
    });
  });
});

describe('createRestoredData', () => {
  const uncappedBackup = parseBackup(
    createBackupText({
      settings: { isVolumeCapEnabled: false, musicVolume: 1 },
    }),
  );
  const uncappedData = { settings: uncappedBackup.userData.settings };

  it.each([
    ['a phone with the cap on', createBackupAppData()],
    ['a phone whose settings are unreadable', {}],
  ])('does not lift the volume cap of %s', (_description, currentData) => {
    expect(
      createRestoredData(uncappedBackup, currentData).settings,
    ).toMatchObject({ isVolumeCapEnabled: true, musicVolume: 0.8 });
  });

  it('leaves the cap off when the phone and the backup both have it off', () => {
    expect(
      createRestoredData(uncappedBackup, uncappedData).settings,
    ).toMatchObject({ isVolumeCapEnabled: false, musicVolume: 1 });
  });

  it('turns the cap on when the backup has it on', () => {
    const { settings } = createRestoredData(
      parseBackup(createBackupText()),
      uncappedData,
    );

    expect(settings.isVolumeCapEnabled).toBe(true);
  });
});
