import {
  findNextSong,
  findSong,
  getPlayOrder,
  hasEndedEarly,
} from '../domain/music/playlist';
import type { AppData } from '../domain/schemas/appData';
import type { Song, SongFailure } from '../domain/schemas/song';
import {
  reshuffleSongs,
  saveMusicPosition,
  setSongFailure,
} from '../state/musicActions';
import { seekToSong } from './musicPlayback';
import { getActiveFileName } from './musicSelectors';
import type { PlaybackController } from './PlaybackController';
import type { Runtime } from './Runtime';

interface ControllerRuntime extends Runtime {
  playback: PlaybackController;
}

function readActiveSong({ playback, store }: Runtime): Song | undefined {
  const fileName = getActiveFileName(playback.stateStore.getState());
  return findSong(store.getState().songs, fileName);
}

function findFollowingSong(
  data: AppData,
  song: Song,
  failure: SongFailure | undefined,
): Song | undefined {
  const { musicRepeatMode } = data.settings;
  // The decoder had already read the end of the file when looping was turned on.
  if (musicRepeatMode === 'one' && !failure) {
    return song;
  }
  // If a full disk refuses the marks, a playlist of bad files must not cycle forever.
  const isMarkMissing = failure !== undefined && !song.failure;
  const shouldWrap = musicRepeatMode !== 'off' && !isMarkMissing;
  return findNextSong(getPlayOrder(data), song.fileName, shouldWrap);
}

/** Runs from audio events, so it works on a locked phone. */
function advancePlaylist(
  runtime: ControllerRuntime,
  failure: SongFailure | undefined,
): void {
  const { playback, store } = runtime;
  playback.seekMusic(0);
  setSongFailure(
    runtime,
    getActiveFileName(playback.stateStore.getState()),
    failure,
  );
  const song = readActiveSong(runtime);
  const nextSong = song && findFollowingSong(store.getState(), song, failure);
  if (nextSong) {
    seekToSong(runtime, nextSong);
  } else if (failure) {
    playback.failPlayback('unplayableFile');
  } else {
    playback.stop();
    saveMusicPosition(runtime, null);
    reshuffleSongs(runtime);
  }
}

export function handleSongEnded(runtime: ControllerRuntime): void {
  const song = readActiveSong(runtime);
  const isTruncated =
    song && hasEndedEarly(song, runtime.playback.getMusicPositionSec());
  advancePlaylist(runtime, isTruncated ? 'truncated' : undefined);
}

export function handleSongUnplayable(runtime: ControllerRuntime): void {
  advancePlaylist(runtime, 'unplayable');
}
