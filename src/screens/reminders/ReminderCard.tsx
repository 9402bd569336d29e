import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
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
import { useFormatters } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import type { NotificationPermission } from '../../services/ReminderScheduler';
import { saveReminder, syncReminder } from '../../state/reminderActions';
import { REMINDER_ICONS } from './reminderIcons';

interface ReminderCardProps {
  kind: ReminderKind;
  requestPermission(): Promise<NotificationPermission>;
}

export function ReminderCard({ kind, requestPermission }: ReminderCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const runtime = useRuntime();
  const reminder = useAppData(data => getReminder(data.reminders, kind));
  const storeReminder = useAction(saveReminder);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [hasScheduleFailed, setHasScheduleFailed] = useState(false);
  const label = t(`reminders.${kind}.label`);
  const time = parseReminderTime(reminder.time);

  async function scheduleReminder() {
    setHasScheduleFailed(false);
    // Without permission, the screen shows its own notice.
    if ((await requestPermission()) === 'granted') {
      const isScheduled = await syncReminder(runtime, kind);
      setHasScheduleFailed(!isScheduled);
    }
  }

  function updateReminder(changes: Partial<Reminder>) {
    const updatedReminder = { ...reminder, ...changes };
    if (storeReminder(updatedReminder).isSaved && updatedReminder.enabled) {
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
