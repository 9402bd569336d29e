import { useEffect, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../hooks/useServices';
import type { NotificationPermission } from '../../services/ReminderScheduler';
import { syncReminders } from '../../state/reminderActions';

/** Reads the permission whenever the screen becomes visible, as on return from system settings. */
export function useNotificationPermission() {
  const { logger, reminderScheduler } = useServices();
  const runSyncReminders = useAction(syncReminders);
  const isScreenVisible = useIsScreenVisible();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    if (isScreenVisible) {
      reminderScheduler.getPermission().then(setPermission, error => {
        logger.logError('reminders.getPermission', error);
        setPermission('undetermined');
      });
    }
  }, [isScreenVisible, logger, reminderScheduler]);

  /** The system shows its prompt only if the user has not decided yet. */
  async function requestPermission(): Promise<void> {
    // The permission is unknown while the prompt is open.
    setPermission(undefined);
    const response = await reminderScheduler
      .requestPermission()
      .catch(error => {
        logger.logError('reminders.requestPermission', error);
        return 'denied' as const;
      });
    setPermission(response);
    // iOS may refuse reminders that were scheduled before the permission was granted.
    if (response !== permission) {
      runSyncReminders();
    }
  }

  return {
    permission,
    isPermissionMissing:
      permission === 'denied' || permission === 'undetermined',
    requestPermission,
  };
}
