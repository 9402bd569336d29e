import { screen } from '@testing-library/react-native';
import { createProgramProgress } from '../../../../dev/testing/createProgramProgress';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import {
  advancePlayback,
  dragSlider,
  openTab,
  pressButton,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { renderApp } from '../../../../dev/testing/renderApp';
import { renderRoutes } from '../../../../dev/testing/renderRoutes';
import { setDiskFull } from '../../../../dev/testing/storageServices';
import type { ProgramDay } from '../../../domain/programs/program';
import type { ProgramId } from '../../../domain/schemas/program';

/** In the default scenario, Focus is on day 4 and Sleep reset is complete. */
function openProgram(programId: ProgramId, data?: TestOptions['data']) {
  return renderRoutes([{ name: 'Program', params: { programId } }], {
    scenario: 'premium',
    data,
  });
}

describe('program progress', () => {
  it('names tomorrow’s lesson after a day is marked done', async () => {
    await renderApp({ scenario: 'premium' });
    await openTab('Programs');
    await pressButton(/Focus/);
    await pressButton('Open day 4');
    await pressButton('Mark done');

    expect(screen.getByText('Tomorrow: A little longer')).toBeOnTheScreen();
  });

  it('offers the next day at midnight', async () => {
    const { services } = await openProgram('focus', {
      programs: [createProgramProgress('focus', ['2027-01-08'])],
    });
    expect(screen.queryByText('Open day 2')).toBeNull();

    await runAndRender(() => services.clock.setNow('2027-01-09T00:00Z'));

    expect(screen.getByText('Open day 2')).toBeOnTheScreen();
  });

  it('still offers Mark done after a failed write', async () => {
    const { services } = await openProgram('focus');
    await pressButton('Open day 4');
    setDiskFull(services, true);
    await pressButton('Mark done');

    expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
  });

  it.each([
    ['a finished day', /Why focus feels harder/, /^Attention is limited/],
    ['a later day', /Your own routine/, /^A routine saves you/],
  ])('shows %s without Mark done', async (_description, title, lessonText) => {
    await openProgram('focus');
    await pressButton(title);

    expect(screen.getByText(lessonText)).toBeOnTheScreen();
    expect(screen.queryByText('Mark done')).toBeNull();
  });

  it('reports completion after the last day', async () => {
    const progress = {
      ...createProgramProgress('sleepReset', ['2027-01-07']),
      completedDays: [1, 2, 3, 4, 5, 6],
    };
    await openProgram('sleepReset', { programs: [progress] });
    await pressButton('Open day 7');
    await pressButton('Mark done');

    expect(
      screen.getByRole('heading', { name: 'Program complete' }),
    ).toBeOnTheScreen();
  });

  it('returns to day 1 after a confirmed restart', async () => {
    await openProgram('sleepReset');
    await pressButton('Start again');
    await pressButton('Start again');

    expect(await screen.findByText('Open day 1')).toBeOnTheScreen();
  });
});

describe('listen task', () => {
  const LISTEN_DAY_ROUTE = {
    name: 'ProgramDay',
    params: { programId: 'focus', dayNumber: 3 },
  } as const;

  /** Back leads to `previousDay`. */
  function openListenDay(previousDay?: ProgramDay) {
    return renderRoutes(
      previousDay
        ? [{ name: 'ProgramDay', params: previousDay }, LISTEN_DAY_ROUTE]
        : [LISTEN_DAY_ROUTE],
      { scenario: 'newSubscriber' },
    );
  }

  it('plays its sound for the task’s duration', async () => {
    const { playback } = await openListenDay();
    await pressButton('Play Pink noise');

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: {
        origin: 'program',
        timerMin: 10,
        source: { sound: { noiseType: 'pink', volume: 0.3 } },
      },
    });
  });

  it('pauses its sound', async () => {
    const { playback } = await openListenDay();
    await pressButton('Play Pink noise');
    await pressButton('Pause Pink noise');

    expect(playback.stateStore.getState().status).toBe('paused');
  });

  it('gets its own duration after another day was paused', async () => {
    const { playback } = await openProgram('focus');
    await pressButton(/A background for work/);
    await pressButton('Play Pink noise');
    await pressButton('Pause Pink noise');
    await pressButton('Back');
    await pressButton(/Ten minutes, one task/);
    await pressButton('Play Pink noise');

    expect(playback.getRemainingSec()).toBeCloseTo(600, 0);
  });

  it('does not continue the timer of an identical task in another program', async () => {
    const { playback, services } = await openListenDay({
      programId: 'habituation',
      dayNumber: 3,
    });
    await pressButton('Play Pink noise');
    await advancePlayback(services, 240);
    await pressButton('Pause Pink noise');
    await pressButton('Back');
    await pressButton('Play Pink noise');

    expect(playback.getRemainingSec()).toBeCloseTo(600, 0);
  });

  it('continues its own timer when the lesson is reopened', async () => {
    const { playback, services } = await openProgram('focus');
    await pressButton(/Ten minutes, one task/);
    await pressButton('Play Pink noise');
    await advancePlayback(services, 240);
    await pressButton('Pause Pink noise');
    await pressButton('Back');
    await pressButton(/Ten minutes, one task/);
    await pressButton('Play Pink noise');

    expect(playback.getRemainingSec()).toBeCloseTo(360, 0);
  });

  it('changes the volume of its sound', async () => {
    const { playback } = await openListenDay();
    await pressButton('Play Pink noise');
    await dragSlider('Volume', 0.15);

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      masterVolume: 0.15,
    });
  });

  it('keeps control of its sound after the timer changes', async () => {
    const { playback } = await openListenDay();
    await pressButton('Play Pink noise');
    await runAndRender(() => playback.setTimer(30));

    expect(
      screen.getByRole('button', { name: 'Pause Pink noise' }),
    ).toBeOnTheScreen();
  });

  it('starts at the volume chosen on another day', async () => {
    const { playback } = await openListenDay({
      programId: 'focus',
      dayNumber: 5,
    });
    await dragSlider('Volume', 0.15);
    await pressButton('Back');
    await pressButton('Play Pink noise');

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      masterVolume: 0.15,
    });
  });

  it('reports a sound that cannot start', async () => {
    expectLoggedErrors('playback.start');
    const { services } = await openListenDay();
    services.audioOutput.isAvailable = false;
    await pressButton('Play Pink noise');

    expect(screen.getByText(/couldn’t start/)).toBeOnTheScreen();
  });
});

describe('tasks on other screens', () => {
  it('returns to the day after its exercise is saved', async () => {
    await openProgram('focus');
    await pressButton(/Breaks that give rest/);
    await pressButton(/Relaxed breathing/);
    await pressButton('Pause');
    await pressButton('Finish');
    await pressButton('Save');
    await pressButton('Close');

    expect(screen.getByText('Focus · Day 6 of 10')).toBeOnTheScreen();
    expect(screen.getByText('3 min · Saved today')).toBeOnTheScreen();
  });

  it('returns to the day after its journal entry is saved', async () => {
    await openProgram('habituation', { journal: [] });
    await pressButton('Open day 1');
    await pressButton(/Today’s journal/);
    await dragSlider('Loudness', 4);
    await pressButton(/^Save/);

    expect(screen.getByText('Habituation · Day 1 of 21')).toBeOnTheScreen();
    expect(screen.getByText('Saved today')).toBeOnTheScreen();
  });
});
