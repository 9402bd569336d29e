import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/artwork/Artwork';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { PressableScale } from '../../components/controls/PressableScale';
import { TouchDelay } from '../../components/layout/TouchDelay';
import { PlayDisc } from '../../components/playback/PlayDisc';
import { AppText } from '../../components/text/AppText';
import type { NoiseType } from '../../domain/schemas/sound';
import { showToast } from '../../hooks/showToast';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { CandidateSheet } from './CandidateSheet';
import type { ReliefComparison } from './useReliefComparison';

const CARD_HEIGHT = 196;

interface CandidateProps {
  side: 'a' | 'b';
  noiseType: NoiseType;
  otherType: NoiseType;
  comparison: ReliefComparison;
}

/** One side of the comparison: listen to it, choose it, swap it or exclude it. */
export function CandidateCard({
  side,
  noiseType,
  otherType,
  comparison,
}: CandidateProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const isLargeText = useIsLargeText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = t(`sound.noiseName.${noiseType}`);
  const title = t(`relief.candidate.${side}`, { name });
  const isPlaying = comparison.playingType === noiseType;

  function handleChoose() {
    if (comparison.finishTrial({ winner: noiseType, loser: otherType })) {
      showToast(t('relief.chosenToast', { name }));
    }
  }

  function handleExclude() {
    if (comparison.excludeSound(noiseType)) {
      showToast(t('relief.excludedToast', { name }));
    }
  }

  function handleSwap(newType: NoiseType) {
    setIsSheetVisible(false);
    comparison.changePair(
      side === 'a' ? [newType, otherType] : [otherType, newType],
    );
  }

  return (
    <View style={styles.column}>
      <PressableScale
        role="button"
        aria-label={t(isPlaying ? 'common.pauseNamed' : 'common.playNamed', {
          name: title,
        })}
        style={styles.card}
        onPress={() => comparison.toggleSound(noiseType)}
      >
        <Artwork
          subject={noiseType}
          composition={isLargeText ? 'banner' : 'portrait'}
        />
        {isPlaying && <View style={styles.activeOutline} />}
        <PlayDisc isPlaying={isPlaying} />
        <AppText variant="label" align="center">
          {title}
        </AppText>
      </PressableScale>
      <View style={styles.swapButton}>
        <IconButton
          icon="swap-horizontal"
          label={t(`relief.change.${side}`)}
          backgroundColor={colors.scrim}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <Button
        variant="secondary"
        label={t(`relief.helpsMore.${side}`)}
        onPress={handleChoose}
      />
      <PressableScale
        role="button"
        aria-label={joinDetails([name, t('relief.worse')])}
        style={styles.excludeButton}
        onPress={handleExclude}
      >
        <AppText
          variant="caption"
          weight="semiBold"
          align="center"
          color={colors.accent}
        >
          {t('relief.worse')}
        </AppText>
      </PressableScale>
      <TouchDelay key={comparison.roundNumber} />
      <CandidateSheet
        isVisible={isSheetVisible}
        title={t(`relief.change.${side}`)}
        noiseType={noiseType}
        otherType={otherType}
        onSelect={handleSwap}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: CARD_HEIGHT,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  activeOutline: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 2 * sizes.border,
    borderColor: colors.accent,
  },
  swapButton: { position: 'absolute', top: spacing.xs, start: spacing.xs },
  excludeButton: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
