import {
  VERSION_1_STORAGE,
  VERSION_2_BACKUP,
} from '../../../dev/testing/backups/backupFixtures';
import { createTestContext } from '../../../dev/testing/createTestContext';
import {
  readAllValues,
  setDiskFull,
} from '../../../dev/testing/storageServices';
import { appDataSchema } from '../../domain/schemas/appData';
import { StorageWriteError } from '../../storage/storageErrors';
import { deleteAllData } from '../dataActions';

const data = appDataSchema.parse({
  ...VERSION_2_BACKUP,
  journalDrafts: JSON.parse(VERSION_1_STORAGE.journalDrafts),
  exerciseDrafts: JSON.parse(VERSION_1_STORAGE.exerciseDrafts),
  songs: [{ title: 'Song', fileName: 'a.mp3', durationSec: 60, sizeBytes: 1 }],
  musicPosition: { fileName: 'a.mp3', positionSec: 30 },
});

describe('deleteAllData', () => {
  it('leaves the data of a first launch', async () => {
    const context = createTestContext({ data });
    const initialData = createTestContext({
      scenario: 'firstLaunch',
    }).store.getState();

    await deleteAllData(context);

    expect(context.store.getState()).toEqual({
      ...initialData,
      profile: { ...initialData.profile, id: expect.any(String), locale: 'en' },
    });
  });

  it('leaves no journal text in either instance', async () => {
    const context = createTestContext({ data });

    await deleteAllData(context);

    expect(
      JSON.stringify(context.services.keyValueStores.map(readAllValues)),
    ).not.toContain('Rain helped');
  });

  it('keeps the language', async () => {
    const context = createTestContext({
      data: { profile: { ...data.profile, locale: 'ur' } },
    });

    await deleteAllData(context);

    expect(context.store.getState().profile.locale).toBe('ur');
  });

  it('keeps the subscription', async () => {
    const context = createTestContext({ scenario: 'premium' });

    await deleteAllData(context);

    expect(context.store.getState().entitlement.premium).toBe(true);
  });

  it.each(['music', 'transfer'] as const)(
    'empties the %s directory',
    async directory => {
      const context = createTestContext();
      const { files } = context.services;
      await files.writeText(files.getPath(directory, 'file'), 'content');

      await deleteAllData(context);

      expect(files.textsByPath.size).toBe(0);
    },
  );

  it('keeps the music file when the write fails', async () => {
    const context = createTestContext();
    const { files } = context.services;
    await files.writeText(files.getPath('music', 'file'), 'content');
    setDiskFull(context.services, true);

    await expect(deleteAllData(context)).rejects.toThrow(StorageWriteError);
    expect(files.textsByPath.size).toBe(1);
  });
});
