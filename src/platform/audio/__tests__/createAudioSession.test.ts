import type { PlatformOSType } from 'react-native';
import { FakeLibraryEmitter } from '../../../../dev/audio/FakeLibraryEmitter';
import { createAudioSession } from '../createAudioSession';

function createFixture(platformOs: PlatformOSType = 'ios') {
  const emitter = new FakeLibraryEmitter();
  const audioManager = {
    addSystemEventListener: emitter.addListener,
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn().mockResolvedValue(undefined),
    setAudioSessionOptions: jest.fn(),
  };
  const session = createAudioSession(audioManager, platformOs);
  const listener = jest.fn();
  const unsubscribe = session.addEventListener(listener);
  return { emitter, audioManager, session, listener, unsubscribe };
}

describe('activate', () => {
  it.each([
    [false, []],
    [true, ['mixWithOthers']],
  ])(
    'uses the category that ignores the silent switch, with mixing %s',
    async (shouldMix, iosOptions) => {
      const { audioManager, session } = createFixture();
      await session.activate(shouldMix);

      expect(audioManager.setAudioSessionOptions).toHaveBeenCalledWith({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions,
      });
    },
  );

  it.each([
    ['ios', false, true],
    ['ios', true, true],
    ['android', false, true],
    ['android', true, false],
  ] as const)(
    'on %s with mixing %s, observes interruptions: %s',
    async (platformOs, shouldMix, isObserving) => {
      const { audioManager, session } = createFixture(platformOs);
      await session.activate(shouldMix);

      expect(audioManager.observeAudioInterruptions).toHaveBeenCalledWith(
        isObserving,
      );
    },
  );

  it('rejects when the system refuses', async () => {
    const { audioManager, session } = createFixture();
    audioManager.setAudioSessionActivity.mockRejectedValue(
      new Error('InsufficientPriority'),
    );

    await expect(session.activate(false)).rejects.toThrow(
      'InsufficientPriority',
    );
  });
});

describe('deactivate', () => {
  it('releases the audio focus and the session', async () => {
    const { audioManager, session } = createFixture();
    await session.deactivate();

    expect(audioManager.observeAudioInterruptions).toHaveBeenCalledWith(false);
    expect(audioManager.setAudioSessionActivity).toHaveBeenCalledWith(false);
  });
});

describe('events', () => {
  it.each([
    [
      'interruption',
      { type: 'began', shouldResume: false },
      [{ type: 'interruptionBegan' }],
    ],
    [
      'interruption',
      { type: 'ended', shouldResume: true },
      [{ type: 'interruptionEnded', shouldResume: true }],
    ],
    [
      'interruption',
      { type: 'ended', shouldResume: false },
      [{ type: 'interruptionEnded', shouldResume: false }],
    ],
    ['duck', {}, [{ type: 'duckingBegan' }]],
    [
      'routeChange',
      { reason: 'OldDeviceUnavailable' },
      [{ type: 'headphonesDisconnected' }],
    ],
    ['routeChange', { reason: 'NewDeviceAvailable' }, []],
  ])('maps %s %j', (eventName, event, expectedEvents) => {
    const { emitter, listener } = createFixture();
    emitter.emit(eventName, event);

    expect(listener.mock.calls.flat()).toEqual(expectedEvents);
  });

  it('stop after unsubscribing', () => {
    const { emitter, listener, unsubscribe } = createFixture();
    unsubscribe();
    emitter.emit('duck');

    expect(listener).not.toHaveBeenCalled();
  });
});
