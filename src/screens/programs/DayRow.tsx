import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/icons/Icon';
import { IconDisc } from '../../components/icons/IconDisc';
import { LinkRow } from '../../components/rows/LinkRow';
import { getLesson, type ProgramTask } from '../../domain/programs/curriculum';
import type { DayStatus, ProgramDay } from '../../domain/programs/program';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';

const TASK_ICONS: Record<ProgramTask['kind'], IconName> = {
  listen: 'headset-outline',
  exercise: 'leaf-outline',
  journal: 'book-outline',
};

const DISC_COLORS = {
  done: { color: colors.success, backgroundColor: colors.successTint },
  available: { color: colors.textPrimary, backgroundColor: colors.primary },
  tomorrow: { color: colors.accent, backgroundColor: colors.control },
  upcoming: { color: colors.textSecondary, backgroundColor: colors.control },
};

interface DayRowProps {
  day: ProgramDay;
  status: DayStatus;
}

export function DayRow({ day, status }: DayRowProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const navigation = useNavigation();
  const lesson = getLesson(day);
  return (
    <LinkRow
      title={t(`lessons.${lesson.id}.title`)}
      subtitle={joinDetails([
        t('programs.dayNumber', { dayNumber: day.dayNumber }),
        status === 'upcoming' ? null : t(`programs.status.${status}`),
      ])}
      leading={
        <IconDisc
          name={status === 'done' ? 'checkmark' : TASK_ICONS[lesson.task.kind]}
          {...DISC_COLORS[status]}
        />
      }
      isActive={status === 'available'}
      onPress={() => navigation.navigate('ProgramDay', day)}
    />
  );
}
