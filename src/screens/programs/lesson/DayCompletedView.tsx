import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { AppText } from '../../../components/text/AppText';
import { PageTitle } from '../../../components/text/PageTitle';
import { getLesson } from '../../../domain/programs/curriculum';
import type { ProgramDay } from '../../../domain/programs/program';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { getCompletionText } from '../completionText';
import { StreakBadge } from '../StreakBadge';
import { useProgram } from '../useProgram';
import { DayRing } from './DayRing';
import { KeySentence } from './KeySentence';

export function DayCompletedView({ day }: { day: ProgramDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const program = useProgram(day.programId);
  const { doneCount, dayCount } = program;
  const { title, message } = getCompletionText(program, t);
  useAnnouncement(title);
  return (
    <Screen
      footer={<Button label={t('common.close')} onPress={navigation.goBack} />}
    >
      <View style={styles.content}>
        <DayRing
          programId={day.programId}
          doneCount={doneCount}
          dayCount={dayCount}
        />
        <PageTitle title={title} subtitle={message} />
        <Row justify="center" style={styles.counts}>
          <AppText variant="label" color={colors.success}>
            {t('programs.doneProgress', { doneCount, dayCount })}
          </AppText>
          <StreakBadge dayCount={program.currentStreak} />
        </Row>
        <KeySentence lessonId={getLesson(day).id} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  counts: { flexWrap: 'wrap', rowGap: 0 },
});
