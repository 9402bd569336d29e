import { SETTLE_SEC } from '../../../dev/audio/playbackFixtures';
import {
  createTestRuntime,
  type TestRuntime,
} from '../../../dev/testing/createTestRuntime';
import {
  getHighestVolume,
  type SelectionOrigin,
} from '../../domain/sound/origins';
import { updateSelectedSound } from '../../state/selectionActions';
import { setVolumeCapEnabled } from '../../state/settingsActions';
import { startQuickRelief } from '../quickReliefPlayback';
import { playSelection } from '../selectionPlayback';
import { changeTimer, commitVolume, stepVolume } from '../soundActions';

jest.useFakeTimers();

function playAtVolume(origin: SelectionOrigin, volume: number): TestRuntime {
  const runtime = createTestRuntime({ scenario: 'newSubscriber' });
  setVolumeCapEnabled(runtime, false);
  commitVolume(runtime, origin, 'noise', volume);
  playSelection(runtime, origin);
  return runtime;
}

async function measureOutputDb({ services }: TestRuntime): Promise<number> {
  await services.audioOutput.advanceTime(SETTLE_SEC);
  return 20 * Math.log10(services.audioOutput.getOutputGain());
}

describe.each(['sounds', 'sleep'] as const)('the volume of %s', origin => {
  function getShownVolume({ store }: TestRuntime): number {
    return getHighestVolume(store.getState().settings, origin);
  }

  function toggleCapOnAndOff(runtime: TestRuntime) {
    setVolumeCapEnabled(runtime, true);
    setVolumeCapEnabled(runtime, false);
  }

  it('shows 80% after the cap was on', () => {
    const runtime = playAtVolume(origin, 1);

    toggleCapOnAndOff(runtime);

    expect(getShownVolume(runtime)).toBe(0.8);
  });

  it('stays at the cap when a timer is chosen after the cap was on', async () => {
    const runtime = playAtVolume(origin, 1);
    toggleCapOnAndOff(runtime);
    const cappedDb = await measureOutputDb(runtime);

    changeTimer(runtime, origin, 60);

    expect(await measureOutputDb(runtime)).toBeCloseTo(cappedDb);
  });

  it('resumes at the cap when the cap was on during a pause', async () => {
    const runtime = playAtVolume(origin, 1);
    const fullDb = await measureOutputDb(runtime);
    runtime.playback.pause();
    toggleCapOnAndOff(runtime);

    runtime.playback.resume();

    expect((await measureOutputDb(runtime)) - fullDb).toBeCloseTo(-3.9, 1);
  });

  it('falls to −60 dB in 60 steps', async () => {
    const runtime = playAtVolume(origin, 1);
    const fullDb = await measureOutputDb(runtime);

    for (let stepCount = 0; stepCount < 60; stepCount++) {
      stepVolume(runtime, origin, 'quieter');
    }

    expect((await measureOutputDb(runtime)) - fullDb).toBeCloseTo(-60);
  });

  it('rises by 1 dB in one step from 1%', async () => {
    const runtime = playAtVolume(origin, 0.01);
    const initialDb = await measureOutputDb(runtime);

    stepVolume(runtime, origin, 'louder');

    expect((await measureOutputDb(runtime)) - initialDb).toBeCloseTo(1);
  });

  it('returns to the same value after opposite steps', () => {
    const runtime = playAtVolume(origin, 0.3);

    stepVolume(runtime, origin, 'quieter');
    stepVolume(runtime, origin, 'louder');

    expect(getShownVolume(runtime)).toBe(0.3);
  });

  it('never steps down to silence', () => {
    expect(stepVolume(playAtVolume(origin, 0.01), origin, 'quieter')).toBe(
      0.01,
    );
  });

  it('steps up from silence', () => {
    expect(stepVolume(playAtVolume(origin, 0), origin, 'louder')).toBe(0.01);
  });
});

it('steps every layer of a mix by the same 1 dB', () => {
  const runtime = playAtVolume('sounds', 0.3);
  updateSelectedSound(runtime, 'sounds', {
    ambience: 'rain',
    ambienceVolume: 0.6,
  });

  stepVolume(runtime, 'sounds', 'quieter');

  expect(runtime.playback.stateStore.getState().request?.source).toMatchObject({
    sound: {
      volume: expect.closeTo(0.2832, 4),
      ambienceVolume: expect.closeTo(0.5664, 4),
    },
  });
});

it('applies the Relief Engine’s slider to Quick Relief, which shows the same volume', () => {
  const runtime = createTestRuntime({ scenario: 'newSubscriber' });
  startQuickRelief(runtime);

  commitVolume(runtime, 'reliefEngine', 'noise', 0.1);

  expect(runtime.playback.stateStore.getState().request?.source).toMatchObject({
    masterVolume: 0.1,
  });
});
