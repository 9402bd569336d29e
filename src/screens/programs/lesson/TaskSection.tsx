import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaybackNotice } from '../../../components/playback/PlaybackNotice';
import { AppText } from '../../../components/text/AppText';
import { getLesson, hasQuestion } from '../../../domain/programs/curriculum';
import type { ProgramDay } from '../../../domain/programs/program';
import type { Autosave } from '../../../hooks/useAutosave';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { UrgentSigns } from '../../doctorAdvice';
import { ExerciseRow } from '../../exercises';
import { FlareUpPlanCard } from '../../flareUpPlan';
import { AnswerField } from './AnswerField';
import { JournalTaskRow } from './JournalTaskRow';
import { ListenTaskCard } from './ListenTaskCard';
import { RecalledAnswerCard } from './RecalledAnswerCard';

interface TaskSectionProps {
  day: ProgramDay;
  answer: Autosave<string>;
}

export function TaskSection({ day, answer }: TaskSectionProps) {
  const { t } = useTranslation();
  const lesson = getLesson(day);
  const { task } = lesson;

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
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, marginTop: spacing.xs },
});
