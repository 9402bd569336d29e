import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/icons/Icon';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { getReminder, parseReminderTime } from '../../domain/reminders';
import type { ReminderKind } from '../../domain/schemas/reminder';
import { useAppData } from '../../hooks/useAppData';
import { useHasScheduleFailed } from '../../hooks/useHasScheduleFailed';
import { useFormatters } from '../../hooks/useLocale';
import { useIsPremium } from '../../hooks/useSubscription';
import { colors } from '../../theme/colors';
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
  const hasScheduleFailed = useHasScheduleFailed(kind);

  /** A reminder shows its time only if it will fire. */
  function getStatusProps() {
    if (!enabled || !isPremium) {
      return { value: t('common.off') };
    }
    if (!isPermissionMissing && !hasScheduleFailed) {
      return { value: formatTime(parseReminderTime(time)) };
    }
    return {
      description: t(
        isPermissionMissing
          ? 'reminders.notificationsOff'
          : 'reminders.scheduleFailed',
      ),
      trailing: <Icon name="warning-outline" color={colors.warning} />,
    };
  }

  return (
    <SettingsRow
      {...getStatusProps()}
      icon={REMINDER_ICONS[kind]}
      label={t(`reminders.${kind}.label`)}
      isLocked={!isPremium}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
