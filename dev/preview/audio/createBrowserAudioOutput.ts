import type { AudioOutput } from '../../../src/services/AudioOutput';
import { createWebAudioNodeFactory } from '../../audio/createWebAudioNodeFactory';
import { createBrowserMusicStream, loadAudioElement } from './browserMusic';

export function createBrowserAudioOutput(
  getFileUrl: (path: string) => Promise<string>,
): AudioOutput {
  const loadMusic = (path: string) =>
    getFileUrl(path).then(loadAudioElement, () => null);

  return {
    createContext() {
      const context = new AudioContext({ latencyHint: 'playback' });
      // Spreading the factory would freeze its `currentTime` getter.
      return Object.assign(createWebAudioNodeFactory(context), {
        isRunning: () => context.state === 'running',
        resume: () => context.resume(),
        suspend: () => context.suspend(),
        close: () => context.close(),
        async openMusicStream(path: string) {
          const element = await loadMusic(path);
          return element && createBrowserMusicStream(context, element);
        },
      });
    },
    waitForDelay: delaySec =>
      new Promise(resolve => setTimeout(resolve, delaySec * 1000)),
    async readMusicDurationSec(path) {
      const element = await loadMusic(path);
      return element?.duration ?? null;
    },
  };
}
