import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/text/AppText';
import { getDayNumbers } from '../../domain/programs/program';
import type { StackScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { getCompletionText } from './completionText';
import { DayRow } from './DayRow';
import { ProgramBanner } from './ProgramBanner';
import { RestartProgramButton } from './RestartProgramButton';
import { useProgram } from './useProgram';

export function ProgramScreen({
  navigation,
  route,
}: StackScreenProps<'Program'>) {
  const { t } = useTranslation();
  const { programId } = route.params;
  const {
    dayCount,
    doneCount,
    nextDay,
    isDoneToday,
    currentStreak,
    getStatus,
  } = useProgram(programId);
  const availableDay = isDoneToday ? null : nextDay;

  return (
    <Screen
      isFooterAlwaysFixed
      header={<ScreenHeader title={t(`programs.name.${programId}`)} />}
      footer={
        availableDay && (
          <Button
            label={t('programs.openDay', { dayNumber: availableDay.dayNumber })}
            onPress={() => navigation.navigate('ProgramDay', availableDay)}
          />
        )
      }
    >
      <ProgramBanner
        programId={programId}
        size="tall"
        currentStreak={currentStreak}
      >
        <View style={styles.summary}>
          <AppText variant="section">
            {doneCount > 0
              ? t('programs.doneProgress', { doneCount, dayCount })
              : t('units.days', { count: dayCount })}
          </AppText>
          {doneCount > 0 && (
            <ProgressBar
              progress={doneCount / dayCount}
              color={colors.textPrimary}
            />
          )}
          <AppText variant="label" weight="regular" color={colors.textBody}>
            {t(`programs.description.${programId}`)}
          </AppText>
        </View>
      </ProgramBanner>
      {!availableDay && (
        <Notice variant="success" {...getCompletionText(nextDay, t)} />
      )}
      {nextDay === null && <RestartProgramButton programId={programId} />}
      {getDayNumbers(programId).map(dayNumber => (
        <DayRow
          key={dayNumber}
          day={{ programId, dayNumber }}
          status={getStatus(dayNumber)}
        />
      ))}
      {nextDay !== null && doneCount > 0 && (
        <RestartProgramButton programId={programId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
