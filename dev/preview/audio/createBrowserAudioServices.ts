import type { AudioServices } from '../../../src/services/Services';
import { FakeAudioRoute } from '../../audio/FakeAudioRoute';
import { FakeAudioSession } from '../../audio/FakeAudioSession';
import { createBrowserAudioOutput } from './createBrowserAudioOutput';
import { createBrowserLockScreenControls } from './createBrowserLockScreenControls';

/** Real Web Audio. A browser reveals neither calls nor the output device, so those are fakes. */
export function createBrowserAudioServices(
  getFileUrl: (path: string) => Promise<string>,
  outputDevice: FakeAudioRoute['outputDevice'],
): AudioServices {
  const audioSession = new FakeAudioSession();
  const audioRoute = new FakeAudioRoute(audioSession);
  audioRoute.outputDevice = outputDevice;
  navigator.mediaDevices.addEventListener('devicechange', () =>
    audioRoute.connectHeadphones(),
  );
  return {
    audioOutput: createBrowserAudioOutput(getFileUrl),
    audioRoute,
    audioSession,
    lockScreenControls: createBrowserLockScreenControls(),
  };
}
