import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../domain/backup/backup';
import { showToast } from '../../hooks/showToast';
import { useServices } from '../../hooks/useServices';
import type { PickedFile } from '../../services/FileService';
import { readBackupFile } from '../../state/backupActions';

type RestoreState =
  | { status: 'idle' | 'picking' | 'reading' | 'restoring' }
  | { status: 'confirming'; backup: Backup; hasWriteFailed: boolean }
  | { status: 'unreadable'; error: unknown };

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

/** The steps that `RestoreDialog` shows. `applyBackup` throws when its write fails. */
export function useRestoreFlow(applyBackup: (backup: Backup) => void) {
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
        hasWriteFailed: false,
      }),
      reportUnreadableFile,
    );
    // The user may have canceled during a slow download from cloud storage.
    setState(currentState =>
      currentState === readingState ? result : currentState,
    );
  }

  async function confirmRestore(backup: Backup) {
    setState({ status: 'restoring' });
    await waitForPaint();
    try {
      applyBackup(backup);
      setState({ status: 'idle' });
      // The backup may have changed the language since this render.
      showToast(i18n.t('data.restore.done'));
    } catch (error) {
      logger.logError('backup.restore', error);
      setState({ status: 'confirming', backup, hasWriteFailed: true });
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
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}
