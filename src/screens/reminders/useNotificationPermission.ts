import { useEffect, useState } from 'react';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRuntime } from '../../hooks/useRuntime';
import type { NotificationPermission } from '../../services/ReminderScheduler';
import { syncReminders } from '../../state/reminderActions';

/** Reads the permission whenever the screen becomes visible, as on return from system settings. */
export function useNotificationPermission() {
  const runtime = useRuntime();
  const { reminderScheduler } = runtime.services;
  const isScreenVisible = useIsScreenVisible();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    if (isScreenVisible) {
      reminderScheduler
        .getPermission()
        .then(setPermission, () => setPermission('undetermined'));
    }
  }, [isScreenVisible, reminderScheduler]);

  /** The system shows its prompt only if the user has not decided yet. */
  async function requestPermission(): Promise<NotificationPermission> {
    // The permission is unknown while the prompt is open.
    setPermission(undefined);
    const response = await reminderScheduler
      .requestPermission()
      .catch(() => 'denied' as const);
    setPermission(response);
    // iOS may refuse reminders that were scheduled before the permission was granted.
    if (response !== permission) {
      syncReminders(runtime);
    }
    return response;
  }

  return {
    permission,
    isPermissionMissing:
      permission === 'denied' || permission === 'undetermined',
    requestPermission,
  };
}
