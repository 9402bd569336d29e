import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../../components/controls/PressableScale';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { IconDisc } from '../../components/icons/IconDisc';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { getLesson } from '../../domain/programs/curriculum';
import type { ProgramId } from '../../domain/schemas/program';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { ProgramBanner } from './ProgramBanner';
import { useProgram } from './useProgram';

export function ProgramCard({ programId }: { programId: ProgramId }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { dayCount, doneCount, nextDay, isDoneToday, currentStreak } =
    useProgram(programId);
  const isStarted = doneCount > 0;
  const isInProgress = isStarted && nextDay !== null;

  function getDetails(): string[] {
    if (nextDay === null) {
      return [t('programs.completed.title')];
    }
    if (!isStarted) {
      return [
        t('units.days', { count: dayCount }),
        t(`programs.tagline.${programId}`),
      ];
    }
    if (isDoneToday) {
      return [
        t('programs.dayProgress', { dayNumber: doneCount, dayCount }),
        t('programs.doneForToday.title'),
      ];
    }
    return [
      t('programs.dayProgress', { dayNumber: nextDay.dayNumber, dayCount }),
      t(`lessons.${getLesson(nextDay).id}.title`),
    ];
  }

  return (
    <PressableScale
      role="button"
      onPress={() => navigation.navigate('Program', { programId })}
    >
      <ProgramBanner
        programId={programId}
        size={isInProgress ? 'tall' : 'regular'}
        currentStreak={currentStreak}
      >
        <Row>
          <View style={styles.text}>
            <AppText variant="section">
              {t(`programs.name.${programId}`)}
            </AppText>
            <AppText variant="label" weight="regular" color={colors.textBody}>
              {joinDetails(getDetails())}
            </AppText>
          </View>
          {isStarted && !isLargeText && (
            <IconDisc
              name={
                isInProgress && !isDoneToday ? 'arrow-forward' : 'checkmark'
              }
              size={sizes.touchTarget}
              color={colors.textPrimary}
            />
          )}
        </Row>
        {isInProgress && (
          <View style={styles.progress}>
            <ProgressBar
              progress={doneCount / dayCount}
              color={colors.textPrimary}
            />
          </View>
        )}
      </ProgramBanner>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  progress: { marginTop: spacing.md, marginBottom: spacing.xxs },
});
