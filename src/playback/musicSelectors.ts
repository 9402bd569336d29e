import { findSong, getPlayOrder } from '../domain/music/playlist';
import type { AppData } from '../domain/schemas/appData';
import type { Song } from '../domain/schemas/song';
import type { Music, PlaybackState } from './PlaybackState';

/** Returns the music that is playing, paused or failed. */
export function getActiveMusic({ request }: PlaybackState): Music | undefined {
  return request?.source.kind === 'music' ? request.source.music : undefined;
}

export function getActiveFileName(state: PlaybackState): string | undefined {
  return getActiveMusic(state)?.path.split('/').pop();
}

/** Returns the active song, or else the one that Play would start. */
export function getCurrentSong(
  data: AppData,
  activeFileName: string | undefined,
): Song | undefined {
  return (
    findSong(data.songs, activeFileName ?? data.musicPosition?.fileName) ??
    getPlayOrder(data).find(song => !song.failure) ??
    data.songs[0]
  );
}

export function getStoredPositionSec(
  { musicPosition }: AppData,
  { fileName }: Song,
): number {
  return musicPosition?.fileName === fileName ? musicPosition.positionSec : 0;
}
