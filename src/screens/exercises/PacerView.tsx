import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/text/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { usePalette } from '../../hooks/usePalette';
import { useTextStyle } from '../../hooks/useTextStyle';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { pacerColors } from '../../theme/pacerColors';
import { PacerCircle } from './PacerCircle';
import { PacerGlow } from './PacerGlow';
import { PacerSoundButton } from './PacerSoundButton';
import type { Pacer } from './usePacer';

interface PacerViewProps {
  exerciseId: 'relaxedBreathing' | 'muscleRelaxation';
  pacer: Pacer;
  captionTitle?: string;
  caption: string;
  progressText: string;
  onFinish(): void;
}

/** The screen of a guided exercise. */
export function PacerView({
  exerciseId,
  pacer,
  captionTitle,
  caption,
  progressText,
  onFinish,
}: PacerViewProps) {
  const { t } = useTranslation();
  const { formatNumber, joinDetails } = useFormatters();
  const isLargeText = useIsLargeText();
  const { lineHeight } = useTextStyle();
  const circleColors =
    pacerColors[usePalette() === 'sleep' ? 'sleep' : exerciseId];
  const { step, stepRemainingSec, isPaused } = pacer;
  const phaseText = isPaused
    ? t('exercises.pacer.paused')
    : t(`exercises.pacer.phase.${step.phase}`);
  const isCaptionNew = step.phase === 'prepare' || step.phase === 'rest';
  useAnnouncement(joinDetails([phaseText, isCaptionNew ? caption : null]));

  const phaseLabel = (
    <AppText
      variant="section"
      align="center"
      color={isLargeText ? circleColors.progress : circleColors.onCircle}
    >
      {phaseText}
    </AppText>
  );
  const captionView = (
    <View style={styles.caption}>
      {captionTitle ? (
        <AppText variant="section" align="center">
          {captionTitle}
        </AppText>
      ) : null}
      {/* Two lines high, so that a longer caption does not move the circle. */}
      <AppText align="center" style={{ minHeight: 2 * lineHeight }}>
        {caption}
      </AppText>
    </View>
  );

  return (
    <Screen
      background={<PacerGlow colors={circleColors} />}
      header={
        <ScreenHeader
          backIcon="close"
          title={isLargeText ? undefined : t(`exercises.name.${exerciseId}`)}
          trailing={<PacerSoundButton />}
        />
      }
      footer={
        <>
          <ProgressBar
            progress={pacer.progress}
            color={circleColors.progress}
          />
          <AppText
            variant="caption"
            align="center"
            color={colors.textSecondary}
          >
            {progressText}
          </AppText>
          <Columns>
            <Button
              variant={isPaused ? 'primary' : 'secondary'}
              label={t(isPaused ? 'exercises.pacer.resume' : 'common.pause')}
              onPress={pacer.togglePause}
            />
            {isPaused && (
              <Button
                variant="secondary"
                label={t('exercises.pacer.finish')}
                onPress={onFinish}
              />
            )}
          </Columns>
        </>
      }
    >
      {/* Large text comes before the circle, so that it is readable without scrolling. */}
      <View style={styles.content}>
        {isLargeText && phaseLabel}
        {isLargeText && captionView}
        <PacerCircle
          phase={step.phase}
          phaseRemainingSec={stepRemainingSec}
          colors={circleColors}
          isRunning={pacer.isRunning}
          isCompact={isLargeText}
        >
          {!isLargeText && phaseLabel}
          {!isPaused && (
            <AppText
              variant="title"
              // The line height of a tall script would overflow the circle.
              language="en"
              color={circleColors.onCircle}
            >
              {formatNumber(stepRemainingSec)}
            </AppText>
          )}
        </PacerCircle>
        {!isLargeText && captionView}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  caption: { gap: spacing.xs },
});
