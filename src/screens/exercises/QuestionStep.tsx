import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { TextField } from '../../components/controls/TextField';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import {
  MAX_ANSWER_LENGTH,
  type QuestionId,
} from '../../domain/exercises/exercise';
import type { ExerciseId } from '../../domain/schemas/cbt';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useIsLargeText,
  useScaledWindowHeight,
} from '../../hooks/useBreakpoints';
import { breakpoints } from '../../theme/breakpoints';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

/** `children` appear under the field. */
interface QuestionStepProps extends PropsWithChildren {
  exerciseId: ExerciseId;
  questionId: QuestionId;
  answer: string;
  errorMessage: string | null;
  onChangeAnswer(text: string): void;
}

export function QuestionStep({
  exerciseId,
  questionId,
  answer,
  errorMessage,
  onChangeAnswer,
  children,
}: QuestionStepProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const windowHeight = useScaledWindowHeight();
  const [isFocused, setIsFocused] = useState(false);
  const isHintBelowField =
    isFocused && windowHeight < breakpoints.minHeightForHintAboveField;
  const title = t(`exercises.question.${questionId}.title`);
  useAnnouncement(title);

  const hint = (
    <AppText color={colors.textBody}>
      {t(`exercises.question.${questionId}.hint`)}
    </AppText>
  );

  return (
    <>
      <Row style={styles.heading}>
        {!isLargeText && <Thumbnail subject={exerciseId} />}
        <View style={styles.headingText}>
          <AppText variant="label" color={colors.accent}>
            {t(`exercises.name.${exerciseId}`)}
          </AppText>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
        </View>
      </Row>
      {!isHintBelowField && hint}
      <TextField
        multiline
        isLabelHidden
        label={title}
        placeholder={t('exercises.placeholder')}
        maxLength={MAX_ANSWER_LENGTH}
        value={answer}
        errorMessage={errorMessage}
        onChangeText={onChangeAnswer}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {children}
      {isHintBelowField && hint}
      <Notice
        icon="chatbubble-ellipses-outline"
        title={t('exercises.example')}
        message={t(`exercises.question.${questionId}.example`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
  headingText: { flex: 1, gap: spacing.xxs },
});
