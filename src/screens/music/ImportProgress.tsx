import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useAction } from '../../hooks/useAction';
import { useMusicImport } from '../../hooks/useMusicImport';
import { cancelMusicImport } from '../../state/musicImportActions';
import { spacing } from '../../theme/layout';

/** Shows nothing unless an import is running. */
export function ImportProgress() {
  const { t } = useTranslation();
  const musicImport = useMusicImport();
  const runCancelMusicImport = useAction(cancelMusicImport);
  if (!musicImport || musicImport.status === 'finished') {
    return null;
  }
  const { status, fileCount, addedCount, skippedFiles } = musicImport;
  const doneCount = addedCount + skippedFiles.length;

  return (
    <Card style={styles.card}>
      <Row gap={0} justify="space-between" style={styles.row}>
        <AppText variant="label" style={styles.text}>
          {t('music.import.progress', {
            fileNumber: Math.min(doneCount + 1, fileCount),
            fileCount,
          })}
        </AppText>
        <Button
          variant="text"
          label={t('common.cancel')}
          isLoading={status === 'canceling'}
          onPress={runCancelMusicImport}
        />
      </Row>
      <ProgressBar progress={doneCount / fileCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  row: { flexWrap: 'wrap' },
  text: { flexShrink: 1 },
});
