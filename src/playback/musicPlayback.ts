import { shallow } from 'zustand/vanilla/shallow';
import type { AppData } from '../domain/schemas/appData';
import type { Song } from '../domain/schemas/song';
import { getProfileTuning } from '../domain/sound/tuning';
import type { Runtime } from './Runtime';

function getMusicOptions({ profile, settings }: AppData) {
  return {
    centerHz: getProfileTuning(profile).centerHz,
    notchWidthOct: settings.musicNotchWidthOct,
    shouldRepeat: settings.musicRepeatMode !== 'off',
  };
}

export function playMusicFile(
  { playback, services, store }: Runtime,
  { title, fileName }: Song,
  positionSec: number,
): void {
  const data = store.getState();
  const music = {
    ...getMusicOptions(data),
    title,
    path: services.files.getPath('music', fileName),
    volume: data.settings.musicVolume,
  };
  playback.play({
    origin: 'music',
    source: { kind: 'music', music },
    timerMin: null,
  });
  playback.seekMusic(positionSec);
}

/** Applies each change of the pitch or of the music settings to the current music. */
export function startMusicSync({ store, playback }: Runtime): void {
  store.subscribe((data, previousData) => {
    const source = playback.stateStore.getState().request?.source;
    const options = getMusicOptions(data);
    if (
      source?.kind === 'music' &&
      !shallow(options, getMusicOptions(previousData))
    ) {
      playback.updateSource({
        ...source,
        music: { ...source.music, ...options },
      });
    }
  });
}
