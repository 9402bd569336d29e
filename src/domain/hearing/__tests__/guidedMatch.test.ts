import {
  chooseCloserTone,
  measureSuccessRate,
  runGuidedMatch,
  simulateGuidedMatch,
} from '../../../../dev/testing/simulatedListeners';

function calculateErrorOct(actualHz: number, expectedHz: number): number {
  return Math.abs(Math.log2(actualHz / expectedHz));
}

describe('the guided match', () => {
  it.each([300, 1000, 6000, 14_000])(
    'finds %i Hz to within a semitone',
    pitchHz => {
      const { frequencyHz } = runGuidedMatch(state =>
        chooseCloserTone(state, pitchHz),
      );

      expect(calculateErrorOct(frequencyHz, pitchHz)).toBeLessThan(1 / 12);
    },
  );

  it('gives a range around the pitch', () => {
    const { lowHz, highHz } = runGuidedMatch(state =>
      chooseCloserTone(state, 6000),
    );

    expect(lowHz).toBeLessThan(6000);
    expect(highHz).toBeGreaterThan(6000);
  });

  it('recovers from a wrong first answer', () => {
    const { frequencyHz } = runGuidedMatch(state =>
      state.phase === 'search' && state.answerCount === 0
        ? 'lower'
        : chooseCloserTone(state, 8000),
    );

    expect(calculateErrorOct(frequencyHz, 8000)).toBeLessThan(0.2);
  });

  it('moves the search down when a tone is inaudible', () => {
    expect(runGuidedMatch(() => 'inaudible').frequencyHz).toBeLessThan(300);
  });

  it.each([8000, 2000])(
    'corrects 4000 Hz to %i Hz when the octave check prefers it',
    preferredHz => {
      const { frequencyHz } = runGuidedMatch(state =>
        chooseCloserTone(state, state.phase === 'search' ? 4000 : preferredHz),
      );

      expect(calculateErrorOct(frequencyHz, preferredHz)).toBeLessThan(1 / 12);
    },
  );

  it('does not flag consistent answers', () => {
    expect(
      runGuidedMatch(state => chooseCloserTone(state, 4000)).isInconsistent,
    ).toBe(false);
  });

  it('flags different answers to a repeated comparison', () => {
    const estimate = runGuidedMatch(state =>
      chooseCloserTone(
        state,
        state.phase === 'octaveCheck' && state.winCount === 0 ? 8000 : 4000,
      ),
    );

    expect(estimate.isInconsistent).toBe(true);
  });

  it('ends within half an octave for at least 97% of unreliable listeners', () => {
    expect(
      measureSuccessRate(simulateGuidedMatch, 1000),
    ).toBeGreaterThanOrEqual(0.97);
  });
});
