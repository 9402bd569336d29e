import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroScreen } from '../../../components/layout/HeroScreen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { AppText } from '../../../components/text/AppText';
import { getLesson } from '../../../domain/programs/curriculum';
import { useFormatters } from '../../../hooks/useLocale';
import type { StackScreenProps } from '../../../navigation/routes';
import { colors } from '../../../theme/colors';
import { DiagramCard } from '../diagrams/DiagramCard';
import { LESSON_DIAGRAMS } from '../diagrams/lessonDiagrams';
import { LESSON_SCENES } from '../lessonScenes';
import { useProgram } from '../useProgram';
import { DayCompletedView } from './DayCompletedView';
import { KeySentence } from './KeySentence';
import { TaskSection } from './TaskSection';

const PARAGRAPH_SEPARATOR = '\n\n';

export function ProgramDayScreen({ route }: StackScreenProps<'ProgramDay'>) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const day = route.params;
  const { programId, dayNumber } = day;
  const { dayCount, getStatus } = useProgram(programId);
  const [isJustCompleted, setIsJustCompleted] = useState(false);
  const status = getStatus(dayNumber);
  const lessonId = getLesson(day).id;
  const diagram = LESSON_DIAGRAMS[lessonId];
  const [firstParagraph, secondParagraph] = t(`lessons.${lessonId}.text`).split(
    PARAGRAPH_SEPARATOR,
  );
  const keySentence = <KeySentence lessonId={lessonId} />;

  if (isJustCompleted && status === 'done') {
    return <DayCompletedView day={day} />;
  }
  return (
    <HeroScreen
      subject={LESSON_SCENES[lessonId]}
      stepKey={lessonId}
      header={<ScreenHeader />}
    >
      <View>
        <AppText variant="label">
          {joinDetails([
            t(`programs.name.${programId}`),
            t('programs.dayProgress', { dayNumber, dayCount }),
          ])}
        </AppText>
        <AppText role="heading" variant="title">
          {t(`lessons.${lessonId}.title`)}
        </AppText>
      </View>
      <AppText color={colors.textBody}>{firstParagraph}</AppText>
      {diagram ? <DiagramCard diagram={diagram} /> : keySentence}
      <AppText color={colors.textBody}>{secondParagraph}</AppText>
      {diagram && keySentence}
      <TaskSection
        day={day}
        status={status}
        onCompleted={() => setIsJustCompleted(true)}
      />
    </HeroScreen>
  );
}
