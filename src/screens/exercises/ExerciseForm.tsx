import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { UnsavedAnswersGuard } from '../../components/feedback/UnsavedAnswersGuard';
import { BackButton } from '../../components/layout/BackButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { StepHeader } from '../../components/layout/StepHeader';
import {
  canSaveAnswers,
  getQuestionIds,
  getReferencedAnswer,
  getResumeIndex,
  hasAnyAnswer,
} from '../../domain/exercises/exercise';
import type { CbtRecord, ExerciseId } from '../../domain/schemas/cbt';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { useAutosave } from '../../hooks/useAutosave';
import {
  saveExerciseDraft,
  saveExerciseRecord,
} from '../../state/exerciseActions';
import { AnswerCard } from './AnswerCard';
import { DiscardDraftButton } from './DiscardDraftButton';
import { QuestionStep } from './QuestionStep';

interface ExerciseFormProps {
  exerciseId: ExerciseId;
  onSaved(record: CbtRecord): void;
}

export function ExerciseForm({ exerciseId, onSaved }: ExerciseFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSaveExerciseRecord = useAction(saveExerciseRecord);
  const runSaveExerciseDraft = useAction(saveExerciseDraft);
  const storedAnswers = useAppData(data => data.exerciseDrafts[exerciseId]);
  const questionIds = getQuestionIds(exerciseId);
  const draft = useAutosave(
    questionIds.map((_, index) => storedAnswers?.[index] ?? ''),
    nextAnswers => runSaveExerciseDraft(exerciseId, nextAnswers),
  );
  const answers = draft.value;
  const [stepIndex, setStepIndex] = useState(() => getResumeIndex(answers));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const questionId = questionIds[stepIndex];
  const isLastStep = stepIndex === questionIds.length - 1;
  const canSave = canSaveAnswers(exerciseId, answers);
  const referencedAnswer =
    stepIndex > 0 ? getReferencedAnswer(exerciseId, answers) : null;

  function handleChangeAnswer(text: string) {
    draft.setValue(
      answers.map((answer, index) => (index === stepIndex ? text : answer)),
    );
  }

  function handleDiscard() {
    draft.setValue(answers.map(() => ''));
    setStepIndex(0);
  }

  function handleBack() {
    if (stepIndex > 0) {
      setStepIndex(stepIndex - 1);
    } else {
      navigation.goBack();
    }
  }

  function handleSave() {
    setIsSubmitted(true);
    if (!canSave) {
      return;
    }
    const result = runSaveExerciseRecord(exerciseId, answers);
    if (result.isSaved) {
      onSaved(result.value);
    }
  }

  return (
    <Screen
      stepKey={stepIndex}
      header={
        questionIds.length > 1 ? (
          <StepHeader
            stepIndex={stepIndex}
            stepCount={questionIds.length}
            trailing={<BackButton backIcon="close" />}
            onBack={handleBack}
          />
        ) : (
          <ScreenHeader backIcon="close" />
        )
      }
      footer={
        <Button
          label={t(isLastStep ? 'common.save' : 'common.continue')}
          onPress={isLastStep ? handleSave : () => setStepIndex(stepIndex + 1)}
        />
      }
    >
      {questionId && (
        <QuestionStep
          exerciseId={exerciseId}
          questionId={questionId}
          answer={answers[stepIndex] ?? ''}
          errorMessage={
            isSubmitted && !canSave ? t('exercises.answerRequired') : null
          }
          onChangeAnswer={handleChangeAnswer}
        >
          <UnsavedAnswersGuard autosave={draft} />
          {referencedAnswer && <AnswerCard {...referencedAnswer} />}
        </QuestionStep>
      )}
      {hasAnyAnswer(answers) && (
        <DiscardDraftButton onDiscard={handleDiscard} />
      )}
    </Screen>
  );
}
