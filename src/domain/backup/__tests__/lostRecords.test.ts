import {
  createBackupAppData,
  VERSION_1_STORAGE,
} from '../../../../dev/testing/backups/backupFixtures';
import type { AppData } from '../../schemas/appData';
import { listLostRecords, type RecordKind } from '../lostRecords';

const data = createBackupAppData();
const updatedAt = '2027-01-07T08:00:00.000Z';

it.each<[RecordKind, number]>([
  ['journal', 2],
  ['cbt', 1],
  ['programs', 3],
  ['sessions', 3],
  ['presets', 2],
  ['folders', 1],
  ['relief', 2],
  ['reminders', 1],
  ['plan', 3],
  ['calibrations', 2],
])('counts the %s that the backup lacks as %i', (kind, count) => {
  expect(listLostRecords(data, { ...data, [kind]: [] })).toEqual([
    { kind, count },
  ]);
});

it.each<[RecordKind, Partial<AppData>]>([
  [
    'lessonAnswers',
    { lessonAnswers: [{ lessonId: 'a', answer: 'Cooking', updatedAt }] },
  ],
  [
    'flareUpPlan',
    {
      flareUpPlan: {
        soundKey: null,
        sentence: 'It passes',
        activity: '',
        person: '',
        updatedAt,
      },
    },
  ],
  ['drafts', { exerciseDrafts: { reframing: ['Draft'] } }],
  ['journalTagNames', { journalTagNames: ['Flight'] }],
  ['visitQuestions', { visitQuestions: ['', 'Do I need a hearing test?'] }],
  ['sessions', { activeSession: JSON.parse(VERSION_1_STORAGE.activeSession) }],
  [
    'journal',
    { journal: data.journal.slice(1).map(entry => ({ ...entry, updatedAt })) },
  ],
  [
    'presets',
    {
      presets: data.presets
        .slice(1)
        .map(preset => ({ ...preset, name: 'Office' })),
    },
  ],
  [
    'plan',
    {
      plan: data.plan
        .slice(-1)
        .map(step => ({ ...step, done: false, isSkipped: true })),
    },
  ],
  ['profile', { profile: { ...data.profile, matchedFreqHz: 8000 } }],
  ['settings', { settings: { ...data.settings, sleepVolume: 0.1 } }],
])('lists a change to %s that was made after the backup', (kind, changes) => {
  expect(listLostRecords({ ...data, ...changes }, data)).toEqual([
    { kind, count: 1 },
  ]);
});

it('lists nothing for a backup of the current data', () => {
  expect(listLostRecords(data, createBackupAppData())).toEqual([]);
});

it('ignores the order of a record’s fields', () => {
  const folders = data.folders.map(({ id, ...fields }) => ({ ...fields, id }));

  expect(listLostRecords({ ...data, folders }, data)).toEqual([]);
});

it('does not list an entry that the backup holds in a later form', () => {
  const journal = data.journal.map(entry => ({ ...entry, updatedAt }));

  expect(listLostRecords(data, { ...data, journal })).toEqual([]);
});
