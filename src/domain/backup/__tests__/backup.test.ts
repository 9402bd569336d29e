import {
  createBackupAppData,
  createBackupText,
  VERSION_1_BACKUP,
} from '../../../../dev/testing/backups/backupFixtures';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import {
  countLostEntries,
  getBackupFileName,
  parseBackup,
  serializeBackup,
} from '../backup';

const text = createBackupText();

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
      'settings',
    ]);
  });
});

describe('parseBackup', () => {
  it('reads every field of a version 1 backup', () => {
    const { exportedAt, userData } = parseBackup(text);

    const settings = {
      ...userData.settings,
      shouldRepeatMusic: userData.settings.musicRepeatMode === 'all',
    };

    expect({
      schemaVersion: 1,
      exportedAt,
      ...userData,
      settings,
    }).toMatchObject(VERSION_1_BACKUP);
  });

  it.each([
    ['a byte-order mark', `\uFEFF${text}`],
    [
      'CRLF line endings',
      `${JSON.stringify(VERSION_1_BACKUP, null, 2)}\n`.replace(/\n/g, '\r\n'),
    ],
    ['tab indentation', JSON.stringify(VERSION_1_BACKUP, null, '\t')],
    [
      'another key order',
      JSON.stringify(
        Object.fromEntries(Object.entries(VERSION_1_BACKUP).reverse()),
      ),
    ],
    ['unknown fields in every object', text.replace(/\{"/g, '{"extra":1,"')],
    ['escaped non-ASCII text', text.replace('é', '\\u00e9')],
    [
      'a timestamp with an offset',
      text.replace('2027-01-03T22:00:00.000Z', '2027-01-04T03:30:00+05:30'),
    ],
    [
      'an offset without a colon',
      text.replace('T22:00:00.000Z', 'T17:00:00-0500'),
    ],
    ['a space between date and time', text.replace('T22:00', ' 22:00')],
    ['timestamps without milliseconds', text.replace(/\.000Z/g, 'Z')],
    ['timestamps with 7 decimals', text.replace(/\.000Z/g, '.0000000Z')],
  ])('reads a file with %s like the original', (_description, variantText) => {
    expect(parseBackup(variantText)).toEqual(parseBackup(text));
  });

  it.each([
    ['an empty file', '', 'empty'],
    ['only whitespace', '\uFEFF\r\n', 'empty'],
    ['a truncated file', text.slice(0, 900), 'malformed'],
    ['a file without its last character', text.slice(0, -1), 'malformed'],
    ['plain text', 'Appointment on Monday', 'notBackup'],
    ['a JSON array', '[1, 2]', 'notBackup'],
    ['JSON null', 'null', 'notBackup'],
    ['the JSON of another app', '{"schemaVersion":2,"layers":[]}', 'notBackup'],
    ['schemaVersion 0', createBackupText({ schemaVersion: 0 }), 'notBackup'],
    [
      'a newer schemaVersion',
      createBackupText({ schemaVersion: 999, journal: {} }),
      'newerVersion',
    ],
  ])('rejects %s', (_description, fileText, code) => {
    expect(() => parseBackup(fileText)).toThrow(
      expect.objectContaining({ code }),
    );
  });

  it.each([
    ['journal[1].loudness', '"loudness":4', '"loudness":11'],
    ['journal[1].note', '今日は静か', 'a'.repeat(1001)],
    ['presets[0].volume', '"volume":0.35', '"volume":1.5'],
    ['profile.matchedFreqHz', '"matchedFreqHz":6000', '"matchedFreqHz":20'],
    ['sessions[0].durationSec', '"durationSec":2700', '"durationSec":-1'],
    ['sessions[0].startedAt', '2027-01-03T22:00', '2027-02-30T22:00'],
    ['sessions[0].endedAt', '22:45:00.000Z', '22:45:00'],
    ['programs[0].completedDays', '[1,2,3]', '[1,2,11]'],
    ['relief[0].wins', '"wins":3', '"wins":4'],
    ['calibrations[0].thresholds[0].level', '"level":-50', '"level":1e300'],
    ['reminders[0].time', '"22:30"', '"24:30"'],
    ['journal', '"journal":', '"renamed":'],
  ])(
    'rejects an invalid value and names %s',
    (valuePath, original, replacement) => {
      expect(() => parseBackup(text.replace(original, replacement))).toThrow(
        expect.objectContaining({ code: 'invalidValue', valuePath }),
      );
    },
  );

  it.each([
    ['session id', '"session-2"', '"session-1"', 'sessions'],
    ['preset id', '"id":"preset-2"', '"id":"preset-1"', 'presets'],
    ['journal id', '"entry-2"', '"entry-1"', 'journal'],
    ['journal date', '01-04","loudness"', '01-03","loudness"', 'journal'],
    ['reminder kind', '"streak"', '"bedtime"', 'reminders'],
  ])(
    'rejects a repeated %s',
    (_description, original, replacement, valuePath) => {
      expect(() => parseBackup(text.replace(original, replacement))).toThrow(
        expect.objectContaining({ code: 'duplicateRecord', valuePath }),
      );
    },
  );
});

describe('countLostEntries', () => {
  it.each([
    ['an unchanged entry', 0, {}],
    ['an entry on a date that the backup lacks', 1, { date: '2026-06-01' }],
    [
      'an entry edited after the backup',
      1,
      { updatedAt: '2027-01-07T08:00:00.000Z' },
    ],
  ])('counts %s as %i', (_description, expectedCount, overrides) => {
    const journal = parseBackup(text)
      .userData.journal.slice(0, 1)
      .map(entry => ({ ...entry, ...overrides }));

    expect(countLostEntries(journal, parseBackup(text))).toBe(expectedCount);
  });
});
