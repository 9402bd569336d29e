import type { Song } from '../schemas/song';
import type { SkipReason } from './MusicImport';
import { MAX_SONG_COUNT } from './playlist';

const MAX_FILE_SIZE_BYTES = 1_000_000_000;
const FILE_EXTENSION = /\.[a-z\d]{1,5}$/i;

/** Returns why a file cannot join `songs`. `sizeBytes` is null while it is unknown. */
export function findSkipReason(
  songs: readonly Song[],
  title: string,
  sizeBytes: number | null,
): SkipReason | null {
  if (songs.length >= MAX_SONG_COUNT) {
    return 'playlistFull';
  }
  if (sizeBytes === null) {
    return null;
  }
  if (sizeBytes === 0) {
    return 'empty';
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    return 'tooLarge';
  }
  return songs.some(
    song => song.title === title && song.sizeBytes === sizeBytes,
  )
    ? 'duplicate'
    : null;
}

/** Splits a file name. The extension has its dot and is lower case, since it selects the decoder. */
export function splitMusicFileName(fileName: string): {
  title: string;
  extension: string;
} {
  const trimmedName = fileName.trim();
  const [extension = ''] = FILE_EXTENSION.exec(trimmedName) ?? [];
  return {
    title: trimmedName.replace(FILE_EXTENSION, '') || trimmedName,
    extension: extension.toLowerCase(),
  };
}
