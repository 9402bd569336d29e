import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { SettingsGroup } from '../../components/rows/SettingsGroup';
import { SettingsRow } from '../../components/rows/SettingsRow';
import { useAppData } from '../../hooks/useAppData';
import { usePlaylistSummary } from './usePlaylistSummary';
import { useRemoveAllDialog } from './useRemoveAllDialog';

/** Frees the songs' storage, also after a lapse has locked the playlist. */
export function MusicSettingsGroup() {
  const { t } = useTranslation();
  const songs = useAppData(data => data.songs);
  const summaryText = usePlaylistSummary(songs);
  const { dialogProps, openDialog } = useRemoveAllDialog();
  return (
    <>
      {songs.length > 0 && (
        <SettingsGroup title={t('more.NotchedMusic.title')}>
          <SettingsRow
            icon="musical-notes-outline"
            label={t('music.remove.all')}
            description={summaryText}
            onPress={openDialog}
          />
        </SettingsGroup>
      )}
      <ConfirmDialog {...dialogProps} />
    </>
  );
}
