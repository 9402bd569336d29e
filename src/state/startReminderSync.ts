import { hasPremiumAccess } from '../domain/entitlement';
import { syncReminders } from './reminderActions';
import type { StateContext } from './StateContext';

/** Keeps the scheduler equal to the stored reminders, the language and premium access. */
export function startReminderSync(context: StateContext): void {
  const { store, services, i18n } = context;
  let hadAccess = hasAccess();

  function hasAccess() {
    return hasPremiumAccess(
      store.getState().entitlement,
      services.clock.getNow(),
    );
  }

  function updateSchedule() {
    hadAccess = hasAccess();
    syncReminders(context);
  }

  store.subscribe((data, previousData) => {
    if (
      data.reminders !== previousData.reminders ||
      hasAccess() !== hadAccess
    ) {
      updateSchedule();
    }
  });
  services.clock.addTickListener(() => {
    if (hasAccess() !== hadAccess) {
      updateSchedule();
    }
  });
  // Android's daily repeat ignores time zone and daylight saving changes.
  // This also retries a failed sync.
  services.appLifecycle.addChangeListener(isInForeground => {
    if (isInForeground) {
      updateSchedule();
    }
  });
  i18n.on('languageChanged', updateSchedule);
  updateSchedule();
}
