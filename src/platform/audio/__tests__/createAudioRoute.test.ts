import type { PlatformOSType } from 'react-native';
import { FakeLibraryEmitter } from '../../../../dev/audio/FakeLibraryEmitter';
import { fakeLogger } from '../../../../dev/fakes/fakeLogger';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { createAudioRoute } from '../createAudioRoute';

function createFixture(platformOs: PlatformOSType = 'ios') {
  const emitter = new FakeLibraryEmitter();
  const audioManager = {
    addSystemEventListener: emitter.addListener,
    getDevicesInfo: jest.fn(),
    observeVolumeChanges: jest.fn(),
  };
  return {
    emitter,
    audioManager,
    route: createAudioRoute(audioManager, platformOs, fakeLogger),
  };
}

describe('hasHeadphones', () => {
  it.each([
    ['ios', ['Speaker'], [], false],
    ['ios', ['AirPlay'], [], false],
    ['ios', ['BluetoothA2DPOutput'], [], true],
    ['android', [], ['Built-in Speaker', 'Other (18)'], false],
    ['android', [], ['Built-in Speaker', 'Wired Headset'], true],
    ['android', [], ['Built-in Speaker', 'Other (22)'], true],
    ['android', [], ['Built-in Speaker', 'Other (23)'], true],
  ] as const)(
    'on %s with current %j and available %j is %s',
    async (platformOs, current, available, expected) => {
      const { audioManager, route } = createFixture(platformOs);
      audioManager.getDevicesInfo.mockResolvedValue({
        currentOutputs: current.map(category => ({ category })),
        availableOutputs: available.map(category => ({ category })),
      });

      expect(await route.hasHeadphones()).toBe(expected);
    },
  );

  it('is false when the devices cannot be listed', async () => {
    expectLoggedErrors('audioRoute.read');
    const { audioManager, route } = createFixture();
    audioManager.getDevicesInfo.mockRejectedValue(
      new Error('Audio server unavailable'),
    );

    expect(await route.hasHeadphones()).toBe(false);
  });
});

describe('listeners', () => {
  it.each([
    ['NewDeviceAvailable', 1],
    ['OldDeviceUnavailable', 1],
    ['Unknown', 1],
    ['CategoryChange', 0],
  ])(
    'a route change for %s counts as %i device changes',
    (reason, callCount) => {
      const { emitter, route } = createFixture();
      const listener = jest.fn();
      route.addDeviceChangeListener(listener);
      emitter.emit('routeChange', { reason });

      expect(listener).toHaveBeenCalledTimes(callCount);
    },
  );

  it('a system volume change is reported', () => {
    const { emitter, route } = createFixture();
    const listener = jest.fn();
    route.addSystemVolumeListener(listener);
    emitter.emit('volumeChange', { value: 0.5 });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
