import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Icon } from '../../components/icons/Icon';
import { LinkRow } from '../../components/rows/LinkRow';
import { getLesson } from '../../domain/programs/curriculum';
import type { DayStatus, ProgramDay } from '../../domain/programs/program';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { sizes } from '../../theme/layout';
import { LESSON_SCENES } from './lessonScenes';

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
        <Thumbnail
          subject={LESSON_SCENES[lesson.id]}
          size={sizes.touchTarget}
        />
      }
      trailing={
        status === 'done' ? (
          <Icon name="checkmark-circle" color={colors.success} />
        ) : undefined
      }
      isActive={status === 'available'}
      onPress={() => navigation.navigate('ProgramDay', day)}
    />
  );
}
