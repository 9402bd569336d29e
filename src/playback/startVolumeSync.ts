import { getMasterVolume } from '../domain/sound/origins';
import type { Runtime } from './Runtime';
import { previewVolume } from './soundActions';

/** Keeps the current sound at its stored master volume, which the cap or another origin's slider can change. */
export function startVolumeSync(runtime: Runtime): void {
  runtime.store.subscribe((data, previousData) => {
    const origin = runtime.playback.stateStore.getState().request?.origin;
    if (!origin) {
      return;
    }
    const volume = getMasterVolume(data.settings, origin);
    if (
      volume !== null &&
      volume !== getMasterVolume(previousData.settings, origin)
    ) {
      previewVolume(runtime, origin, 'noise', volume);
    }
  });
}
