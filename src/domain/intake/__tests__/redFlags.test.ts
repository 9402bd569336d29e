import { SAMPLE_INTAKE } from '../../../../dev/scenarios/createScenarioData';
import type { Intake } from '../../schemas/intake';
import { getIndicatedTiers, getRedFlags } from '../redFlags';

describe('getRedFlags', () => {
  it.each<[Partial<Intake>, string[]]>([
    [{ side: 'both' }, []],
    [{ side: 'inHead' }, []],
    [{ side: 'left' }, ['oneSided']],
    [{ side: 'right' }, ['oneSided']],
    [{ suddenOnset: true }, ['suddenOnset']],
    [{ hearingLoss: true }, ['hearingLoss']],
    [{ dizziness: true }, ['dizziness']],
    [{ character: 'pulsing' }, ['pulsing']],
    [{ duration: 'under3Months' }, ['recentOnset']],
  ])('maps %j to %j', (answers, expectedFlags) => {
    expect(getRedFlags({ ...SAMPLE_INTAKE, ...answers })).toEqual(
      expectedFlags,
    );
  });
});

describe('getIndicatedTiers', () => {
  it.each<[Partial<Intake>, string[]]>([
    [{ suddenOnset: true }, []],
    [{ hearingLoss: true, dizziness: true }, []],
    [
      { suddenOnset: true, hearingLoss: true, duration: 'under3Months' },
      ['today', 'twoWeeks'],
    ],
    [
      { suddenOnset: true, hearingLoss: true, duration: 'from3To12Months' },
      ['twoWeeks'],
    ],
    [{ suddenOnset: true, dizziness: true, duration: 'overOneYear' }, []],
    [{ suddenOnset: true, character: 'pulsing', duration: 'overOneYear' }, []],
    [{ suddenOnset: true, dizziness: true }, ['emergency']],
    [{ suddenOnset: true, character: 'pulsing' }, ['emergency']],
    [
      { suddenOnset: true, hearingLoss: true, dizziness: true },
      ['emergency', 'twoWeeks'],
    ],
  ])('maps %j to %j', (answers, expectedTiers) => {
    expect(getIndicatedTiers({ ...SAMPLE_INTAKE, ...answers })).toEqual(
      expectedTiers,
    );
  });
});
