import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroListScreen } from '../../components/layout/HeroScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DefaultPitchNotice } from '../../components/playback/DefaultPitchNotice';
import { usePlaybackState } from '../../hooks/playback/usePlayback';
import { useAppData } from '../../hooks/useAppData';
import {
  getActiveFileName,
  getCurrentSong,
} from '../../playback/musicSelectors';
import { EmptyPlaylist } from './EmptyPlaylist';
import { MusicOptions } from './MusicOptions';
import { MusicTransport } from './MusicTransport';
import { NowPlaying } from './NowPlaying';
import { PlaylistHeader } from './PlaylistHeader';
import { RemoveAllButton } from './RemoveAllButton';
import { SkippedFilesSheet } from './SkippedFilesSheet';
import { SongRow } from './SongRow';
import { SongSheet } from './SongSheet';

export function NotchedMusicScreen() {
  const { t } = useTranslation();
  const songs = useAppData(data => data.songs);
  const activeFileName = usePlaybackState(getActiveFileName);
  const currentSong = useAppData(data => getCurrentSong(data, activeFileName));
  const [editedFileName, setEditedFileName] = useState<string>();
  const header = <ScreenHeader title={t('more.NotchedMusic.title')} />;

  return (
    <>
      {currentSong ? (
        <HeroListScreen
          subject="music"
          header={header}
          listProps={{
            data: songs,
            keyExtractor: song => song.fileName,
            renderItem: ({ item: song, index }) => (
              <SongRow
                song={song}
                isCurrent={song === currentSong}
                isFirst={index === 0}
                isLast={index === songs.length - 1}
                onEdit={setEditedFileName}
              />
            ),
            ListFooterComponent: songs.length > 1 ? <RemoveAllButton /> : null,
          }}
        >
          <NowPlaying song={currentSong} />
          <MusicTransport />
          <MusicOptions />
          <DefaultPitchNotice />
          <PlaylistHeader songs={songs} />
        </HeroListScreen>
      ) : (
        <EmptyPlaylist header={header} />
      )}
      <SongSheet
        fileName={editedFileName}
        onDismiss={() => setEditedFileName(undefined)}
      />
      <SkippedFilesSheet />
    </>
  );
}
