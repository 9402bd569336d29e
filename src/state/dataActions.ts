import { createInitialData } from '../domain/appData/initialData';
import { type Backup, createRestoredData } from '../domain/backup/backup';
import type { FileService } from '../services/FileService';
import type { Services } from '../services/Services';
import { salvageDeviceData } from '../storage/salvageDeviceData';
import { overwriteStoredData } from './openAppStore';
import type { StateContext } from './StateContext';

/**
 * Keeps only the language and the subscription. Stop playback first, or its
 * session would be written after the deletion.
 */
export async function deleteAllData({
  store,
  services,
  musicImportStore,
}: StateContext): Promise<void> {
  const { profile, entitlement, pendingPurchaseAt } = store.getState();
  const data = createInitialData(services.clock.getNow(), services.random);
  store.replaceData({
    ...data,
    profile: { ...data.profile, locale: profile.locale },
    entitlement,
    pendingPurchaseAt,
  });
  // This also stops a running import.
  musicImportStore.setState(null, true);
  await deleteAppFiles(services.files);
}

/** Keeps the subscription and the playlist, as far as they are readable. */
export function replaceUnreadableData(
  services: Services,
  backup: Backup,
): void {
  overwriteStoredData(
    services,
    createRestoredData(backup, salvageDeviceData(services)),
  );
}

export async function deleteUnreadableData(services: Services): Promise<void> {
  const data = createInitialData(services.clock.getNow(), services.random);
  const { entitlement = data.entitlement, pendingPurchaseAt = null } =
    salvageDeviceData(services);
  overwriteStoredData(services, { ...data, entitlement, pendingPurchaseAt });
  await deleteAppFiles(services.files);
}

async function deleteAppFiles(files: FileService) {
  await Promise.all([
    files.clearDirectory('music'),
    files.deleteTemporaryFiles(),
  ]);
}
