import type { AudioServices } from '../../src/services/Services';
import type { FakeClock } from '../fakes/FakeClock';
import { FakeAudioOutput } from './FakeAudioOutput';
import { FakeAudioRoute } from './FakeAudioRoute';
import { FakeAudioSession } from './FakeAudioSession';
import { FakeLockScreenControls } from './FakeLockScreenControls';

export function createFakeAudioServices(clock: FakeClock) {
  const audioSession = new FakeAudioSession();
  return {
    audioOutput: new FakeAudioOutput(clock),
    audioRoute: new FakeAudioRoute(audioSession),
    audioSession,
    lockScreenControls: new FakeLockScreenControls(),
  } satisfies AudioServices;
}
