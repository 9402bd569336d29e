import {
  createBackupAppData,
  createBackupText,
} from '../../../../dev/testing/backups/backupFixtures';
import { userDataSchema } from '../../schemas/appData';
import { parseBackup } from '../parseBackup';
import { parseUserData } from '../parseUserData';

const text = createBackupText();

function matchError(code: string, record: object) {
  return expect.objectContaining({
    code,
    record: expect.objectContaining(record),
  });
}

describe('an invalid record', () => {
  it.each([
    ['journal', 1, '"loudness":4', '"loudness":11'],
    ['journal', 1, '今日は静か', 'a'.repeat(1001)],
    ['presets', 0, '"volume":0.35', '"volume":1.5'],
    ['sessions', 0, '"durationSec":2700', '"durationSec":-1'],
    ['sessions', 0, '2027-01-03T22:00', '2027-02-30T22:00'],
    ['sessions', 0, '22:45:00.000Z', '22:45:00'],
    ['programs', 0, '[1,2,3]', '[1,2,11]'],
    ['relief', 0, '"wins":3', '"wins":4'],
    ['calibrations', 0, '"level":-50', '"level":1e300'],
    ['reminders', 0, '"22:30"', '"24:30"'],
  ])(
    'is found at %s[%i] after a change to %s',
    (key, index, original, replacement) => {
      expect(() => parseBackup(text.replace(original, replacement))).toThrow(
        matchError('invalidValue', { key, index }),
      );
    },
  );

  it.each([
    ['profile', '"matchedFreqHz":6000', '"matchedFreqHz":20'],
    ['journal', '"journal":', '"renamed":'],
  ])('can be the whole of %s', (key, original, replacement) => {
    expect(() => parseBackup(text.replace(original, replacement))).toThrow(
      expect.objectContaining({ record: { key } }),
    );
  });

  it.each([
    [{ date: '2027-01-04' }, '"mood":7', '"mood":70'],
    [{ name: 'Night rain' }, '"volume":0.35', '"volume":1.5'],
  ])('is identified by %j', (identity, original, replacement) => {
    expect(() => parseBackup(text.replace(original, replacement))).toThrow(
      matchError('invalidValue', identity),
    );
  });

  it('is not named in the message that is logged', () => {
    expect(() =>
      parseBackup(text.replace('"volume":0.35', '"volume":1.5')),
    ).toThrow(/^Backup rejected with code invalidValue at presets\[0\]$/);
  });
});

describe('a long collection', () => {
  const data = createBackupAppData();
  const collectionKeys = userDataSchema
    .keyof()
    .options.filter(key => Array.isArray(data[key]));
  const folders = Array.from({ length: 250 }, (_, index) => ({
    ...data.folders[0],
    id: `folder-${index}`,
  }));

  /** Returns invalid records, and a spy on the reads of the last one's fields. */
  function createEmptyRecords(recordCount = 100_000) {
    const readLastField = jest.fn();
    const lastRecord = new Proxy({}, { get: readLastField });
    const records = [...new Array(recordCount - 1).fill({}), lastRecord];
    return { records, readLastField };
  }

  it('keeps its records in order', () => {
    expect(parseUserData({ ...data, folders }).folders).toEqual(folders);
  });

  it('has its last record validated too', () => {
    expect(() => parseUserData({ ...data, folders: [...folders, {}] })).toThrow(
      matchError('invalidValue', { key: 'folders', index: 250 }),
    );
  });

  it.each(collectionKeys)(
    'of empty %s is refused without parsing to its end',
    key => {
      const { records, readLastField } = createEmptyRecords();

      expect(() => parseUserData({ ...data, [key]: records })).toThrow(
        matchError('invalidValue', { key, index: 0 }),
      );
      expect(readLastField).not.toHaveBeenCalled();
    },
  );

  it('inside a record is refused without parsing to its end', () => {
    const { records: thresholds, readLastField } = createEmptyRecords();

    expect(() =>
      parseUserData({ ...data, calibrations: [{ thresholds }] }),
    ).toThrow(matchError('invalidValue', { key: 'calibrations', index: 0 }));
    expect(readLastField).not.toHaveBeenCalled();
  });

  it('deep inside the settings is refused without parsing to its end', () => {
    const { records: extraLayers, readLastField } = createEmptyRecords();
    const settings = { sleepSelection: { sound: { extraLayers } } };

    expect(() => parseUserData({ ...data, settings })).toThrow(
      matchError('invalidValue', { key: 'settings' }),
    );
    expect(readLastField).not.toHaveBeenCalled();
  });

  it('is not parsed beyond its first invalid record', () => {
    const { records: thresholds, readLastField } = createEmptyRecords(10);

    expect(() =>
      parseUserData({ ...data, calibrations: [{}, { thresholds }] }),
    ).toThrow(matchError('invalidValue', { key: 'calibrations', index: 0 }));
    expect(readLastField).not.toHaveBeenCalled();
  });
});

describe('a duplicate record', () => {
  it.each([
    ['sessions', '"session-2"', '"session-1"'],
    ['presets', '"id":"preset-2"', '"id":"preset-1"'],
    ['journal', '"entry-2"', '"entry-1"'],
    ['journal', '01-04","loudness"', '01-03","loudness"'],
    ['reminders', '"streak"', '"bedtime"'],
  ])('is found in %s after a change to %s', (key, original, replacement) => {
    expect(() => parseBackup(text.replace(original, replacement))).toThrow(
      matchError('duplicateRecord', { key, index: 1 }),
    );
  });
});
