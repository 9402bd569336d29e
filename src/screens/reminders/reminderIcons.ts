import type { IconName } from '../../components/icons/Icon';
import type { ReminderKind } from '../../domain/schemas/reminder';

export const REMINDER_ICONS: Record<ReminderKind, IconName> = {
  bedtime: 'moon-outline',
  streak: 'flame-outline',
};
