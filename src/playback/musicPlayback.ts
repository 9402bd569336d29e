import { shallow } from 'zustand/vanilla/shallow';
import { getMusicNotch } from '../domain/music/musicNotch';
import {
  findNextSong,
  getPlayOrder,
  isSongLooped,
} from '../domain/music/playlist';
import type { AppData } from '../domain/schemas/appData';
import type { Song } from '../domain/schemas/song';
import { createErrorHandler } from '../services/Logger';
import {
  deleteSongs,
  reconcileMusicFiles,
  reshuffleSongs,
  saveMusicPosition,
  setSongFailure,
} from '../state/musicActions';
import { updateSettings } from '../state/settingsActions';
import {
  getActiveFileName,
  getActiveMusic,
  getCurrentSong,
  getStoredPositionSec,
} from './musicSelectors';
import type { Runtime } from './Runtime';

/** Later in a song, Previous returns to its start. */
const RESTART_THRESHOLD_SEC = 3;

function getMusicOptions(data: AppData) {
  return {
    ...getMusicNotch(data.profile, data.settings.musicNotchWidthOct),
    shouldRepeat: isSongLooped(data),
  };
}

function getSongFields({ services }: Runtime, { title, fileName }: Song) {
  return { title, path: services.files.getPath('music', fileName) };
}

function isMusicActive({ playback }: Runtime): boolean {
  return getActiveMusic(playback.stateStore.getState()) !== undefined;
}

function readCurrentSong({ playback, store }: Runtime): Song | undefined {
  const activeFileName = getActiveFileName(playback.stateStore.getState());
  return getCurrentSong(store.getState(), activeFileName);
}

function readPositionSec(runtime: Runtime, currentSong: Song): number {
  return isMusicActive(runtime)
    ? runtime.playback.getMusicPositionSec()
    : getStoredPositionSec(runtime.store.getState(), currentSong);
}

/** Moves to `positionSec` of `song`. The status, the timer and the listening session stay. */
export function seekToSong(
  runtime: Runtime,
  song: Song,
  positionSec = 0,
): void {
  const { playback } = runtime;
  const music = getActiveMusic(playback.stateStore.getState());
  if (music) {
    playback.updateSource({
      kind: 'music',
      music: { ...music, ...getSongFields(runtime, song) },
    });
    playback.seekMusic(positionSec);
  }
  saveMusicPosition(runtime, { fileName: song.fileName, positionSec });
}

/** Resumes the active music, or starts a listening session where the last one ended. */
export function playMusic(runtime: Runtime): void {
  const { playback, store } = runtime;
  const data = store.getState();
  const song = readCurrentSong(runtime);
  if (isMusicActive(runtime)) {
    playback.resume();
  } else if (song) {
    startMusicSession(runtime, song);
    playback.seekMusic(getStoredPositionSec(data, song));
  }
}

/** Plays `song` from its start. With shuffle on, all other songs follow it. */
export function playSong(runtime: Runtime, song: Song): void {
  if (isMusicActive(runtime)) {
    seekToSong(runtime, song);
    runtime.playback.resume();
  } else {
    startMusicSession(runtime, song);
  }
  reshuffleSongs(runtime, song.fileName);
}

function startMusicSession(runtime: Runtime, song: Song): void {
  const data = runtime.store.getState();
  const music = {
    ...getMusicOptions(data),
    ...getSongFields(runtime, song),
    volume: data.settings.musicVolume,
  };
  runtime.playback.play({
    origin: 'music',
    source: { kind: 'music', music },
    timerMin: data.settings.musicTimerMin,
  });
}

export function skipToNextSong(runtime: Runtime): void {
  const song = readCurrentSong(runtime);
  const playOrder = getPlayOrder(runtime.store.getState());
  const nextSong = song && findNextSong(playOrder, song.fileName, true);
  if (nextSong) {
    seekToSong(runtime, nextSong);
  }
}

export function skipToPreviousSong(runtime: Runtime): void {
  const song = readCurrentSong(runtime);
  if (!song) {
    return;
  }
  const reversedOrder = [...getPlayOrder(runtime.store.getState())].reverse();
  const previousSong = findNextSong(reversedOrder, song.fileName, true);
  const isAtStart = readPositionSec(runtime, song) < RESTART_THRESHOLD_SEC;
  seekToSong(runtime, isAtStart && previousSong ? previousSong : song);
}

export function setMusicShuffled(
  runtime: Runtime,
  isMusicShuffled: boolean,
): void {
  const song = readCurrentSong(runtime);
  if (song) {
    // Without a stored position, the new order would change the current song.
    const positionSec = readPositionSec(runtime, song);
    saveMusicPosition(runtime, { fileName: song.fileName, positionSec });
  }
  updateSettings(runtime, { isMusicShuffled });
  reshuffleSongs(runtime, song?.fileName);
}

/** Deletes `song`. If it is active, the next one takes its place. */
export function removeSong(runtime: Runtime, song: Song): Promise<void> {
  const { playback, store } = runtime;
  if (getActiveFileName(playback.stateStore.getState()) === song.fileName) {
    const nextSong = findNextSong(
      getPlayOrder(store.getState()),
      song.fileName,
      true,
    );
    if (nextSong && nextSong.fileName !== song.fileName) {
      seekToSong(runtime, nextSong);
    } else {
      playback.stop();
    }
  }
  return deleteSongs(runtime, [song]);
}

export function removeAllSongs(runtime: Runtime): Promise<void> {
  if (isMusicActive(runtime)) {
    runtime.playback.stop();
  }
  return deleteSongs(runtime, runtime.store.getState().songs);
}

/** Checks the music directory, then keeps the active music and the stored data in step. */
export function startMusicSync(runtime: Runtime): void {
  const { store, playback, services } = runtime;
  reconcileMusicFiles(runtime).catch(
    createErrorHandler(services.logger, 'music.reconcileFiles'),
  );
  playback.stateStore.subscribe((state, previousState) => {
    if (state.status === 'playing' && previousState.status !== 'playing') {
      setSongFailure(runtime, getActiveFileName(state), undefined);
    }
  });
  store.subscribe((data, previousData) => {
    const music = getActiveMusic(playback.stateStore.getState());
    const options = getMusicOptions(data);
    if (music && !shallow(options, getMusicOptions(previousData))) {
      playback.updateSource({ kind: 'music', music: { ...music, ...options } });
    }
  });
}
