import { createInitialData } from '../domain/appData/initialData';
import { type Backup, createRestoredData } from '../domain/backup/backup';
import type { FileService } from '../services/FileService';
import type { Services } from '../services/Services';
import { overwriteStoredData } from './openAppStore';
import type { StateContext } from './StateContext';

/**
 * Keeps only the language and the subscription. Stop playback first, or its
 * session would be written after the deletion.
 */
export async function deleteAllData({
  store,
  services,
}: StateContext): Promise<void> {
  const { profile, entitlement } = store.getState();
  const data = createInitialData(services.clock.getNow(), services.random);
  store.replaceData({
    ...data,
    profile: { ...data.profile, locale: profile.locale },
    entitlement,
  });
  await deleteAppFiles(services.files);
}

export function replaceUnreadableData(
  services: Services,
  backup: Backup,
): void {
  overwriteStoredData(services, createRestoredData(backup, {}));
}

export async function deleteUnreadableData(services: Services): Promise<void> {
  overwriteStoredData(
    services,
    createInitialData(services.clock.getNow(), services.random),
  );
  await deleteAppFiles(services.files);
}

async function deleteAppFiles(files: FileService) {
  await Promise.all([
    files.clearDirectory('music'),
    files.clearDirectory('transfer'),
  ]);
}
