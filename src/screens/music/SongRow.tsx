import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { IconButton } from '../../components/controls/IconButton';
import { PressableScale } from '../../components/controls/PressableScale';
import { Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type { Song } from '../../domain/schemas/song';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { playMusic, playSong } from '../../playback/musicPlayback';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';

interface SongRowProps {
  song: Song;
  isCurrent: boolean;
  isFirst: boolean;
  isLast: boolean;
  onEdit(fileName: string): void;
}

function SongIcon({
  song,
  isCurrent,
}: Pick<SongRowProps, 'song' | 'isCurrent'>) {
  if (song.failure) {
    return <Icon name="warning-outline" color={colors.warning} />;
  }
  return isCurrent ? (
    <Icon name="stats-chart" />
  ) : (
    <Icon name="musical-note" color={colors.textSecondary} />
  );
}

/** The list is virtualized, so each row draws its own part of the card around all rows. */
export const SongRow = memo(function PlaylistRow({
  song,
  isCurrent,
  isFirst,
  isLast,
  onEdit,
}: SongRowProps) {
  const { t } = useTranslation();
  const { formatTimecode, isolateText, joinDetails } = useFormatters();
  const isLargeText = useIsLargeText();
  const runPlayMusic = useAction(playMusic);
  const runPlaySong = useAction(playSong);
  const durationText = formatTimecode(song.durationSec);
  const failureText = song.failure ? t(`music.failure.${song.failure}`) : null;

  return (
    <View style={styles.cell}>
      <View
        style={[
          styles.row,
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
        ]}
      >
        {!isFirst && <Divider bold horizontalInset />}
        <Row gap={0}>
          <PressableScale
            role="button"
            aria-label={joinDetails([
              song.title,
              durationText,
              isCurrent ? t('music.currentSong') : null,
              failureText,
            ])}
            style={styles.summary}
            onPress={isCurrent ? runPlayMusic : () => runPlaySong(song)}
          >
            <SongIcon song={song} isCurrent={isCurrent} />
            <View style={styles.text}>
              <AppText color={isCurrent ? colors.accent : colors.textPrimary}>
                {isolateText(song.title)}
              </AppText>
              {failureText && (
                <AppText variant="caption" color={colors.warning}>
                  {failureText}
                </AppText>
              )}
            </View>
            {!isLargeText && (
              <AppText
                variant="label"
                weight="regular"
                color={colors.textSecondary}
              >
                {durationText}
              </AppText>
            )}
          </PressableScale>
          <IconButton
            icon="ellipsis-vertical"
            label={t('music.edit.open', { name: song.title })}
            color={colors.textSecondary}
            backgroundColor={colors.transparent}
            onPress={() => onEdit(song.fileName)}
          />
        </Row>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // FlashList can misplace a row by one pixel, so opaque cells overlap to hide the seam.
  cell: { marginTop: -1, backgroundColor: colors.background },
  row: {
    borderStartWidth: sizes.border,
    borderEndWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: sizes.border,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: sizes.border,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
