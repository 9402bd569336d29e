import type { PlatformOSType } from 'react-native';
import { FakeLibraryEmitter } from '../../../../dev/audio/FakeLibraryEmitter';
import { fakeLogger } from '../../../../dev/fakes/fakeLogger';
import { flushMicrotasks } from '../../../../dev/fakes/flushMicrotasks';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { createLockScreenControls } from '../createLockScreenControls';

const CONTENT = {
  title: 'Pink noise',
  subtitle: 'Sleep Mode',
  isPlaying: true,
  canSkip: false,
};
const LABELS = {
  play: 'Play',
  pause: 'Pause',
  stop: 'Stop',
  previousTrack: 'Previous song',
  nextTrack: 'Next song',
  channel: 'Sound controls',
};

/** As in the library, `enableControl` also shows the notification. */
function createFixture(
  platformOs: PlatformOSType = 'ios',
  artworkUri = 'artwork',
) {
  const emitter = new FakeLibraryEmitter();
  const notification = { isShown: false, controls: new Map<string, boolean>() };
  const manager = {
    addEventListener: emitter.addListener,
    show: jest.fn(async (_info: object) => {
      notification.isShown = true;
    }),
    enableControl: jest.fn(async (name: string, isEnabled: boolean) => {
      notification.isShown = true;
      notification.controls.set(name, isEnabled);
    }),
    async hide() {
      notification.isShown = false;
    },
  };
  return {
    emitter,
    manager,
    notification,
    controls: createLockScreenControls(
      manager,
      artworkUri,
      platformOs,
      fakeLogger,
    ),
  };
}

describe('show', () => {
  it.each([
    [true, { state: 'playing', speed: 1 }],
    [false, { state: 'paused', speed: 0 }],
  ])('gives both systems isPlaying %s', async (isPlaying, expectedInfo) => {
    const { manager, controls } = createFixture();
    controls.show({ ...CONTENT, isPlaying }, LABELS);
    await flushMicrotasks();

    expect(manager.show).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Pink noise',
        artist: 'Sleep Mode',
        ...expectedInfo,
      }),
    );
  });

  it.each([
    [
      'src_assets_images_lockscreenartwork',
      'src_assets_images_lockscreenartwork',
    ],
    [
      'file:///var/My%20Apps/Sotto.app/artwork.png',
      '/var/My Apps/Sotto.app/artwork.png',
    ],
  ])('passes the artwork %s as %s', async (artworkUri, uri) => {
    const { manager, controls } = createFixture('ios', artworkUri);
    controls.show(CONTENT, LABELS);
    await flushMicrotasks();

    expect(manager.show).toHaveBeenCalledWith(
      expect.objectContaining({ artwork: { uri } }),
    );
  });

  it('replaces the skip and seek controls with stop on iOS', async () => {
    const { notification, controls } = createFixture('ios');
    controls.show(CONTENT, LABELS);
    await flushMicrotasks();

    expect(Object.fromEntries(notification.controls)).toEqual({
      stop: true,
      nextTrack: false,
      previousTrack: false,
      skipForward: false,
      skipBackward: false,
      seekTo: false,
    });
  });

  it('enables previous and next on iOS when music follows noise', async () => {
    const { notification, controls } = createFixture('ios');
    controls.show(CONTENT, LABELS);
    controls.show({ ...CONTENT, canSkip: true }, LABELS);
    await flushMicrotasks();

    expect(Object.fromEntries(notification.controls)).toMatchObject({
      nextTrack: true,
      previousTrack: true,
    });
  });

  it('configures one control at a time on iOS', async () => {
    const { manager, controls } = createFixture('ios');
    manager.enableControl.mockReturnValue(new Promise(() => {}));
    controls.show(CONTENT, LABELS);
    await flushMicrotasks();

    expect(manager.enableControl).toHaveBeenCalledTimes(1);
  });

  it('configures no control on Android, which drops rapid updates', async () => {
    const { manager, controls } = createFixture('android');
    controls.show(CONTENT, LABELS);
    await flushMicrotasks();

    expect(manager.enableControl).not.toHaveBeenCalled();
  });

  it('works again after a native error', async () => {
    expectLoggedErrors('lockScreen.update');
    const { manager, notification, controls } = createFixture();
    manager.show.mockRejectedValueOnce(
      new Error('Notification not initialized'),
    );
    controls.show(CONTENT, LABELS);
    controls.show(CONTENT, LABELS);
    await flushMicrotasks();

    expect(notification.controls.get('stop')).toBe(true);
  });
});

describe('hide', () => {
  it('leaves no notification when it directly follows show', async () => {
    const { notification, controls } = createFixture();
    controls.show(CONTENT, LABELS);
    controls.hide();
    await flushMicrotasks();

    expect(notification.isShown).toBe(false);
  });
});

describe('commands', () => {
  it.each([
    ['playbackNotificationPlay', 'play'],
    ['playbackNotificationPause', 'pause'],
    ['playbackNotificationStop', 'stop'],
    ['playbackNotificationDismissed', 'stop'],
    ['playbackNotificationPreviousTrack', 'previousTrack'],
    ['playbackNotificationNextTrack', 'nextTrack'],
  ])('maps %s to %s', (eventName, command) => {
    const { emitter, controls } = createFixture();
    const listener = jest.fn();
    controls.addCommandListener(listener);
    emitter.emit(eventName);

    expect(listener.mock.calls).toEqual([[command]]);
  });
});
