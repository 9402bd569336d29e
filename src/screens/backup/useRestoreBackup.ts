import { usePlayback } from '../../hooks/playback/usePlayback';
import { useBoundAction } from '../../hooks/useAction';
import { restoreBackup } from '../../state/backupActions';
import { useResetNavigation } from './useResetNavigation';
import { type RestoreFlow, useRestoreFlow } from './useRestoreFlow';

/** The restore flow of a running app. */
export function useRestoreBackup(): RestoreFlow {
  const playback = usePlayback();
  const runRestoreBackup = useBoundAction(restoreBackup);
  const resetNavigation = useResetNavigation();
  return useRestoreFlow(backup => {
    playback.stop();
    runRestoreBackup(backup);
    resetNavigation();
  });
}
