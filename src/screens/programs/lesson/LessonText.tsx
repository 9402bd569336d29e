import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { getLesson } from '../../../domain/programs/curriculum';
import type { ProgramDay } from '../../../domain/programs/program';
import { PROGRAM_DAY_COUNTS } from '../../../domain/schemas/program';
import { useFormatters } from '../../../hooks/useLocale';
import { colors } from '../../../theme/colors';
import { DiagramCard } from '../diagrams/DiagramCard';
import { LESSON_DIAGRAMS } from '../diagrams/lessonDiagrams';
import { KeySentence } from './KeySentence';

const PARAGRAPH_SEPARATOR = '\n\n';

/** Memoized, because its screen renders at every keystroke of the answer. */
export const LessonText = memo(function LessonParagraphs(day: ProgramDay) {
  const { programId, dayNumber } = day;
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const dayCount = PROGRAM_DAY_COUNTS[programId];
  const lessonId = getLesson(day).id;
  const diagram = LESSON_DIAGRAMS[lessonId];
  const [firstParagraph, secondParagraph] = t(`lessons.${lessonId}.text`).split(
    PARAGRAPH_SEPARATOR,
  );
  const keySentence = <KeySentence lessonId={lessonId} />;

  return (
    <>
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
    </>
  );
});
