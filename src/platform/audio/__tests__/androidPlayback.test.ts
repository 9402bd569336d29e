import { FakeAndroidAudioLibrary } from '../../../../dev/audio/FakeAndroidAudioLibrary';
import {
  createMusicSource,
  createRequest,
  SETTLE_SEC,
} from '../../../../dev/audio/playbackFixtures';
import { fakeLogger } from '../../../../dev/fakes/fakeLogger';
import { createTestContext } from '../../../../dev/testing/createTestContext';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { activateLanguage } from '../../../i18n/createI18n';
import { createPlayback } from '../../../playback/createPlayback';
import type { PlaybackRequest } from '../../../playback/PlaybackState';
import { createAudioSession } from '../createAudioSession';
import { createLockScreenControls } from '../createLockScreenControls';

jest.useFakeTimers();

/** Playback through the real adapters, on a locked phone whose clock never ticks. */
function createFixture() {
  const android = new FakeAndroidAudioLibrary();
  const context = createTestContext();
  const { audioOutput, clock } = context.services;
  const playback = createPlayback({
    ...context,
    services: {
      ...context.services,
      clock: { getNow: () => clock.getNow(), addTickListener: () => () => {} },
      audioSession: createAudioSession(android.audioManager, 'android'),
      lockScreenControls: createLockScreenControls(
        android.notificationManager,
        'artwork',
        'android',
        fakeLogger,
      ),
    },
  });
  return {
    ...context,
    android,
    audioOutput,
    listLabels: () => android.listButtons().map(({ label }) => label),
    async playRequest(changes?: Partial<PlaybackRequest>) {
      playback.play(createRequest(changes));
      await audioOutput.advanceTime(SETTLE_SEC);
    },
  };
}

describe('the notification', () => {
  it('offers Pause and Stop for noise', async () => {
    const { playRequest, listLabels } = createFixture();
    await playRequest();

    expect(listLabels()).toEqual(['Pause', 'Stop']);
  });

  it('adds previous and next for music', async () => {
    const { playRequest, listLabels } = createFixture();
    await playRequest({ origin: 'music', source: createMusicSource() });

    expect(listLabels()).toEqual([
      'Previous song',
      'Pause',
      'Next song',
      'Stop',
    ]);
  });

  it('stops the sound with Stop', async () => {
    const { android, audioOutput, playRequest } = createFixture();
    await playRequest();
    android.listButtons().at(-1)?.press();
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(audioOutput.isRunning()).toBe(false);
  });

  it('names its buttons and its channel in the language of the app', async () => {
    const { android, audioOutput, i18n, playRequest, listLabels } =
      createFixture();
    await playRequest();
    activateLanguage(i18n, 'es', 'ES');
    await audioOutput.advanceTime(0);

    expect([...listLabels(), android.getChannelName()]).toEqual([
      'Pausar',
      'Detener',
      'Controles de sonido',
    ]);
  });
});

it('stays silent when a call refuses the audio focus', async () => {
  expectLoggedErrors('playback.start');
  const { android, audioOutput, playRequest } = createFixture();
  android.isInCall = true;
  await playRequest();

  expect(audioOutput.isRunning()).toBe(false);
});

it('recovers when the stream reports that it could not reopen', async () => {
  const { android, audioOutput, playRequest } = createFixture();
  await playRequest();
  audioOutput.failStream();
  android.emitter.emit('routeChange', { reason: 'NoSuitableRouteForCategory' });
  await audioOutput.advanceTime(SETTLE_SEC);

  expect(audioOutput.getOutputGain()).toBeGreaterThan(0);
});
