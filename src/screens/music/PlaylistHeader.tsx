import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import type { Song } from '../../domain/schemas/song';
import { spacing } from '../../theme/layout';
import { ImportProgress } from './ImportProgress';
import { useAddMusicButton } from './useAddMusicButton';
import { usePlaylistSummary } from './usePlaylistSummary';

/** The song count, the storage total and the way to add music. */
export function PlaylistHeader({ songs }: { songs: readonly Song[] }) {
  const { t } = useTranslation();
  const addButtonProps = useAddMusicButton();
  const summaryText = usePlaylistSummary(songs);

  return (
    <View style={styles.container}>
      {songs.every(song => song.failure) && (
        <Notice variant="warning" message={t('music.allFailed')} />
      )}
      <Row gap={0} justify="space-between" style={styles.row}>
        <AppText role="heading" variant="heading" style={styles.shrinking}>
          {summaryText}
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
