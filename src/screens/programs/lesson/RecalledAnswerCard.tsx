import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { getLesson, hasQuestion } from '../../../domain/programs/curriculum';
import type { ProgramDay } from '../../../domain/programs/program';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { useStoredAnswer } from './useStoredAnswer';

/** Shows the question of `day` with the user's answer, or nothing without one. */
export function RecalledAnswerCard({ day }: { day: ProgramDay }) {
  const { t } = useTranslation();
  const lesson = getLesson(day);
  const answer = useStoredAnswer(lesson.id);
  if (answer === '' || !hasQuestion(lesson)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="label" color={colors.success}>
        {t('programs.task.earlierAnswer', { dayNumber: day.dayNumber })}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`lessons.${lesson.id}.question`)}
      </AppText>
      <AppText selectable>{answer}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
