import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { PlaybackNotice } from '../../../components/playback/PlaybackNotice';
import { AppText } from '../../../components/text/AppText';
import { getLesson, hasQuestion } from '../../../domain/programs/curriculum';
import type { DayStatus, ProgramDay } from '../../../domain/programs/program';
import { useAction } from '../../../hooks/useAction';
import { useAutosave } from '../../../hooks/useAutosave';
import { useServices } from '../../../hooks/useServices';
import {
  completeProgramDay,
  saveLessonAnswer,
} from '../../../state/programActions';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import type { LocalDate } from '../../../utils/localDate';
import { UrgentSigns } from '../../doctorAdvice';
import { ExerciseRow } from '../../exercises';
import { FlareUpPlanCard } from '../../flareUpPlan';
import { AnswerField } from './AnswerField';
import { JournalTaskRow } from './JournalTaskRow';
import { ListenTaskCard } from './ListenTaskCard';
import { MarkDoneButton } from './MarkDoneButton';
import { RecalledAnswerCard } from './RecalledAnswerCard';
import { useStoredAnswer } from './useStoredAnswer';

interface TaskSectionProps {
  day: ProgramDay;
  status: DayStatus;
  onCompleted(): void;
}

export function TaskSection({ day, status, onCompleted }: TaskSectionProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const runCompleteProgramDay = useAction(completeProgramDay);
  const runSaveLessonAnswer = useAction(saveLessonAnswer);
  const lesson = getLesson(day);
  const { task } = lesson;
  const answer = useAutosave(useStoredAnswer(lesson.id), text =>
    runSaveLessonAnswer(lesson.id, text),
  );

  // Completing the day replaces this section, so an unsaved answer must be stored first.
  function handleMarkDone(date: LocalDate) {
    if (answer.flushValue() && runCompleteProgramDay(day, date).isSaved) {
      haptics.playEffect('success');
      onCompleted();
    }
  }

  return (
    <>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" color={colors.accent}>
          {t('programs.task.title')}
        </AppText>
        <AppText weight="semiBold">{t(`lessons.${lesson.id}.task`)}</AppText>
      </View>
      {'recalledDayNumber' in lesson && (
        <RecalledAnswerCard
          day={{ ...day, dayNumber: lesson.recalledDayNumber }}
        />
      )}
      {hasQuestion(lesson) && (
        <AnswerField
          question={t(`lessons.${lesson.id}.question`)}
          answer={answer}
        />
      )}
      {task.kind === 'listen' && (
        <ListenTaskCard lessonId={lesson.id} task={task} />
      )}
      {task.kind === 'exercise' && <ExerciseRow exerciseId={task.exerciseId} />}
      {task.kind === 'journal' && <JournalTaskRow />}
      {task.kind === 'flareUpPlan' && (
        <>
          {/* With the `program` origin, the sound would inherit another lesson's timer. */}
          <FlareUpPlanCard origin="help" />
          <PlaybackNotice origin="help" />
          <UrgentSigns />
        </>
      )}
      {/* Not a fixed footer, which would offer "Mark done" before the task is in view. */}
      {status === 'available' ? (
        <MarkDoneButton programId={day.programId} onMarkDone={handleMarkDone} />
      ) : (
        <Notice message={t(`programs.dayNote.${status}`)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, marginTop: spacing.xs },
});
