import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { AppText } from '../../components/text/AppText';
import { MAX_SONG_COUNT } from '../../domain/music/playlist';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useLocale';
import { useMusicImport } from '../../hooks/useMusicImport';
import { dismissMusicImport } from '../../state/musicImportActions';
import { colors } from '../../theme/colors';

/** Lists the files that the last import skipped, under the reason for each. */
export function SkippedFilesSheet() {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { status, addedCount = 0, skippedFiles = [] } = useMusicImport() ?? {};
  const runDismissMusicImport = useAction(dismissMusicImport);
  const reasons = [...new Set(skippedFiles.map(({ reason }) => reason))];

  return (
    <BottomSheet
      isVisible={status === 'finished' && skippedFiles.length > 0}
      title={
        addedCount > 0
          ? t('music.import.added', { count: addedCount })
          : t('music.import.noneAdded')
      }
      subtitle={t('music.import.skipped', { count: skippedFiles.length })}
      onDismiss={runDismissMusicImport}
    >
      {reasons.map(reason => (
        <Notice
          key={reason}
          variant={reason === 'duplicate' ? 'info' : 'warning'}
          title={t(`music.skipReason.${reason}`, { maxCount: MAX_SONG_COUNT })}
          message={skippedFiles
            .filter(file => file.reason === reason)
            .map(({ name }) => isolateText(name))
            .join('\n')}
        />
      ))}
      {reasons.includes('unplayable') && (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('music.formats')}
        </AppText>
      )}
    </BottomSheet>
  );
}
