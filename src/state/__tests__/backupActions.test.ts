import assert from 'node:assert';
import { FakeFileService } from '../../../dev/fakes/FakeFileService';
import { createBackupText } from '../../../dev/testing/backups/backupFixtures';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { setDiskFull } from '../../../dev/testing/storageServices';
import { MAX_BACKUP_SIZE_BYTES } from '../../domain/backup/backup';
import { parseBackup } from '../../domain/backup/parseBackup';
import { exportBackup, readBackupFile, restoreBackup } from '../backupActions';

describe('exportBackup', () => {
  it('shares a JSON file named after the date', async () => {
    const context = createTestContext();

    await exportBackup(context);

    expect(context.services.files.sharedFiles).toMatchObject([
      { name: 'sotto-backup-2027-01-08.json', mimeType: 'application/json' },
    ]);
  });

  it('saves no file that a restore would refuse for its size', async () => {
    const context = createTestContext();
    const { files } = context.services;
    files.getSizeBytes = async () => MAX_BACKUP_SIZE_BYTES + 1;

    expect(await exportBackup(context)).toBe('tooLarge');
    expect(files.sharedFiles).toEqual([]);
  });

  it('succeeds when only the backup time cannot be stored', async () => {
    const context = createTestContext();
    setDiskFull(context.services, true);

    expect(await exportBackup(context)).toBe('saved');
  });

  it.each([
    ['saved', '2027-01-08T20:00:00.000Z'],
    ['cancelled', null],
  ] as const)(
    'with the outcome %s has lastBackupAt %s',
    async (saveOutcome, expectedTime) => {
      const context = createTestContext();
      context.services.files.saveOutcome = saveOutcome;

      await exportBackup(context);

      expect(context.store.getState().lastBackupAt).toBe(expectedTime);
    },
  );
});

describe('readBackupFile', () => {
  async function pickFile(
    overrides: Partial<FakeFileService['nextPickedFile']>,
  ) {
    const files = new FakeFileService();
    files.nextPickedFile = {
      name: 'backup.json',
      text: createBackupText(),
      ...overrides,
    };
    const file = await files.pickFile();
    assert(file);
    return { files, file };
  }

  it.each(['Copy of diary (2).txt', '../نسخة', null])(
    'reads a file named %s',
    async name => {
      const { files, file } = await pickFile({ name });

      expect(await readBackupFile(files, file)).toMatchObject({
        exportedAt: '2027-01-05T09:30:00.000Z',
      });
    },
  );

  it('reads a file of exactly the size limit', async () => {
    const { files, file } = await pickFile({
      sizeBytes: MAX_BACKUP_SIZE_BYTES,
    });

    await expect(readBackupFile(files, file)).resolves.toHaveProperty(
      'userData',
    );
  });

  it('refuses a file over the size limit without copying it', async () => {
    const { files, file } = await pickFile({
      sizeBytes: MAX_BACKUP_SIZE_BYTES + 1,
    });
    const copySpy = jest.spyOn(files, 'copyPickedFile');

    await expect(readBackupFile(files, file)).rejects.toMatchObject({
      code: 'tooLarge',
    });
    expect(copySpy).not.toHaveBeenCalled();
  });

  it('refuses a file over the size limit of unreported size without reading it', async () => {
    const { files, file } = await pickFile({
      sizeBytes: null,
    });
    files.getSizeBytes = async () => MAX_BACKUP_SIZE_BYTES + 1;
    const readSpy = jest.spyOn(files, 'readText');

    await expect(readBackupFile(files, file)).rejects.toMatchObject({
      code: 'tooLarge',
    });
    expect(readSpy).not.toHaveBeenCalled();
  });

  it.each([
    ['valid', createBackupText()],
    ['malformed', '{'],
  ])('keeps no copy of a %s file', async (_description, text) => {
    const { files, file } = await pickFile({ text });

    await Promise.allSettled([readBackupFile(files, file)]);

    expect(files.textsByPath.size).toBe(0);
  });
});

describe('restoreBackup', () => {
  it('keeps the subscription of this phone', () => {
    const context = createTestContext({ scenario: 'premium' });

    restoreBackup(context, parseBackup(createBackupText()));

    expect(context.store.getState().entitlement.premium).toBe(true);
  });

  it('ignores an entitlement in the file', () => {
    const context = createTestContext({ scenario: 'free' });

    restoreBackup(
      context,
      parseBackup(createBackupText({ entitlement: { premium: true } })),
    );

    expect(context.store.getState().entitlement.premium).toBe(false);
  });

  it('drops the drafts of the replaced data', () => {
    const context = createTestContext({
      data: { exerciseDrafts: { reframing: ['Draft'] } },
    });

    restoreBackup(context, parseBackup(createBackupText()));

    expect(context.store.getState().exerciseDrafts).toEqual({});
  });
});
