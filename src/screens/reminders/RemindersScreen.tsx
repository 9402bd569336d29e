import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PageTitle } from '../../components/text/PageTitle';
import { REMINDER_KINDS } from '../../domain/schemas/reminder';
import { showToast } from '../../hooks/showToast';
import { useAppData } from '../../hooks/useAppData';
import { useServices } from '../../hooks/useServices';
import { ReminderCard } from './ReminderCard';
import { useNotificationPermission } from './useNotificationPermission';

export function RemindersScreen() {
  const { t } = useTranslation();
  const { logger, reminderScheduler } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const hasEnabledReminder = useAppData(data =>
    data.reminders.some(({ enabled }) => enabled),
  );
  const shouldWarn =
    permission === 'denied' ||
    (permission === 'undetermined' && hasEnabledReminder);

  function openSystemSettings() {
    reminderScheduler.openSystemSettings().catch(error => {
      logger.logError('reminders.openSettings', error);
      showToast(t('common.error.title'), 'error');
    });
  }

  // A restored backup can enable a reminder before the first prompt, and until
  // then iOS lists no notification setting for the app.
  const permissionAction =
    permission === 'undetermined'
      ? { label: t('reminders.allowNotifications'), onPress: requestPermission }
      : { label: t('reminders.openSettings'), onPress: openSystemSettings };

  return (
    <HeroScreen subject="sleepReset" header={<ScreenHeader />}>
      <PageTitle
        title={t('reminders.title')}
        subtitle={t('reminders.privacyNote')}
      />
      {shouldWarn && (
        <Notice
          variant="warning"
          icon="notifications-off-outline"
          title={t('reminders.notificationsOff')}
          message={t('reminders.notificationsOffMessage')}
          action={permissionAction}
        />
      )}
      {REMINDER_KINDS.map(kind => (
        <ReminderCard
          key={kind}
          kind={kind}
          hasPermission={permission === 'granted'}
          onEnable={requestPermission}
        />
      ))}
    </HeroScreen>
  );
}
