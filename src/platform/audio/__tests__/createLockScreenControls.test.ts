import { FakeLibraryEmitter } from '../../../../dev/audio/FakeLibraryEmitter';
import { flushMicrotasks } from '../../../../dev/audio/flushMicrotasks';
import { createLockScreenControls } from '../createLockScreenControls';

const CONTENT = {
  title: 'Pink noise',
  subtitle: 'Sleep Mode',
  isPlaying: true,
};

/** Models Android, where `enableControl` shows the notification and `hide` resets the controls. */
function createFixture(artworkUri = 'artwork') {
  const emitter = new FakeLibraryEmitter();
  const notification = { isShown: false, controls: new Map<string, boolean>() };
  const manager = {
    addEventListener: emitter.addListener,
    show: jest.fn(async (_info: object) => {
      notification.isShown = true;
    }),
    async enableControl(name: string, isEnabled: boolean) {
      notification.isShown = true;
      notification.controls.set(name, isEnabled);
    },
    async hide() {
      notification.isShown = false;
      notification.controls.clear();
    },
  };
  return {
    emitter,
    manager,
    notification,
    controls: createLockScreenControls(manager, artworkUri),
  };
}

describe('show', () => {
  it.each([
    [true, { state: 'playing', speed: 1 }],
    [false, { state: 'paused', speed: 0 }],
  ])('gives both systems isPlaying %s', async (isPlaying, expectedInfo) => {
    const { manager, controls } = createFixture();
    controls.show({ ...CONTENT, isPlaying });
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
    const { manager, controls } = createFixture(artworkUri);
    controls.show(CONTENT);
    await flushMicrotasks();
    expect(manager.show).toHaveBeenCalledWith(
      expect.objectContaining({ artwork: { uri } }),
    );
  });

  it('configures the controls again after hide', async () => {
    const { notification, controls } = createFixture();
    controls.show(CONTENT);
    controls.hide();
    controls.show(CONTENT);
    await flushMicrotasks();
    expect(Object.fromEntries(notification.controls)).toMatchObject({
      play: true,
      pause: true,
      stop: true,
    });
  });

  it('works again after a native error', async () => {
    const { manager, notification, controls } = createFixture();
    manager.show.mockRejectedValueOnce(
      new Error('Notification not initialized'),
    );
    controls.show(CONTENT);
    controls.show(CONTENT);
    await flushMicrotasks();
    expect(notification.controls.get('pause')).toBe(true);
  });
});

describe('hide', () => {
  it('leaves no notification when it directly follows show', async () => {
    const { notification, controls } = createFixture();
    controls.show(CONTENT);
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
  ])('maps %s to %s', (eventName, command) => {
    const { emitter, controls } = createFixture();
    const listener = jest.fn();
    controls.addCommandListener(listener);
    emitter.emit(eventName);
    expect(listener.mock.calls).toEqual([[command]]);
  });
});
