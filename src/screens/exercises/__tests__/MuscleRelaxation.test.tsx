import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  pressButton,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderRoutes } from '../../../../dev/testing/renderRoutes';
import { DEFAULT_SOUND } from '../../../domain/schemas/sound';
import { playSound } from '../../../playback/soundActions';

let app: Awaited<ReturnType<typeof renderRoutes>>;

beforeEach(async () => {
  app = await renderRoutes([{ name: 'Exercises' }], {
    scenario: 'newSubscriber',
  });
});

describe('without a sound', () => {
  beforeEach(() => pressButton(/Muscle relaxation/));

  it('shows its cautions before it starts', () => {
    expect(
      screen.getAllByText(/^Ask a doctor first|^Never practice while driving/),
    ).toHaveLength(2);
  });

  it('captions the first muscle group after ten seconds', async () => {
    await pressButton('Start');
    await advanceTimers(10_000);

    expect(screen.getByText(/gentle fists/)).toBeOnTheScreen();
  });

  it('marks tensing with a stronger haptic than releasing', async () => {
    await pressButton('Start');
    await advanceTimers(17_000);
    await advanceTimers(5000);

    expect(app.services.haptics.playedEffects.slice(-2)).toEqual([
      'medium',
      'light',
    ]);
  });

  it('runs for the chosen length', async () => {
    await selectRadio(/10.min/);
    await pressButton('Start');

    expect(screen.getByText('10:00 left')).toBeOnTheScreen();
  });

  it('can be saved without writing after three minutes', async () => {
    await pressButton('Start');
    await advanceTimers(180_000);
    await pressButton('Save');

    expect(app.store.getState().cbt).toMatchObject([
      { exerciseId: 'muscleRelaxation' },
    ]);
  });

  it('starts no sound by itself', async () => {
    await pressButton('Start');

    expect(app.playback.stateStore.getState().status).toBe('stopped');
  });

  it('runs over the sound that it offers', async () => {
    await pressButton('Play Pink noise');
    await pressButton('Start');

    expect(app.playback.stateStore.getState().status).toBe('playing');
  });
});

describe('with a playing sound', () => {
  beforeEach(async () => {
    await runAndRender(() =>
      playSound(app, 'sounds', {
        sound: { ...DEFAULT_SOUND, noiseType: 'brown' },
        presetId: null,
        timerMin: 30,
      }),
    );
    await pressButton(/Muscle relaxation/);
    await pressButton('Start');
  });

  it('leaves the sound and its timer as they are', () => {
    expect(app.playback.stateStore.getState()).toMatchObject({
      status: 'playing',
      request: { origin: 'sounds', timerMin: 30 },
    });
  });

  it('pauses the sound from the pacer', async () => {
    await pressButton('Pause Brown noise');

    expect(app.playback.stateStore.getState().status).toBe('paused');
  });
});
