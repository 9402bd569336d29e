import type { FakeAudioOutput } from '../../../dev/audio/FakeAudioOutput';
import {
  createMusicSource,
  createNoiseSource,
  createToneSource,
  SETTLE_SEC,
  startPlayback,
  UNEVEN_CALIBRATIONS,
} from '../../../dev/audio/playbackFixtures';
import { renderRecording } from '../../../dev/audio/renderRecording';
import { measureLevelDb } from '../../../dev/testing/audio/levels';
import { sliceSignal } from '../../../dev/testing/audio/Signal';
import { updateSettings } from '../../state/settingsActions';

jest.useFakeTimers();

const WHITE_NOISE = createNoiseSource({ noiseType: 'white' });

async function measureLeftAttenuationDb(
  audioOutput: FakeAudioOutput,
  startSec: number,
) {
  const { left, right } = await renderRecording(audioOutput);
  return (
    measureLevelDb(sliceSignal(right, startSec)) -
    measureLevelDb(sliceSignal(left, startSec))
  );
}

describe('the volume cap', () => {
  it.each([
    [
      'every layer',
      createNoiseSource({
        volume: 1,
        ambience: 'rain',
        ambienceVolume: 0.9,
        binaural: 'relax',
        binauralVolume: 0.9,
      }),
      { sound: { volume: 0.8, ambienceVolume: 0.8, binauralVolume: 0.8 } },
    ],
    ['tones', createToneSource({ volume: 1 }), { tone: { volume: 0.8 } }],
    ['music', createMusicSource({ volume: 1 }), { music: { volume: 0.8 } }],
  ])('limits %s', async (_name, source, expectedSource) => {
    const { getState } = await startPlayback({ source });

    expect(getState().request?.source).toMatchObject(expectedSource);
  });

  it('limits the output of updateSource', async () => {
    const { playback, audioOutput, getRelativeGain } = await startPlayback({
      source: createNoiseSource({ volume: 0.8 }),
    });
    playback.updateSource(createNoiseSource({ volume: 1 }));
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(getRelativeGain()).toBeCloseTo(1);
  });

  it('does not raise a capped sound when it is disabled', async () => {
    const fixture = await startPlayback({
      source: createNoiseSource({ volume: 1 }),
    });
    updateSettings(fixture, { isVolumeCapEnabled: false });
    await fixture.audioOutput.advanceTime(SETTLE_SEC);

    expect(fixture.getRelativeGain()).toBeCloseTo(1);
  });

  it('allows full volume while it is disabled', async () => {
    const fixture = await startPlayback({
      source: createNoiseSource({ volume: 0.8 }),
    });
    updateSettings(fixture, { isVolumeCapEnabled: false });
    fixture.playback.updateSource(createNoiseSource({ volume: 1 }));
    await fixture.audioOutput.advanceTime(SETTLE_SEC);

    expect(fixture.getRelativeGain()).toBeCloseTo(1.5625);
  });

  it('lowers a playing sound when it is enabled again', async () => {
    const fixture = await startPlayback({
      source: createNoiseSource({ volume: 0.8 }),
    });
    updateSettings(fixture, { isVolumeCapEnabled: false });
    fixture.playback.updateSource(createNoiseSource({ volume: 1 }));
    await fixture.audioOutput.advanceTime(SETTLE_SEC);
    updateSettings(fixture, { isVolumeCapEnabled: true });
    await fixture.audioOutput.advanceTime(SETTLE_SEC);

    expect(fixture.getRelativeGain()).toBeCloseTo(1);
  });
});

describe('playing alongside other audio', () => {
  it('is off by default', async () => {
    const { audioSession } = await startPlayback();

    expect(audioSession.state).toBe('exclusive');
  });

  it('applies to a sound that is already playing', async () => {
    const fixture = await startPlayback();
    updateSettings(fixture, { shouldMixWithOtherAudio: true });
    await fixture.audioOutput.advanceTime(SETTLE_SEC);

    expect(fixture.audioSession.state).toBe('mixing');
    expect(fixture.getRelativeGain()).toBeCloseTo(1);
  });
});

describe('calibration', () => {
  it.each([
    ['noise', 6, 'sounds', WHITE_NOISE],
    ['a pitch-match tone', 6, 'tune', createToneSource()],
    ['music', 6, 'music', createMusicSource()],
    ['a calibration tone', 0, 'calibration', createToneSource()],
    [
      'noise with its own ear gains',
      0,
      'calibration',
      { ...WHITE_NOISE, earGains: { left: 1, right: 1 } },
    ],
  ] as const)(
    'attenuates the better ear of %s by %i dB',
    async (_name, attenuationDb, origin, source) => {
      const { audioOutput } = await startPlayback(
        { origin, source },
        { calibrations: UNEVEN_CALIBRATIONS },
      );

      expect(await measureLeftAttenuationDb(audioOutput, 1)).toBeCloseTo(
        attenuationDb,
        0,
      );
    },
  );

  it('applies to a sound that is already playing', async () => {
    const { audioOutput, store } = await startPlayback({ source: WHITE_NOISE });
    store.commitChanges({ calibrations: UNEVEN_CALIBRATIONS });
    await audioOutput.advanceTime(SETTLE_SEC);

    expect(await measureLeftAttenuationDb(audioOutput, 4)).toBeCloseTo(6, 0);
  });
});
