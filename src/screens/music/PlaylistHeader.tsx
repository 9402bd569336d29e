import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { calculateTotalBytes } from '../../domain/music/playlist';
import type { Song } from '../../domain/schemas/song';
import { useFormatters } from '../../hooks/useLocale';
import { spacing } from '../../theme/layout';
import { ImportProgress } from './ImportProgress';
import { useAddMusicButton } from './useAddMusicButton';

const BYTES_IN_MEGABYTE = 1_000_000;
const MEGABYTES_IN_GIGABYTE = 1000;

/** The song count, the storage total and the way to add music. */
export function PlaylistHeader({ songs }: { songs: readonly Song[] }) {
  const { t } = useTranslation();
  const { formatDecimal, formatNumber, joinDetails } = useFormatters();
  const addButtonProps = useAddMusicButton();
  const megabytes = Math.ceil(calculateTotalBytes(songs) / BYTES_IN_MEGABYTE);
  const sizeText =
    megabytes < MEGABYTES_IN_GIGABYTE
      ? t('music.megabytes', { size: formatNumber(megabytes) })
      : t('music.gigabytes', {
          size: formatDecimal(megabytes / MEGABYTES_IN_GIGABYTE),
        });

  return (
    <View style={styles.container}>
      {songs.every(song => song.failure) && (
        <Notice variant="warning" message={t('music.allFailed')} />
      )}
      <Row gap={0} justify="space-between" style={styles.row}>
        <AppText role="heading" variant="heading" style={styles.shrinking}>
          {joinDetails([
            t('music.songCount', { count: songs.length }),
            sizeText,
          ])}
        </AppText>
        <Button {...addButtonProps} variant="text" style={styles.shrinking} />
      </Row>
      <ImportProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexWrap: 'wrap' },
  shrinking: { flexShrink: 1 },
});
