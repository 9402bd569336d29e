import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import {
  advanceTimers,
  openTab,
  pressButton,
  runAndRender,
  selectRadio,
  typeText,
} from '../../../../dev/testing/interactions';
import { restartApp } from '../../../../dev/testing/renderApp';
import { renderRoutes } from '../../../../dev/testing/renderRoutes';
import { setDiskFull } from '../../../../dev/testing/storageServices';
import { DEFAULT_SOUND } from '../../../domain/schemas/sound';

function renderList(data?: TestOptions['data']) {
  return renderRoutes([{ name: 'Exercises' }], {
    scenario: 'newSubscriber',
    data,
  });
}

async function renderListItem(name: RegExp, data?: TestOptions['data']) {
  const app = await renderList(data);
  await pressButton(name);
  return app;
}

async function continueToLastStep() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');
}

describe('written exercise', () => {
  it('saves the answers in question order', async () => {
    const { store } = await renderListItem(/Thought record/);
    await typeText('What was happening?', 'In bed');
    await continueToLastStep();
    await typeText('What might help next time?', 'Rain sound');
    await pressButton('Save');

    expect(store.getState().cbt).toMatchObject([
      { answers: ['In bed', '', '', '', 'Rain sound'] },
    ]);
  });

  it('shows the troubling thought on later reframing steps', async () => {
    await renderListItem(/Reframing/);
    await typeText('Which thought troubles you?', 'I can’t cope');
    await pressButton('Continue');

    expect(screen.getByText('I can’t cope')).toBeOnTheScreen();
  });

  it('asks for an answer when all are blank', async () => {
    await renderListItem(/Reframing/);
    await continueToLastStep();
    await pressButton('Save');

    expect(screen.getByText(/^Answer at least one question/)).toBeOnTheScreen();
  });

  it('resumes at the last typed answer after an app restart', async () => {
    const { services } = await renderListItem(/Thought record/);
    await pressButton('Continue');
    await typeText('What went through your mind?', 'Not again');

    await restartApp(services);
    await openTab('Programs');
    await selectRadio('Exercises');
    await pressButton(/Continue your draft/);

    expect(screen.getByDisplayValue('Not again')).toBeOnTheScreen();
  });
});

describe('a draft on the last step', () => {
  async function typeDraft() {
    const app = await renderListItem(/Thought record/);
    await typeText('What was happening?', 'In bed');
    await continueToLastStep();
    return app;
  }

  it('is kept when one tap closes the exercise', async () => {
    await typeDraft();
    await pressButton('Close');

    expect(screen.getByText(/Continue your draft/)).toBeOnTheScreen();
  });

  it('is removed after a confirmed discard', async () => {
    const { store } = await typeDraft();
    await pressButton('Discard draft');
    await pressButton('Discard draft');

    expect(store.getState().exerciseDrafts).toEqual({});
  });

  it('is kept after a canceled discard', async () => {
    const { store } = await typeDraft();
    await pressButton('Discard draft');
    await pressButton('Cancel');

    expect(store.getState().exerciseDrafts.thoughtRecord?.[0]).toBe('In bed');
  });
});

describe('after a failed draft write', () => {
  async function typeWithFullStorage() {
    const app = await renderListItem(/Thought record/);
    setDiskFull(app.services, true);
    await typeText('What was happening?', 'In bed');
    return app;
  }

  it('saves the typed text once the disk is no longer full', async () => {
    const { services, store } = await typeWithFullStorage();
    await continueToLastStep();
    await pressButton('Save');
    setDiskFull(services, false);
    await pressButton('Save');

    expect(store.getState().cbt[0]?.answers[0]).toBe('In bed');
  });

  it('leaves only after confirmation', async () => {
    await typeWithFullStorage();
    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText('Past exercises')).toBeOnTheScreen();
  });
});

describe('relaxed breathing', () => {
  it('announces the exhale four seconds after opening', async () => {
    await renderListItem(/Relaxed breathing/);
    await advanceTimers(4000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Breathe out',
    );
  });

  it('continues a draft without repeating the breathing', async () => {
    await renderListItem(/Continue your draft/, {
      exerciseDrafts: { relaxedBreathing: ['Calmer'] },
    });

    expect(screen.getByDisplayValue('Calmer')).toBeOnTheScreen();
  });

  it('does not count paused time', async () => {
    await renderListItem(/Relaxed breathing/);
    await pressButton('Pause');
    await advanceTimers(30_000);
    await pressButton('Resume');
    await advanceTimers(10_000);

    expect(screen.getByText('Breath 2 of 18')).toBeOnTheScreen();
  });

  it('keeps the display on while it runs', async () => {
    const { services } = await renderListItem(/Relaxed breathing/);

    expect(services.screenWakeLock.isHeld).toBe(true);
  });

  it('lets the display turn off while it is paused', async () => {
    const { services } = await renderListItem(/Relaxed breathing/);
    await pressButton('Pause');

    expect(services.screenWakeLock.isHeld).toBe(false);
  });

  it('does not advance in the background', async () => {
    const { services } = await renderListItem(/Relaxed breathing/);
    await runAndRender(() => services.appLifecycle.setIsInForeground(false));
    await advanceTimers(30_000);

    expect(screen.getByText('Breath 1 of 18')).toBeOnTheScreen();
  });

  it('asks how the user feels after three minutes', async () => {
    await renderListItem(/Relaxed breathing/);
    await advanceTimers(180_000);

    expect(screen.getByLabelText('How do you feel now?')).toBeOnTheScreen();
  });

  it('leaves a playing sound running', async () => {
    const { playback } = await renderList();
    await runAndRender(() =>
      playback.play({
        origin: 'quickRelief',
        source: {
          kind: 'noise',
          sound: DEFAULT_SOUND,
          presetId: null,
          masterVolume: null,
        },
        timerMin: null,
      }),
    );
    await pressButton(/Relaxed breathing/);
    await pressButton('Pause');
    await pressButton('Close');

    expect(playback.stateStore.getState().status).toBe('playing');
  });
});

describe('past exercises', () => {
  const record = {
    id: 'record-1',
    exerciseId: 'reframing',
    answers: ['', 'I left early'],
    createdAt: '2027-01-05T10:00:00.000Z',
  };

  it('shows an answer under its question', async () => {
    await renderListItem(/Past exercises/, { cbt: [record] });
    await pressButton(/January 5/);

    expect(screen.getByText('What makes it feel true?')).toBeOnTheScreen();
    expect(screen.getByText('I left early')).toBeOnTheScreen();
  });

  it('shows the answers of an unknown exercise', async () => {
    await renderListItem(/Past exercises/, {
      cbt: [{ ...record, exerciseId: 'bodyScan' }],
    });
    await pressButton(/January 5/);

    expect(screen.getByText('I left early')).toBeOnTheScreen();
  });

  it('is empty after its only record is deleted', async () => {
    await renderListItem(/Past exercises/, { cbt: [record] });
    await pressButton(/January 5/);
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });
});
