import { screen } from '@testing-library/react-native';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import {
  advancePlayback,
  pressButton,
  runAndRender,
  selectRadio,
  typeText,
} from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { renderRoutes } from '../../../../dev/testing/renderRoutes';
import { setDiskFull } from '../../../../dev/testing/storageServices';
import { setExclusion } from '../../../domain/relief/relief';
import type { FlareUpPlan } from '../../../domain/schemas/program';

const PLAN: FlareUpPlan = {
  soundKey: 'white',
  sentence: 'It has settled before',
  activity: 'Make tea',
  person: 'Sam',
  updatedAt: '2027-01-05T10:00:00.000Z',
};

function openHelp({ scenario = 'newSubscriber', data }: TestOptions = {}) {
  return renderRoutes([{ name: 'Help' }], {
    scenario,
    data: { flareUpPlan: PLAN, ...data },
  });
}

describe('the card', () => {
  it('shows the whole plan after a lapse', async () => {
    await openHelp({ scenario: 'lapsed' });

    expect(
      screen.getAllByText(/settled before”|^Make tea$|^Sam$|^White noise/),
    ).toHaveLength(4);
  });

  it('is absent for a free user without a plan', async () => {
    await openHelp({ scenario: 'free', data: { flareUpPlan: null } });

    expect(screen.queryByText('Your flare-up plan')).toBeNull();
  });

  it('plays its sound', async () => {
    const { playback } = await openHelp();
    await pressButton('Play White noise');

    expect(playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: { origin: 'help', source: { sound: { noiseType: 'white' } } },
    });
  });

  it('pauses its sound', async () => {
    const { playback } = await openHelp();
    await pressButton('Play White noise');
    await pressButton('Pause White noise');

    expect(playback.stateStore.getState().status).toBe('paused');
  });

  it('plays its sound within Sleep Mode when Help was opened from there', async () => {
    const { playback, services } = await renderApp({
      scenario: 'newSubscriber',
      data: { flareUpPlan: PLAN },
    });
    await pressButton(/Sleep Mode/);
    await advancePlayback(services, 300);
    await pressButton('Help');
    await pressButton('Play White noise');

    expect(playback.stateStore.getState().request).toMatchObject({
      origin: 'sleep',
      source: { sound: { noiseType: 'white' } },
    });
    expect(playback.getRemainingSec()).toBeCloseTo(1500, 0);
  });

  it('says that its sound would replace another', async () => {
    await renderApp({ scenario: 'newSubscriber', data: { flareUpPlan: PLAN } });
    await pressButton(/Sleep Mode/);
    await pressButton('Close and keep playing');
    await pressButton('Help');

    // Help's own soft sound has the same note.
    expect(screen.getAllByText('Replaces the current sound')).toHaveLength(2);
  });

  it('keeps the running timer of Quick Relief', async () => {
    const { playback, services } = await renderApp({
      scenario: 'newSubscriber',
      data: { flareUpPlan: PLAN },
    });
    await pressButton(/Quick Relief/);
    await runAndRender(() => playback.setTimer(15));
    await advancePlayback(services, 300);
    await pressButton('Play White noise');

    expect(playback.getRemainingSec()).toBeCloseTo(600, 0);
  });

  it.each<[string, TestOptions['data']]>([
    ['excluded', { relief: setExclusion([], 'white', true) }],
    ['deleted', { flareUpPlan: { ...PLAN, soundKey: 'preset:deleted' } }],
  ])('asks for another sound when its own is %s', async (_reason, data) => {
    await openHelp({ data });

    expect(screen.getByText(/Please choose another/)).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('creates a plan from a chosen sound', async () => {
    const { store } = await openHelp({ data: { flareUpPlan: null } });
    await pressButton(/Your flare-up plan/);
    await pressButton('Choose a sound');
    await selectRadio(/Brown noise/);

    expect(store.getState().flareUpPlan?.soundKey).toBe('brown');
  });

  it('removes the sound and keeps the text', async () => {
    const { store } = await openHelp();
    await pressButton('Edit');
    await pressButton('Remove the sound');

    expect(store.getState().flareUpPlan).toMatchObject({
      soundKey: null,
      person: 'Sam',
    });
  });

  it('stays usable after a lapse', async () => {
    await openHelp({ scenario: 'lapsed' });
    await pressButton('Edit');
    await typeText('Something to do', 'Walk the dog');
    await pressButton('Done');

    expect(screen.getByText('Walk the dog')).toBeOnTheScreen();
  });

  it('keeps typed text when the app ends before Done', async () => {
    const { services } = await openHelp();
    await pressButton('Edit');
    await typeText('Someone to contact', 'Alex');

    const { store } = await restartApp(services);

    expect(store.getState().flareUpPlan?.person).toBe('Alex');
  });

  it('asks before closing with text that a full disk refused', async () => {
    const { services } = await openHelp();
    await pressButton('Edit');
    setDiskFull(services, true);
    await typeText('Someone to contact', 'Alex');
    await pressButton('Done');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
