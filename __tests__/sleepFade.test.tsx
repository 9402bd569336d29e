import { act } from '@testing-library/react-native';
import {
  RECORDING_SAMPLE_RATE,
  renderRecording,
} from '../dev/audio/renderRecording';
import { measureLevelDb, measurePeak } from '../dev/testing/audio/levels';
import { sliceSignal } from '../dev/testing/audio/Signal';
import { pressButton, selectRadio } from '../dev/testing/interactions';
import { renderApp } from '../dev/testing/renderApp';
import { convertDbToGain } from '../src/utils/math';

async function runSleepTimer() {
  const app = await renderApp({ data: { sessions: [] } });
  const { audioOutput } = app.services;
  audioOutput.sampleRate = RECORDING_SAMPLE_RATE;
  await pressButton(/^Sleep Mode/);
  await selectRadio(/^15 min/);
  await act(() => audioOutput.advanceTime(960));
  return app;
}

describe('acceptance check 4: sleep fade', () => {
  it('ramps the rendered sound down to silence over the last 60 s', async () => {
    const { services } = await runSleepTimer();
    const { left } = await renderRecording(services.audioOutput);
    const steadyLevelDb = measureLevelDb(sliceSignal(left, 10, 70));
    const gains = [835, 855, 870, 885, 897].map(timeSec => {
      const segment = sliceSignal(left, timeSec - 2, timeSec + 2);
      return convertDbToGain(measureLevelDb(segment) - steadyLevelDb);
    });

    expect(gains).toEqual(
      [1, 0.75, 0.5, 0.25, 0.05].map(gain => expect.closeTo(gain, 1)),
    );
    expect(measurePeak(sliceSignal(left, 900.01, 900.5))).toBe(0);
  });

  it('stops playback', async () => {
    const { playback, services } = await runSleepTimer();
    expect(playback.stateStore.getState().status).toBe('stopped');
    expect(services.audioOutput.isRunning()).toBe(false);
  });

  it('records one sleep session of 900 s', async () => {
    const { store } = await runSleepTimer();
    expect(store.getState().sessions).toMatchObject([
      { mode: 'sleep', noiseType: 'pink', durationSec: 900 },
    ]);
  });
});
