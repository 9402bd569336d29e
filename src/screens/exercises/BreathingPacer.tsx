import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/text/AppText';
import { BREATH_COUNT } from '../../domain/exercises/breathing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useFormatters } from '../../hooks/useLocale';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';
import { useServices } from '../../hooks/useServices';
import { breathingColors } from '../../theme/breathingColors';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { TEXT_VARIANTS } from '../../theme/typography';
import { BreathingCircle } from './BreathingCircle';
import { BreathingGlow } from './BreathingGlow';
import { useBreathingTimer } from './useBreathingTimer';

export function BreathingPacer({ onFinish }: { onFinish(): void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const [isPaused, setIsPaused] = useState(false);
  const isRunning = useIsScreenVisible() && !isPaused;
  const { breathNumber, phase, phaseRemainingSec, cueId } = useBreathingTimer(
    isRunning,
    onFinish,
  );
  const phaseText = t(`exercises.breathing.${isPaused ? 'paused' : phase}`);
  useAnnouncement(phaseText);
  useScreenWakeLock(isRunning);

  // A haptic at each phase lets the user follow with closed eyes.
  useEffect(() => haptics.playEffect('light'), [haptics, phase]);

  const phaseLabel = (
    <AppText
      variant="section"
      align="center"
      color={isLargeText ? colors.textPrimary : breathingColors.onCircle}
    >
      {phaseText}
    </AppText>
  );

  return (
    <Screen
      background={<BreathingGlow />}
      header={
        <ScreenHeader
          backIcon="close"
          title={t('exercises.name.relaxedBreathing')}
        />
      }
      footer={
        <>
          <ProgressBar
            progress={breathNumber / BREATH_COUNT}
            color={breathingColors.circle}
          />
          <AppText
            variant="caption"
            align="center"
            color={colors.textSecondary}
          >
            {t('exercises.breathing.progress', {
              breathNumber,
              breathCount: BREATH_COUNT,
            })}
          </AppText>
          <Columns>
            <Button
              variant={isPaused ? 'primary' : 'secondary'}
              label={t(
                isPaused ? 'exercises.breathing.resume' : 'common.pause',
              )}
              onPress={() => setIsPaused(!isPaused)}
            />
            {isPaused && (
              <Button
                variant="secondary"
                label={t('exercises.breathing.finish')}
                onPress={onFinish}
              />
            )}
          </Columns>
        </>
      }
    >
      <View style={styles.content}>
        {isLargeText && phaseLabel}
        <BreathingCircle
          phase={phase}
          phaseRemainingSec={phaseRemainingSec}
          isRunning={isRunning}
          isCompact={isLargeText}
        >
          {!isLargeText && phaseLabel}
          {!isPaused && (
            <AppText
              variant="title"
              // The line height of a tall script would overflow the circle.
              language="en"
              color={breathingColors.onCircle}
            >
              {formatNumber(phaseRemainingSec)}
            </AppText>
          )}
        </BreathingCircle>
        <AppText align="center" style={styles.cue}>
          {t(`exercises.breathing.cue.${cueId}`)}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  // Two lines, so that a longer cue does not move the circle.
  cue: { minHeight: 2 * TEXT_VARIANTS.body.lineHeight },
});
