import { startPlayback } from '../../../dev/audio/playbackFixtures';

jest.useFakeTimers();

describe('lastPlayingAt', () => {
  it('follows the sound to within a minute', async () => {
    const { audioOutput, store } = await startPlayback();
    await audioOutput.advanceTime(150);

    expect(store.getState().lastPlayingAt).toBe('2027-01-08T20:02:00.000Z');
  });

  it.each(['pause', 'stop'] as const)('is cleared by %s', async command => {
    const { playback, store } = await startPlayback();
    playback[command]();

    expect(store.getState().lastPlayingAt).toBeNull();
  });

  it('is not set by a test signal', async () => {
    const { audioOutput, store } = await startPlayback({ origin: 'tune' });
    await audioOutput.advanceTime(150);

    expect(store.getState().lastPlayingAt).toBeNull();
  });
});
