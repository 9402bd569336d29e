import { SAMPLE_INTAKE } from '../../../dev/scenarios/createScenarioData';
import { getProfileReportText } from '../../../dev/testing/reportFixtures';
import type { Intake } from '../../domain/schemas/intake';

const RECORDED_AT = '2026-05-03T12:00:00.000Z';

describe('the intake section', () => {
  it('says when no answer is a red flag', () => {
    expect(getProfileReportText({})).toContain(
      'These answers raised no red flags.',
    );
  });

  it.each<[Partial<Intake>, string]>([
    [{ duration: 'under3Months' }, 'had tinnitus? Red flag Under 3 months'],
    [{ character: 'pulsing' }, 'sound like? Red flag Pulsing'],
    [{ side: 'left' }, 'hear it? Red flag Left ear'],
    [{ suddenOnset: true }, 'suddenly? Red flag Yes'],
    [{ hearingLoss: true }, 'hearing loss? Red flag Yes'],
    [{ dizziness: true }, 'dizzy? Red flag Yes'],
  ])('marks %j as a red flag', (answers, expectedText) => {
    expect(
      getProfileReportText({ intake: { ...SAMPLE_INTAKE, ...answers } }),
    ).toContain(expectedText);
  });

  it('has the date of the answers', () => {
    expect(getProfileReportText({ intakeCompletedAt: RECORDED_AT })).toContain(
      'Intake answers · May 3, 2026',
    );
  });

  it('says that format 1 recorded no date', () => {
    expect(getProfileReportText({ intakeCompletedAt: null })).toContain(
      'Intake answers · Date not recorded',
    );
  });
});

describe('the pitch section', () => {
  it('shows no default pitch without a match', () => {
    expect(getProfileReportText({})).toContain(
      'Self-matched pitch Not matched',
    );
  });

  it('prints a shared match once, with its date', () => {
    expect(
      getProfileReportText({ matchedAt: RECORDED_AT, matchedFreqHz: 6000 }),
    ).toContain(
      'pitch · May 3, 2026 One match for both ears 6,000 Hz Headphone calibration',
    );
  });

  it.each([null, 4000])(
    'gives no pitch to an unmatched ear when matchedFreqHz is %p',
    matchedFreqHz => {
      expect(
        getProfileReportText({
          matchedAt: RECORDED_AT,
          matchedFreqHz,
          leftMatchedFreqHz: 6250,
        }),
      ).toContain('Left ear 6,250 Hz Right ear Not matched');
    },
  );

  it('says that format 1 recorded no date', () => {
    expect(
      getProfileReportText({ matchedAt: null, matchedFreqHz: 6000 }),
    ).toContain('Self-matched pitch · Date not recorded');
  });

  it('notes that format 1’s 4,000 Hz may be an untouched slider', () => {
    expect(
      getProfileReportText({ matchedAt: null, matchedFreqHz: 4000 }),
    ).toContain('4,000 Hz This is also the app’s starting value');
  });
});
