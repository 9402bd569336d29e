import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SceneCard } from '../../components/artwork/SceneCard';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { PressableScale } from '../../components/controls/PressableScale';
import { Row } from '../../components/layout/Row';
import { PlayDisc } from '../../components/playback/PlayDisc';
import { SoundPickerSheet } from '../../components/playback/soundPicker/SoundPickerSheet';
import { AppText } from '../../components/text/AppText';
import type { SoundChoice } from '../../domain/schemas/sound';
import { getSoundKey } from '../../domain/sound/soundCatalog';
import { useSoundName } from '../../hooks/playback/useSoundName';
import { useFormatters } from '../../hooks/useLocale';
import { getChoiceArtworkSubject } from '../../playback/playbackSelectors';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import type { ReliefComparison } from './useReliefComparison';

const PLAY_DISC_OFFSET = 96;

interface CandidateProps {
  side: 'a' | 'b';
  choice: SoundChoice;
  otherChoice: SoundChoice;
  comparison: ReliefComparison;
}

/** One side of the comparison: listen to it, choose it, swap it or exclude it. */
export function CandidateCard({
  side,
  choice,
  otherChoice,
  comparison,
}: CandidateProps) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = useSoundName(choice);
  const title = t(`relief.candidate.${side}`, { name });
  const isPlaying = comparison.playingKey === getSoundKey(choice);

  /** Selecting the sound of the other side exchanges the sides. */
  function handleSelect(newChoice: SoundChoice) {
    const opponent =
      getSoundKey(newChoice) === getSoundKey(otherChoice)
        ? choice
        : otherChoice;
    setIsSheetVisible(false);
    comparison.changePair(
      side === 'a' ? [newChoice, opponent] : [opponent, newChoice],
    );
  }

  return (
    <View style={styles.column}>
      <SceneCard
        variant="tile"
        subject={getChoiceArtworkSubject(choice)}
        title={title}
        aria-label={t(isPlaying ? 'common.pauseNamed' : 'common.playNamed', {
          name: title,
        })}
        isActive={isPlaying}
        style={styles.card}
        onPress={() => comparison.toggleSound(choice)}
      />
      {/* Artwork is not mirrored, and its left side is the plain one. */}
      <Row isAlwaysLtr style={styles.playDisc}>
        <PlayDisc isPlaying={isPlaying} />
      </Row>
      <Row isAlwaysLtr style={styles.swapButton}>
        <IconButton
          icon="swap-horizontal"
          label={t(`relief.change.${side}`)}
          backgroundColor={colors.scrim}
          onPress={() => setIsSheetVisible(true)}
        />
      </Row>
      <Button
        variant="secondary"
        label={t(`relief.helpsMore.${side}`)}
        onPress={() => comparison.recordWin(choice, otherChoice)}
      />
      <PressableScale
        role="button"
        aria-label={joinDetails([name, t('relief.worse')])}
        style={styles.excludeButton}
        onPress={() => comparison.excludeSound(choice)}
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
      <SoundPickerSheet
        isVisible={isSheetVisible}
        title={t(`relief.change.${side}`)}
        selectedKey={getSoundKey(choice)}
        onSelect={handleSelect}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    marginBottom: spacing.md,
    paddingTop: PLAY_DISC_OFFSET + sizes.touchTarget + spacing.sm,
  },
  playDisc: {
    position: 'absolute',
    top: PLAY_DISC_OFFSET,
    start: spacing.md,
    end: spacing.md,
    pointerEvents: 'none',
  },
  swapButton: {
    position: 'absolute',
    top: spacing.md,
    start: spacing.md,
    end: spacing.md,
    pointerEvents: 'box-none',
  },
  excludeButton: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
