import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomFade } from '../../components/artwork/BottomFade';
import { Button } from '../../components/controls/Button';
import { HeadphoneHint } from '../../components/playback/HeadphoneHint';
import { findEditedPreset } from '../../domain/sound/presets';
import { useHasHeadphones } from '../../hooks/playback/useHasHeadphones';
import { useIsCurrentOrigin } from '../../hooks/playback/usePlayback';
import { useSelectionControls } from '../../hooks/playback/useSelectionControls';
import { useSoundLabels } from '../../hooks/playback/useSoundLabels';
import { useAppData } from '../../hooks/useAppData';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import { EditedPresetBar } from './presets/EditedPresetBar';
import { useEditorSound } from './useEditorSound';

/** The height with only the play button. */
export const DEFAULT_FOOTER_HEIGHT = spacing.xs + sizes.button + spacing.sm;

/**
 * Holds everything that appears and disappears with the sound. It lies over the
 * list, because resizing a list that is scrolled to its end would move the rows.
 */
export function SoundsFooter({ onResize }: { onResize(height: number): void }) {
  // Once the shown sound has started, the mini player takes the play button's position.
  const isActive = useIsCurrentOrigin('sounds');
  const editedPreset = useAppData(findEditedPreset);
  const hasBinaural = useEditorSound(sound => sound.binaural !== 'none');
  const hasHeadphones = useHasHeadphones();
  // With large text the hint would cover the list; the Binaural tile and its sheet still warn.
  const isHintVisible =
    !useIsLargeText() && hasBinaural && hasHeadphones === false;

  if (isActive && !editedPreset && !isHintVisible) {
    return null;
  }
  return (
    <View
      style={styles.footer}
      onLayout={event => onResize(event.nativeEvent.layout.height)}
    >
      <View style={styles.fade}>
        <BottomFade color={colors.background} startOffset={0} />
      </View>
      {isHintVisible && <HeadphoneHint />}
      {editedPreset && <EditedPresetBar preset={editedPreset} />}
      {!isActive && <PlaySoundButton />}
    </View>
  );
}

function PlaySoundButton() {
  const { t } = useTranslation();
  const { startPlayback } = useSelectionControls('sounds');
  const { getMixName, listMixDescriptions } = useSoundLabels();
  // With large text, the full description would cover the list.
  const isLargeText = useIsLargeText();
  const name = useEditorSound(sound =>
    isLargeText ? getMixName(sound) : listMixDescriptions(sound)[0],
  );
  return (
    <Button
      icon="play"
      label={t('common.playNamed', { name })}
      onPress={startPlayback}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    start: 0,
    end: 0,
    // Overlaps the bottom edge, where rounding would otherwise show a line of the list.
    bottom: -1,
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  fade: {
    position: 'absolute',
    start: 0,
    end: 0,
    top: -spacing.lg,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
