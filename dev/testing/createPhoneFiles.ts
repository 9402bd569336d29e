import type { Backup } from '../../src/domain/backup/backup';
import { createFileService } from '../../src/platform/files/createFileService';
import type { FileService } from '../../src/services/FileService';
import { readBackupFile } from '../../src/state/backupActions';
import { FakeDocumentPicker } from '../fakes/FakeDocumentPicker';
import { FakeFileSystem } from '../fakes/FakeFileSystem';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/** Returns the real file adapter, on fakes of its three libraries. */
export function createPhoneFiles(platformName: PlatformName) {
  const isAndroid = platformName === 'android';
  const fileSystem = new FakeFileSystem({ isAndroid });
  const documentPicker = new FakeDocumentPicker(fileSystem, { isAndroid });
  // The reply of react-native-share after the user has mailed the file.
  const share = {
    open: async () =>
      isAndroid
        ? { success: false, message: 'CANCELED' }
        : { success: true, message: 'com.apple.UIKit.activity.Mail' },
  };
  const libraries = { fileSystem, documentPicker, share };
  return {
    ...libraries,
    files: createFileService({ ...libraries, isAndroid }),
  };
}

/** Picks the first document of the picker, and reads it as a backup. */
export async function pickBackup(files: FileService): Promise<Backup> {
  const file = await files.pickFile('any');
  if (file === null) {
    throw new Error('Expected a picked file, received null');
  }
  return readBackupFile(files, file);
}
