import { screen } from '@testing-library/react-native';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import {
  openTab,
  pressAndroidBack,
  pressButton,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { runGuidedMatch } from '../../../../dev/testing/simulatedListeners';
import { createRange } from '../../../utils/math';

const RESULT_HZ = runGuidedMatch(() => 'higher').frequencyHz;

async function openTune(options?: TestOptions) {
  const app = await renderApp(options);
  await openTab('Tune');
  return app;
}

describe('the guided match', () => {
  async function repeatAnswer(label: string, answerCount: number) {
    for (let index = 0; index < answerCount; index++) {
      await pressButton(label);
    }
  }

  /** Always chooses the higher tone, whose letter alternates. */
  async function answerComparisons() {
    const app = await openTune();
    await pressButton(/step by step/);
    for (const index of createRange(12)) {
      await pressButton(index % 2 === 0 ? 'B is closer' : 'A is closer');
    }
    return app;
  }

  async function openResult() {
    const app = await answerComparisons();
    await pressButton('B is closer');
    return app;
  }

  it('does not repeat "12 of 12" during the octave check', async () => {
    await answerComparisons();

    expect(screen.queryByText('12 of 12')).toBeNull();
  });

  it('plays its result', async () => {
    const { playback } = await openResult();

    await pressButton('Play the tone');

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      tone: { frequencyHz: RESULT_HZ },
    });
  });

  it('saves its result', async () => {
    const { store } = await openResult();

    await pressButton('Save match');

    expect(store.getState().profile.matchedFreqHz).toBe(RESULT_HZ);
  });

  it('returns its result to Tune for fine-tuning', async () => {
    const { store } = await openResult();

    await pressButton('Fine-tune it');
    await pressButton('Lower by 10 Hz');
    await pressButton('Save match');

    expect(store.getState().profile.matchedFreqHz).toBe(RESULT_HZ - 10);
  });

  it.each([
    ['Close', () => pressButton('Close')],
    ['Android’s Back', pressAndroidBack],
  ])('asks before %s discards its result', async (_name, closeScreen) => {
    await openResult();

    await closeScreen();

    expect(screen.getByText('Close without saving?')).toBeOnTheScreen();
  });

  it('gives advice and no result when no tone is heard', async () => {
    await openTune();
    await pressButton(/step by step/);

    await repeatAnswer('I can’t hear one of them', 5);

    expect(screen.getByText('No match this time')).toBeOnTheScreen();
  });

  it('does not raise the level after an inaudible tone', async () => {
    const { playback } = await openTune();
    await pressButton(/step by step/);
    await pressButton('I can’t hear one of them');

    await pressButton('Play Sound A');

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      tone: { volume: 0.2 },
    });
  });

  it('undoes an answer on Back', async () => {
    await openTune();
    await pressButton(/step by step/);
    await pressButton('A is closer');

    await pressButton('Back');

    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });
});
