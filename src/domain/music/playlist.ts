import { calculateSum } from '../../utils/math';
import type { RandomSource } from '../../utils/random';
import type { AppData } from '../schemas/appData';
import type { Song } from '../schemas/song';

export const MAX_SONG_COUNT = 500;

/** Encoder padding and rounded headers stay well below this. */
const END_TOLERANCE_SEC = 2;

type PlaylistData = Pick<AppData, 'songs' | 'settings'>;

export function findSong(
  songs: readonly Song[],
  fileName: string | undefined,
): Song | undefined {
  return songs.find(song => song.fileName === fileName);
}

export function getPlayOrder({ songs, settings }: PlaylistData): Song[] {
  const getKey = ({ shuffleKey = 0 }: Song) => shuffleKey;
  return settings.isMusicShuffled
    ? [...songs].sort((first, second) => getKey(first) - getKey(second))
    : songs;
}

/**
 * Returns the first song after `fileName` that has not failed. With `shouldWrap`
 * the search continues from the start, and ends with that song itself.
 */
export function findNextSong(
  playOrder: readonly Song[],
  fileName: string,
  shouldWrap: boolean,
): Song | undefined {
  const nextIndex = playOrder.findIndex(song => song.fileName === fileName) + 1;
  const wrappedSongs = shouldWrap ? playOrder.slice(0, nextIndex) : [];
  return [...playOrder.slice(nextIndex), ...wrappedSongs].find(
    song => !song.failure,
  );
}

/** Returns whether the current song follows itself, which the decoder does without a gap. */
export function isSongLooped({ songs, settings }: PlaylistData): boolean {
  const { musicRepeatMode } = settings;
  return (
    musicRepeatMode === 'one' ||
    (musicRepeatMode === 'all' && songs.length === 1)
  );
}

/** Draws a new shuffled order that starts with `firstFileName`, if given. */
export function shuffleSongs(
  songs: readonly Song[],
  random: RandomSource,
  firstFileName?: string,
): Song[] {
  return songs.map(song => ({
    ...song,
    shuffleKey: song.fileName === firstFileName ? -1 : random(),
  }));
}

/** A raw AAC stream declares no length, so its duration is only an estimate. */
export function hasEndedEarly(song: Song, endPositionSec: number): boolean {
  return (
    !song.fileName.endsWith('.aac') &&
    endPositionSec < song.durationSec - END_TOLERANCE_SEC
  );
}

export function calculateTotalBytes(songs: readonly Song[]): number {
  return calculateSum(songs.map(({ sizeBytes }) => sizeBytes ?? 0));
}
