import { createRelaxationSteps } from '../muscleRelaxation';
import { getTotalDurationSec } from '../pacer';

describe.each([
  ['short', 180, 20],
  ['long', 600, 50],
] as const)('the %s relaxation', (length, totalSec, finalRestSec) => {
  const steps = createRelaxationSteps(length);

  it(`lasts ${totalSec} s`, () => {
    expect(getTotalDurationSec(steps)).toBe(totalSec);
  });

  it(`ends with a rest of ${finalRestSec} s`, () => {
    expect(steps.at(-1)).toMatchObject({
      phase: 'rest',
      durationSec: finalRestSec,
    });
  });

  it('releases after every tension', () => {
    expect(steps.map(({ phase }) => phase).join(' ')).toMatch(
      /^rest (prepare tense release )+rest$/,
    );
  });
});
