import { findSong, shuffleSongs } from '../domain/music/playlist';
import type { AppData } from '../domain/schemas/appData';
import type { Song, SongFailure } from '../domain/schemas/song';
import { attemptWrite } from '../storage/storageErrors';
import type { StateContext } from './StateContext';

/** For changes that playback makes: a failed write never stops the music. */
function attemptCommit(
  { store, services }: StateContext,
  changes: Partial<AppData>,
): void {
  attemptWrite(services.logger, () => store.commitChanges(changes));
}

function updateSong(
  context: StateContext,
  fileName: string,
  changes: Partial<Song>,
): void {
  const songs = context.store
    .getState()
    .songs.map(song =>
      song.fileName === fileName ? { ...song, ...changes } : song,
    );
  attemptCommit(context, { songs });
}

export function saveMusicPosition(
  context: StateContext,
  musicPosition: AppData['musicPosition'],
): void {
  attemptCommit(context, { musicPosition });
}

export function setSongFailure(
  context: StateContext,
  fileName: string | undefined,
  failure: SongFailure | undefined,
): void {
  const song = findSong(context.store.getState().songs, fileName);
  if (song && song.failure !== failure) {
    updateSong(context, song.fileName, { failure });
  }
}

/** Does nothing while shuffle is off. */
export function reshuffleSongs(
  context: StateContext,
  firstFileName?: string,
): void {
  const { songs, settings } = context.store.getState();
  if (settings.isMusicShuffled) {
    attemptCommit(context, {
      songs: shuffleSongs(songs, context.services.random, firstFileName),
    });
  }
}

export function moveSong(
  { store }: StateContext,
  fromIndex: number,
  toIndex: number,
): void {
  const songs = [...store.getState().songs];
  songs.splice(toIndex, 0, ...songs.splice(fromIndex, 1));
  store.commitChanges({ songs });
}

/** Deletes the copies before the records, because a full disk accepts no write until then. */
export async function deleteSongs(
  { store, services: { files } }: StateContext,
  deletedSongs: readonly Song[],
): Promise<void> {
  const fileNames = new Set(deletedSongs.map(({ fileName }) => fileName));
  for (const fileName of fileNames) {
    await files.deleteFile(files.getPath('music', fileName));
  }
  store.commitChanges({
    songs: store.getState().songs.filter(song => !fileNames.has(song.fileName)),
  });
}

/** Deletes the copy that a killed import left behind, and measures a song from format 1. Call it at launch. */
export async function reconcileMusicFiles(
  context: StateContext,
): Promise<void> {
  const { files } = context.services;
  for (const fileName of await files.listFileNames('music')) {
    const path = files.getPath('music', fileName);
    const song = findSong(context.store.getState().songs, fileName);
    if (!song) {
      await files.deleteFile(path);
    } else if (song.sizeBytes === null) {
      updateSong(context, fileName, {
        sizeBytes: await files.getSizeBytes(path),
      });
    }
  }
}
