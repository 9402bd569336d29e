import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../../components/artwork/Thumbnail';
import { PressableScale } from '../../../components/controls/PressableScale';
import { Card } from '../../../components/layout/Card';
import { PlayDisc } from '../../../components/playback/PlayDisc';
import { RowText } from '../../../components/rows/RowText';
import type { Preset } from '../../../domain/schemas/preset';
import { createPresetSelection } from '../../../domain/sound/presets';
import {
  usePlayback,
  usePlaybackState,
} from '../../../hooks/playback/usePlayback';
import { useSoundLabels } from '../../../hooks/playback/useSoundLabels';
import { useAction } from '../../../hooks/useAction';
import { useIsLargeText } from '../../../hooks/useBreakpoints';
import { useFormatters } from '../../../hooks/useLocale';
import { getSoundArtworkSubject } from '../../../playback/playbackSelectors';
import { isPlayingOrStarting } from '../../../playback/PlaybackState';
import { playSound } from '../../../playback/soundActions';
import { selectEditorPreset } from '../../../state/selectionActions';
import { sizes, spacing } from '../../../theme/layout';
import { OptionsButton } from './OptionsButton';

const PLAY_DISC_SIZE = 36;

interface PresetRowProps {
  preset: Preset;
  onOpenOptions(): void;
}

export function PresetRow({ preset, onOpenOptions }: PresetRowProps) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const runPlaySound = useAction(playSound);
  const { joinDetails } = useFormatters();
  const { getLayerLabels, getTimerLabel } = useSoundLabels();
  const isLargeText = useIsLargeText();
  const runSelectEditorPreset = useAction(selectEditorPreset);
  const isActive = usePlaybackState(
    ({ request }) =>
      request?.origin === 'sounds' &&
      request.source.kind === 'noise' &&
      request.source.presetId === preset.id,
  );
  const isPlaying = usePlaybackState(
    state => isActive && isPlayingOrStarting(state),
  );
  const { name } = preset;
  const details = joinDetails([
    t(`sound.noiseShortName.${preset.noiseType}`),
    ...getLayerLabels(preset),
    getTimerLabel(preset.timerMin),
  ]);

  function togglePlayback() {
    if (isPlaying) {
      playback.pause();
    } else if (isActive) {
      playback.resume();
    } else {
      // Playing comes first, so that a failed write cannot prevent it.
      runPlaySound('sounds', createPresetSelection(preset));
      runSelectEditorPreset(preset);
    }
  }

  return (
    <Card isActive={isActive} style={styles.card}>
      <PressableScale
        role="button"
        aria-label={t(isPlaying ? 'common.pauseNamed' : 'common.playNamed', {
          name,
        })}
        accessibilityHint={details}
        style={styles.summary}
        onPress={togglePlayback}
      >
        {!isLargeText && (
          <Thumbnail
            subject={getSoundArtworkSubject(preset)}
            size={sizes.button}
          />
        )}
        <RowText title={name} subtitle={details} />
        <PlayDisc isPlaying={isPlaying} size={PLAY_DISC_SIZE} />
      </PressableScale>
      <OptionsButton name={name} onPress={onOpenOptions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginTop: spacing.sm,
    padding: 0,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingVertical: spacing.md,
  },
});
