import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/controls/TextField';
import { UnsavedAnswersGuard } from '../../../components/feedback/UnsavedAnswersGuard';
import { Icon } from '../../../components/icons/Icon';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { MAX_ANSWER_LENGTH } from '../../../domain/exercises/exercise';
import type { Autosave } from '../../../hooks/useAutosave';
import { colors } from '../../../theme/colors';
import { iconSizes, spacing } from '../../../theme/layout';

interface AnswerFieldProps {
  question: string;
  answer: Autosave<string>;
}

export function AnswerField({ question, answer }: AnswerFieldProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <TextField
        multiline
        isCompact
        label={question}
        placeholder={t('exercises.placeholder')}
        maxLength={MAX_ANSWER_LENGTH}
        value={answer.value}
        onChangeText={answer.setValue}
      />
      {answer.isSaved && answer.value.trim() !== '' && (
        <Row gap={spacing.xs}>
          <Icon name="checkmark" size={iconSizes.sm} color={colors.success} />
          <AppText
            variant="caption"
            color={colors.textSecondary}
            style={styles.status}
          >
            {t('programs.task.answerSaved')}
          </AppText>
        </Row>
      )}
      <UnsavedAnswersGuard autosave={answer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  status: { flex: 1 },
});
