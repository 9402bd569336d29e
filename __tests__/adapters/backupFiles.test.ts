import fc from 'fast-check';
import { createBackupText } from '../../dev/testing/backups/backupFixtures';
import {
  createPhoneFiles,
  pickBackup,
  type PlatformName,
  PLATFORMS,
} from '../../dev/testing/createPhoneFiles';
import { createTestContext } from '../../dev/testing/createTestContext';
import { expectLoggedErrors } from '../../dev/testing/loggedErrors';
import { openReadyStore } from '../../dev/testing/storageServices';
import { userDataArbitrary } from '../../dev/testing/userDataArbitrary';
import { capStoredVolumes } from '../../src/domain/sound/origins';
import { createPdfExporter } from '../../src/platform/files/createPdfExporter';
import { exportBackup, restoreBackup } from '../../src/state/backupActions';
import { deleteAllData } from '../../src/state/dataActions';
import { updateSettings } from '../../src/state/settingsActions';

function createPhone(platformName: PlatformName) {
  const phone = createPhoneFiles(platformName);
  const context = createTestContext();
  const services = { ...context.services, files: phone.files };
  return { ...phone, context: { ...context, services } };
}

describe.each(PLATFORMS)('on %s', platformName => {
  it('records the time of a saved backup', async () => {
    const { context } = createPhone(platformName);

    await exportBackup(context);

    expect(context.store.getState().lastBackupAt).toBe(
      '2027-01-08T20:00:00.000Z',
    );
  });

  it('keeps no copy of a backup that it has read', async () => {
    const { files, fileSystem, documentPicker } = createPhone(platformName);
    documentPicker.addDocument('backup.json', createBackupText());

    await pickBackup(files);

    expect(fileSystem.textsByPath).toEqual({});
  });

  it('deletes an unfinished PDF with all data', async () => {
    expectLoggedErrors('report.discardConversion');
    const { context, files, fileSystem } = createPhone(platformName);
    const exporter = createPdfExporter({
      async convertHtml() {
        fileSystem.addFile(
          `${fileSystem.TemporaryDirectoryPath}/PDF_1.pdf`,
          '%PDF',
        );
        throw new Error('PDF_WRITE_FAILED');
      },
      files,
      fileSystem,
      logger: context.services.logger,
    });
    await expect(
      exporter.sharePdf({
        html: '<p>Report</p>',
        fileName: 'report.pdf',
        pageWidthPt: 595,
        pageHeightPt: 842,
        pageMarginPt: 36,
      }),
    ).rejects.toThrow('PDF_WRITE_FAILED');

    await deleteAllData(context);

    expect(fileSystem.textsByPath).toEqual({});
  });
});

it.each(['latin1', 'utf16le'] as const)(
  'refuses a backup in %s instead of misreading its notes',
  async encoding => {
    const { files, documentPicker } = createPhone('android');
    documentPicker.addDocument(
      'backup.json',
      Buffer.from(createBackupText(), encoding),
    );

    await expect(pickBackup(files)).rejects.toMatchObject({ code: 'notText' });
  },
);

it('reads a backup while an earlier read is still running', async () => {
  const { files, documentPicker } = createPhone('android');
  documentPicker.addDocument('backup.json', createBackupText());
  const earlierRead = pickBackup(files);
  const readText = (path: string) =>
    earlierRead.then(() => files.readText(path));

  await expect(pickBackup({ ...files, readText })).resolves.toHaveProperty(
    'userData',
  );
});

it('reproduces any exported data on another phone', async () => {
  const source = createPhone('android');
  const target = createPhone('ios');

  await fc.assert(
    fc.asyncProperty(userDataArbitrary, async data => {
      source.context.store.commitChanges(data);
      updateSettings(target.context, { isVolumeCapEnabled: false });

      await exportBackup(source.context);
      target.documentPicker.documents =
        source.documentPicker.documents.slice(-1);
      restoreBackup(target.context, await pickBackup(target.files));

      expect(openReadyStore(target.context.services).getState()).toMatchObject({
        ...data,
        settings: capStoredVolumes(data.settings),
      });
    }),
    { seed: 1, numRuns: 200 },
  );
});
