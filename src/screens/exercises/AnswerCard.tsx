import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import type { AnsweredQuestion } from '../../domain/exercises/exercise';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

export function AnswerCard({ questionId, answer }: AnsweredQuestion) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {questionId && (
        <AppText role="heading" variant="label" color={colors.accent}>
          {t(`exercises.question.${questionId}.title`)}
        </AppText>
      )}
      <AppText selectable>{answer}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
