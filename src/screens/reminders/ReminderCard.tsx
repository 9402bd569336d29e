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
import { useHasScheduleFailed } from '../../hooks/useHasScheduleFailed';
import { useFormatters } from '../../hooks/useLocale';
import { saveReminder, syncReminders } from '../../state/reminderActions';

interface ReminderCardProps {
  kind: ReminderKind;
  /** Without permission, the screen shows its own notice. */
  hasPermission: boolean;
  onEnable(): void;
}

export function ReminderCard({
  kind,
  hasPermission,
  onEnable,
}: ReminderCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const reminder = useAppData(data => getReminder(data.reminders, kind));
  const runSaveReminder = useAction(saveReminder);
  const runSyncReminders = useAction(syncReminders);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const hasScheduleFailed = useHasScheduleFailed(kind);
  const label = t(`reminders.${kind}.label`);
  const time = parseReminderTime(reminder.time);

  function updateReminder(changes: Partial<Reminder>) {
    const updatedReminder = { ...reminder, ...changes };
    if (runSaveReminder(updatedReminder).isSaved && updatedReminder.enabled) {
      onEnable();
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
      {hasScheduleFailed && hasPermission && (
        <Notice
          variant="error"
          message={t('reminders.scheduleFailed')}
          action={{ label: t('common.retry'), onPress: runSyncReminders }}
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
