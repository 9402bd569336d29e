import type { Backup } from '../../domain/backup/backup';
import { usePlayback } from '../../hooks/playback/usePlayback';
import { useBoundAction } from '../../hooks/useAction';
import { useAppDataReader } from '../../hooks/useAppData';
import { restoreBackup } from '../../state/backupActions';
import { useResetNavigation } from './useResetNavigation';
import { type RestoreFlow, useRestoreFlow } from './useRestoreFlow';

/** The restore flow of a running app. */
export function useRestoreBackup(): RestoreFlow {
  const playback = usePlayback();
  const runRestoreBackup = useBoundAction(restoreBackup);
  const resetNavigation = useResetNavigation();
  const readAppData = useAppDataReader();

  function applyBackup(backup: Backup) {
    playback.stop();
    runRestoreBackup(backup);
    resetNavigation();
  }

  return useRestoreFlow(applyBackup, readAppData);
}
