import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../domain/backup/backup';
import {
  listLostRecords,
  type RecordCount,
} from '../../domain/backup/lostRecords';
import type { AppData } from '../../domain/schemas/appData';
import { showToast } from '../../hooks/showToast';
import { useServices } from '../../hooks/useServices';
import type { PickedFile } from '../../services/FileService';
import { readBackupFile } from '../../state/backupActions';

interface ConfirmingState {
  status: 'confirming';
  backup: Backup;
  lostRecords: RecordCount[];
  hasWriteFailed: boolean;
}

type RestoreState =
  | { status: 'idle' | 'picking' | 'reading' | 'restoring' }
  | ConfirmingState
  | { status: 'unreadable'; error: unknown };

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

/**
 * The steps that `RestoreDialog` shows. `applyBackup` throws when its write
 * fails. `readAppData` is absent when the current data is unreadable.
 */
export function useRestoreFlow(
  applyBackup: (backup: Backup) => void,
  readAppData?: () => AppData,
) {
  const { i18n } = useTranslation();
  const { files, logger } = useServices();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  function reportUnreadableFile(error: unknown): RestoreState {
    logger.logError('backup.read', error);
    return { status: 'unreadable', error };
  }

  async function chooseFile() {
    if (state.status === 'picking') {
      return;
    }
    setState({ status: 'picking' });
    try {
      const file = await files.pickFile('any');
      if (file === null) {
        setState({ status: 'idle' });
      } else {
        await readFile(file);
      }
    } catch (error) {
      setState(reportUnreadableFile(error));
    }
  }

  async function readFile(file: PickedFile) {
    const readingState: RestoreState = { status: 'reading' };
    setState(readingState);
    const result = await readBackupFile(files, file).then(
      (backup): RestoreState => ({
        status: 'confirming',
        backup,
        lostRecords: readAppData
          ? listLostRecords(readAppData(), backup.userData)
          : [],
        hasWriteFailed: false,
      }),
      reportUnreadableFile,
    );
    // The user may have canceled during a slow download from cloud storage.
    setState(currentState =>
      currentState === readingState ? result : currentState,
    );
  }

  async function confirmRestore(confirmation: ConfirmingState) {
    setState({ status: 'restoring' });
    await waitForPaint();
    try {
      applyBackup(confirmation.backup);
      setState({ status: 'idle' });
      // The backup may have changed the language since this render.
      showToast(i18n.t('data.restore.done'));
    } catch (error) {
      logger.logError('backup.restore', error);
      setState({ ...confirmation, hasWriteFailed: true });
    }
  }

  function cancelRestore() {
    if (state.status !== 'restoring') {
      setState({ status: 'idle' });
    }
  }

  return { state, chooseFile, confirmRestore, cancelRestore };
}

/** Lets a progress state reach the screen before synchronous work blocks the JavaScript thread. */
function waitForPaint(): Promise<void> {
  return new Promise(resolve => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}
