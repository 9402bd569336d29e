import { useRuntime } from '../../hooks/useRuntime';
import { restoreBackup } from '../../state/backupActions';
import { useResetNavigation } from './useResetNavigation';
import { type RestoreFlow, useRestoreFlow } from './useRestoreFlow';

/** The restore flow of a running app. */
export function useRestoreBackup(): RestoreFlow {
  const runtime = useRuntime();
  const resetNavigation = useResetNavigation();
  return useRestoreFlow(backup => {
    runtime.playback.stop();
    restoreBackup(runtime, backup);
    resetNavigation();
  });
}
