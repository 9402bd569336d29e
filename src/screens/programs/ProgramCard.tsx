import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SceneCard } from '../../components/artwork/SceneCard';
import { ProgressRing } from '../../components/feedback/ProgressRing';
import { Icon } from '../../components/icons/Icon';
import { getLesson } from '../../domain/programs/curriculum';
import type { ProgramId } from '../../domain/schemas/program';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { sizes } from '../../theme/layout';
import { StreakBadge } from './StreakBadge';
import { useProgram } from './useProgram';

export function ProgramCard({ programId }: { programId: ProgramId }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { dayCount, doneCount, nextDay, isDoneToday, currentStreak } =
    useProgram(programId);
  const isStarted = doneCount > 0;
  const hasAvailableDay = nextDay !== null && !isDoneToday;

  function getDetails(): string[] {
    if (nextDay === null) {
      return [t('programs.completed.title')];
    }
    if (!isStarted) {
      return [
        t('units.days', { count: dayCount }),
        t(`programs.tagline.${programId}`),
      ];
    }
    if (isDoneToday) {
      return [
        t('programs.dayProgress', { dayNumber: doneCount, dayCount }),
        t('programs.doneForToday.title'),
      ];
    }
    return [
      t('programs.dayProgress', { dayNumber: nextDay.dayNumber, dayCount }),
      t(`lessons.${getLesson(nextDay).id}.title`),
    ];
  }

  return (
    <SceneCard
      subject={programId}
      title={t(`programs.name.${programId}`)}
      subtitle={joinDetails(getDetails())}
      // With large text, the badge would cover the title.
      overline={
        isLargeText && currentStreak > 0
          ? t('programs.streak', { count: currentStreak })
          : undefined
      }
      badge={!isLargeText && <StreakBadge dayCount={currentStreak} />}
      trailing={
        isStarted &&
        !isLargeText && (
          <ProgressRing
            progress={doneCount / dayCount}
            size={sizes.touchTarget}
            trackColor={colors.track}
          >
            <Icon
              name={hasAvailableDay ? 'arrow-forward' : 'checkmark'}
              color={colors.textPrimary}
            />
          </ProgressRing>
        )
      }
      onPress={() => navigation.navigate('Program', { programId })}
    />
  );
}
