import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { getReminder, parseReminderTime } from '../../domain/reminders';
import type { ReminderKind } from '../../domain/schemas/reminder';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useLocale';
import { useIsPremium } from '../../hooks/useSubscription';
import { REMINDER_ICONS } from './ReminderCard';
import { useNotificationPermission } from './useNotificationPermission';

export function ReminderSettingsRow({ kind }: { kind: ReminderKind }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { isPermissionMissing } = useNotificationPermission();
  const { enabled, time } = useAppData(data =>
    getReminder(data.reminders, kind),
  );
  const isActive = enabled && isPremium;
  return (
    <SettingsRow
      icon={REMINDER_ICONS[kind]}
      label={t(`reminders.${kind}.label`)}
      value={isActive ? formatTime(parseReminderTime(time)) : t('common.off')}
      description={
        isActive && isPermissionMissing
          ? t('reminders.notificationsOff')
          : undefined
      }
      isLocked={!isPremium}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
