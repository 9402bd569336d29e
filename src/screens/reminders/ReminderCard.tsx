import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import type { IconName } from '../../components/icons/Icon';
import { DateTimePickerSheet } from '../../components/overlays/DateTimePickerSheet';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import {
  getReminder,
  parseReminderTime,
  toReminderTime,
} from '../../domain/reminders';
import type { Reminder, ReminderKind } from '../../domain/schemas/reminder';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useLocale';
import type { NotificationPermission } from '../../services/ReminderScheduler';
import { saveReminder, syncReminder } from '../../state/reminderActions';

interface ReminderCardProps {
  kind: ReminderKind;
  requestPermission(): Promise<NotificationPermission>;
}

export function ReminderCard({ kind, requestPermission }: ReminderCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const reminder = useAppData(data => getReminder(data.reminders, kind));
  const runSaveReminder = useAction(saveReminder);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [hasScheduleFailed, setHasScheduleFailed] = useState(false);
  const label = t(`reminders.${kind}.label`);
  const time = parseReminderTime(reminder.time);

  const { startAction: scheduleReminder } = useAsyncAction(
    async runtime => {
      setHasScheduleFailed(false);
      // Without permission, the screen shows its own notice.
      if ((await requestPermission()) === 'granted') {
        await syncReminder(runtime, kind);
      }
    },
    { operation: 'reminders.sync', onError: () => setHasScheduleFailed(true) },
  );

  function updateReminder(changes: Partial<Reminder>) {
    const updatedReminder = { ...reminder, ...changes };
    if (runSaveReminder(updatedReminder).isSaved && updatedReminder.enabled) {
      scheduleReminder();
    }
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={REMINDER_ICONS[kind]}
          label={label}
          description={t(`reminders.${kind}.description`)}
          isChecked={reminder.enabled}
          onPress={() => updateReminder({ enabled: !reminder.enabled })}
        />
        {reminder.enabled && (
          <SettingsRow
            icon="time-outline"
            label={t('reminders.time')}
            value={formatTime(time)}
            onPress={() => setIsPickerVisible(true)}
          />
        )}
      </SettingsGroup>
      {hasScheduleFailed && reminder.enabled && (
        <Notice
          variant="error"
          message={t('reminders.scheduleFailed')}
          action={{ label: t('common.retry'), onPress: scheduleReminder }}
        />
      )}
      <DateTimePickerSheet
        isVisible={isPickerVisible}
        title={label}
        mode="time"
        value={time}
        onConfirm={value => updateReminder({ time: toReminderTime(value) })}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}

export const REMINDER_ICONS: Record<ReminderKind, IconName> = {
  bedtime: 'moon-outline',
  streak: 'flame-outline',
};
