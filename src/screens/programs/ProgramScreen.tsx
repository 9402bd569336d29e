import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { Row } from '../../components/layout/Row';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/text/AppText';
import { getDayNumbers } from '../../domain/programs/program';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { getCompletionText } from './completionText';
import { DayRow } from './DayRow';
import { RestartProgramButton } from './RestartProgramButton';
import { StreakBadge } from './StreakBadge';
import { useProgram } from './useProgram';

export function ProgramScreen({
  navigation,
  route,
}: StackScreenProps<'Program'>) {
  const { t } = useTranslation();
  const { programId } = route.params;
  const program = useProgram(programId);
  const { dayCount, doneCount, nextDay } = program;
  const availableDay = program.isDoneToday ? null : nextDay;

  return (
    <HeroScreen
      subject={programId}
      header={<ScreenHeader />}
      footer={
        availableDay && (
          <Button
            label={t('programs.openDay', { dayNumber: availableDay.dayNumber })}
            onPress={() => navigation.navigate('ProgramDay', availableDay)}
          />
        )
      }
    >
      <View style={styles.summary}>
        <AppText role="heading" variant="title">
          {t(`programs.name.${programId}`)}
        </AppText>
        <AppText color={colors.textBody}>
          {t(`programs.description.${programId}`)}
        </AppText>
        <Row justify="space-between" style={styles.counts}>
          <AppText variant="label">
            {doneCount > 0
              ? t('programs.doneProgress', { doneCount, dayCount })
              : t('units.days', { count: dayCount })}
          </AppText>
          <StreakBadge dayCount={program.currentStreak} />
        </Row>
        {doneCount > 0 && (
          <ProgressBar progress={doneCount / dayCount} color={colors.success} />
        )}
      </View>
      {!availableDay && (
        <Notice variant="success" {...getCompletionText(program, t)} />
      )}
      {nextDay === null && <RestartProgramButton programId={programId} />}
      {getDayNumbers(programId).map(dayNumber => (
        <DayRow
          key={dayNumber}
          day={{ programId, dayNumber }}
          status={program.getStatus(dayNumber)}
        />
      ))}
      {nextDay !== null && doneCount > 0 && (
        <RestartProgramButton programId={programId} />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.sm },
  counts: { flexWrap: 'wrap', rowGap: 0 },
});
