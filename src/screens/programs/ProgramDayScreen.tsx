import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/text/AppText';
import { getLesson } from '../../domain/programs/curriculum';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';
import { completeProgramDay } from '../../state/programActions';
import { colors } from '../../theme/colors';
import { DayCompletedView } from './DayCompletedView';
import { ProgramBanner } from './ProgramBanner';
import { TaskSection } from './TaskSection';
import { useProgram } from './useProgram';

const PARAGRAPH_SEPARATOR = '\n\n';

export function ProgramDayScreen({ route }: StackScreenProps<'ProgramDay'>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { programId, dayNumber } = route.params;
  const { dayCount, getStatus } = useProgram(programId);
  const runCompleteProgramDay = useAction(completeProgramDay);
  const [isJustCompleted, setIsJustCompleted] = useState(false);
  const status = getStatus(dayNumber);
  const lesson = getLesson(route.params);
  const paragraphs = t(`lessons.${lesson.id}.text`).split(PARAGRAPH_SEPARATOR);

  function handleMarkDone() {
    if (runCompleteProgramDay(route.params).isSaved) {
      haptics.playEffect('success');
      setIsJustCompleted(true);
    }
  }

  if (isJustCompleted && status === 'done') {
    return <DayCompletedView programId={programId} />;
  }
  return (
    <Screen header={<ScreenHeader title={t(`programs.name.${programId}`)} />}>
      <ProgramBanner programId={programId}>
        <AppText variant="label">
          {t('programs.dayProgress', { dayNumber, dayCount })}
        </AppText>
        <AppText role="heading" variant="section">
          {t(`lessons.${lesson.id}.title`)}
        </AppText>
      </ProgramBanner>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} color={colors.textBody}>
          {paragraph}
        </AppText>
      ))}
      <TaskSection
        task={lesson.task}
        instruction={t(`lessons.${lesson.id}.task`)}
      />
      {/* Not a fixed footer, which would offer "Mark done" before the task is in view. */}
      {status === 'available' ? (
        <Button
          icon="checkmark"
          label={t('programs.markDone')}
          onPress={handleMarkDone}
        />
      ) : (
        <Notice message={t(`programs.dayNote.${status}`)} />
      )}
    </Screen>
  );
}
