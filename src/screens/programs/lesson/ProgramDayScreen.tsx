import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { HeroScreen } from '../../../components/layout/HeroScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { getLesson } from '../../../domain/programs/curriculum';
import { useAction } from '../../../hooks/useAction';
import { useAutosave } from '../../../hooks/useAutosave';
import { useServices } from '../../../hooks/useServices';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  completeProgramDay,
  saveLessonAnswer,
} from '../../../state/programActions';
import type { LocalDate } from '../../../utils/localDate';
import { LESSON_SCENES } from '../lessonScenes';
import { useProgram } from '../useProgram';
import { DayCompletedView } from './DayCompletedView';
import { LessonText } from './LessonText';
import { MarkDoneButton } from './MarkDoneButton';
import { TaskSection } from './TaskSection';
import { useStoredAnswer } from './useStoredAnswer';

export function ProgramDayScreen({ route }: StackScreenProps<'ProgramDay'>) {
  const day = route.params;
  const { programId, dayNumber } = day;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const runCompleteProgramDay = useAction(completeProgramDay);
  const runSaveLessonAnswer = useAction(saveLessonAnswer);
  const [isJustCompleted, setIsJustCompleted] = useState(false);
  const status = useProgram(programId).getStatus(dayNumber);
  const lessonId = getLesson(day).id;
  const answer = useAutosave(useStoredAnswer(lessonId), text =>
    runSaveLessonAnswer(lessonId, text),
  );

  // Completing the day replaces the lesson, so an unsaved answer must be stored first.
  function handleMarkDone(date: LocalDate) {
    if (answer.flushValue() && runCompleteProgramDay(day, date).isSaved) {
      haptics.playEffect('success');
      setIsJustCompleted(true);
    }
  }

  if (isJustCompleted && status === 'done') {
    return <DayCompletedView day={day} />;
  }
  return (
    <HeroScreen
      subject={LESSON_SCENES[lessonId]}
      header={<ScreenHeader />}
      footer={
        status === 'available' && (
          <MarkDoneButton programId={programId} onMarkDone={handleMarkDone} />
        )
      }
    >
      <LessonText programId={programId} dayNumber={dayNumber} />
      <TaskSection day={day} answer={answer} />
      {status !== 'available' && (
        <Notice message={t(`programs.dayNote.${status}`)} />
      )}
    </HeroScreen>
  );
}
