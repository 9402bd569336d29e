import { getProfileTuning } from '../domain/sound/tuning';
import type { AppStore } from '../state/AppStore';
import type { Playback } from './Playback';

/** Moves the notch of the current music whenever the matched pitch changes. */
export function startMusicPitchSync({
  store,
  playback,
}: {
  store: AppStore;
  playback: Playback;
}): void {
  store.subscribe(({ profile }) => {
    const source = playback.stateStore.getState().request?.source;
    const { centerHz } = getProfileTuning(profile);
    if (source?.kind === 'music' && source.music.centerHz !== centerHz) {
      playback.updateSource({
        ...source,
        music: { ...source.music, centerHz },
      });
    }
  });
}
