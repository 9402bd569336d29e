import {
  createMusicSource,
  createNoiseSource,
  createToneSource,
  SETTLE_SEC,
  startPlayback,
} from '../../../dev/audio/playbackFixtures';
import { activateLanguage } from '../../i18n/createI18n';

jest.useFakeTimers();

describe('lock-screen content', () => {
  it.each([
    [
      'sleep',
      createNoiseSource(),
      {
        title: 'Pink noise',
        subtitle: 'Sleep Mode',
        isPlaying: true,
        canSkip: false,
      },
    ],
    [
      'music',
      createMusicSource(),
      {
        title: 'Canción 1',
        subtitle: 'Notched music',
        isPlaying: true,
        canSkip: true,
      },
    ],
    ['tune', createToneSource(), null],
  ] as const)('follows a request from %s', async (origin, source, content) => {
    const { lockScreenControls } = await startPlayback({ origin, source });

    expect(lockScreenControls.content).toEqual(content);
  });

  it('shows the pause reason during an interruption', async () => {
    const { audioSession, lockScreenControls } = await startPlayback();
    audioSession.beginInterruption();

    expect(lockScreenControls.content).toEqual({
      title: 'Pink noise',
      subtitle: 'Paused for a call or other audio',
      isPlaying: false,
      canSkip: false,
    });
  });

  it('follows a change of language', async () => {
    const { i18n, lockScreenControls } = await startPlayback();
    activateLanguage(i18n, 'es', 'ES');

    expect(lockScreenControls.content?.title).toBe('Ruido rosa');
  });

  it('is not sent again for a volume change', async () => {
    const { playback, lockScreenControls } = await startPlayback();
    const { content } = lockScreenControls;
    playback.updateSource(createNoiseSource({ volume: 0.5 }));

    expect(lockScreenControls.content).toBe(content);
  });
});

describe('lock-screen commands', () => {
  it('pause the sound', async () => {
    const { audioOutput, lockScreenControls, getRelativeGain } =
      await startPlayback();
    lockScreenControls.emitCommand('pause');
    await audioOutput.advanceTime(600);

    expect(getRelativeGain()).toBe(0);
  });

  it('resume the sound after a pause', async () => {
    const { audioOutput, lockScreenControls, getRelativeGain } =
      await startPlayback();
    lockScreenControls.emitCommand('pause');
    await audioOutput.advanceTime(600);
    lockScreenControls.emitCommand('play');
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBeCloseTo(1);
  });

  it('leave paused time out of the listening session', async () => {
    const { audioOutput, lockScreenControls, store } = await startPlayback();
    lockScreenControls.emitCommand('pause');
    await audioOutput.advanceTime(600);
    lockScreenControls.emitCommand('play');
    await audioOutput.advanceTime(17);
    lockScreenControls.emitCommand('stop');

    expect(store.getState().sessions).toMatchObject([{ durationSec: 20 }]);
  });

  it('start nothing after a stop', async () => {
    const { playback, lockScreenControls, getState } = await startPlayback();
    playback.stop();
    lockScreenControls.emitCommand('play');

    expect(getState().status).toBe('stopped');
  });
});
