import {
  createBackupText,
  MINIMAL_BACKUP,
  VERSION_1_BACKUP,
  VERSION_2_BACKUP,
} from '../../../../dev/testing/backups/backupFixtures';
import { parseBackup } from '../parseBackup';

const text = createBackupText();

describe('parseBackup', () => {
  it('reads every field of a version 2 backup', () => {
    const { exportedAt, userData } = parseBackup(
      JSON.stringify(VERSION_2_BACKUP),
    );

    expect({ schemaVersion: 2, exportedAt, ...userData }).toMatchObject(
      VERSION_2_BACKUP,
    );
  });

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
    [
      'an invalid export time',
      createBackupText({ exportedAt: 'Monday' }),
      'malformed',
    ],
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

  it('reads a version 2 backup without any optional field like a version 1 backup', () => {
    const parseMinimalBackup = (schemaVersion: number) =>
      parseBackup(JSON.stringify({ ...MINIMAL_BACKUP, schemaVersion }));

    expect(parseMinimalBackup(2)).toEqual(parseMinimalBackup(1));
  });
});
