import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../../components/artwork/Thumbnail';
import { PressableScale } from '../../../components/controls/PressableScale';
import { Card } from '../../../components/layout/Card';
import { PlayDisc } from '../../../components/playback/PlayDisc';
import { AppText } from '../../../components/text/AppText';
import type { Preset } from '../../../domain/schemas/preset';
import { findEditedPreset } from '../../../domain/sound/presets';
import {
  usePlayback,
  usePlaybackState,
} from '../../../hooks/playback/usePlayback';
import { useSoundLabels } from '../../../hooks/playback/useSoundLabels';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useAppData';
import { useIsLargeText } from '../../../hooks/useBreakpoints';
import { useFormatters } from '../../../hooks/useLocale';
import { playPreset } from '../../../playback/editorPlayback';
import { getSoundArtworkSubject } from '../../../playback/playbackSelectors';
import { isPlayingOrStarting } from '../../../playback/PlaybackState';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/layout';
import { IndexedStack } from '../IndexedStack';
import { useMixReplacement } from '../useMixReplacement';
import { OptionsButton } from './OptionsButton';

const PLAY_DISC_SIZE = 36;

interface PresetRowProps {
  preset: Preset;
  onOpenOptions(preset: Preset): void;
}

export const PresetRow = memo(function PresetCard({
  preset,
  onOpenOptions,
}: PresetRowProps) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const replaceMix = useMixReplacement();
  const runPlayPreset = useAction(playPreset);
  const { joinDetails } = useFormatters();
  const { getTimerLabel, listLayerNames } = useSoundLabels();
  const isLargeText = useIsLargeText();
  const isSelected = useAppData(
    data => data.settings.editorSelection.presetId === preset.id,
  );
  const isEdited = useAppData(
    data => isSelected && findEditedPreset(data) === preset,
  );
  const isActive = usePlaybackState(
    ({ request }) => isSelected && request?.origin === 'sounds',
  );
  const isPlaying = usePlaybackState(
    state => isActive && isPlayingOrStarting(state),
  );
  const { name } = preset;
  const details = joinDetails([
    ...listLayerNames(preset),
    getTimerLabel(preset.timerMin),
  ]);

  return (
    <Card isActive={isActive} style={styles.card}>
      <PressableScale
        role="button"
        aria-label={t(isPlaying ? 'common.pauseNamed' : 'common.playNamed', {
          name: isEdited ? t('sound.editedName', { name }) : name,
        })}
        accessibilityHint={isEdited ? undefined : details}
        style={styles.summary}
        onPress={
          isPlaying
            ? playback.pause
            : () => replaceMix(() => runPlayPreset(preset))
        }
      >
        {!isLargeText && (
          <Thumbnail
            subject={getSoundArtworkSubject(preset)}
            size={sizes.button}
          />
        )}
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          <IndexedStack
            visibleKey={isEdited ? 'edited' : 'saved'}
            views={{
              saved: (
                <AppText variant="caption" color={colors.textSecondary}>
                  {details}
                </AppText>
              ),
              edited: isEdited && (
                <AppText
                  variant="caption"
                  weight="semiBold"
                  numberOfLines={1}
                  color={colors.warning}
                >
                  {t('presets.edited')}
                </AppText>
              ),
            }}
          />
        </View>
        <PlayDisc isPlaying={isPlaying} size={PLAY_DISC_SIZE} />
      </PressableScale>
      <OptionsButton name={name} onPress={() => onOpenOptions(preset)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: spacing.sm,
    padding: 0,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1, gap: spacing.xxs },
});
