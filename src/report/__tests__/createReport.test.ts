import { FAKE_NOW } from '../../../dev/fakes/FakeClock';
import { FakeLocalization } from '../../../dev/fakes/FakeLocalization';
import {
  createScenarioData,
  SAMPLE_INTAKE,
} from '../../../dev/scenarios/createScenarioData';
import {
  createTestEntry,
  createTestSession,
} from '../../../dev/testing/historyFixtures';
import type { LanguageCode } from '../../domain/language';
import type { UserData } from '../../domain/schemas/appData';
import type { Intake } from '../../domain/schemas/intake';
import { createReport } from '../createReport';

const TODAY = '2027-01-08';
const BASE_DATA = createScenarioData('newSubscriber', new Date(FAKE_NOW));

function createTestReport(
  data: Partial<UserData>,
  language: LanguageCode = 'en',
  regionCode = 'US',
) {
  const localization = new FakeLocalization('en');
  localization.regionCode = regionCode;
  return createReport(
    { ...BASE_DATA, ...data },
    { today: TODAY, language, localization },
  );
}

function getReportText(data: Partial<UserData>): string {
  return createTestReport(data).html.replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('createReport', () => {
  it('has a dated ASCII file name in any language', () => {
    expect(createTestReport({}, 'ar', 'EG').fileName).toBe(
      'sotto-report-2027-01-08.pdf',
    );
  });

  it.each([
    ['US', 612, 792],
    ['MX', 612, 792],
    ['GB', 595, 842],
    ['JP', 595, 842],
  ])('uses the paper size of %s', (regionCode, pageWidthPt, pageHeightPt) => {
    expect(createTestReport({}, 'en', regionCode)).toMatchObject({
      pageWidthPt,
      pageHeightPt,
    });
  });

  it.each([
    ['fr', '<html lang="fr" dir="ltr">'],
    ['ar', '<html lang="ar" dir="rtl">'],
    ['ur', '<html lang="ur" dir="rtl">'],
  ] as const)('sets the direction of %s', (language, expectedTag) => {
    expect(createTestReport({}, language).html).toContain(expectedTag);
  });

  it('prints the no-flags text without a red flag', () => {
    expect(getReportText({})).toContain('These answers raised no red flags.');
  });

  it.each<[Partial<Intake>, string]>([
    [{ duration: 'under3Months' }, 'had tinnitus? Red flag Under 3 months'],
    [{ character: 'pulsing' }, 'sound like? Red flag Pulsing'],
    [{ side: 'left' }, 'hear it? Red flag Left ear'],
    [{ suddenOnset: true }, 'suddenly? Red flag Yes'],
    [{ hearingLoss: true }, 'hearing loss? Red flag Yes'],
    [{ dizziness: true }, 'dizzy? Red flag Yes'],
  ])('marks %j as a red flag', (answers, expectedText) => {
    const profile = {
      ...BASE_DATA.profile,
      intake: { ...SAMPLE_INTAKE, ...answers },
    };

    expect(getReportText({ profile })).toContain(expectedText);
  });

  it('shows no default pitch without a match', () => {
    expect(getReportText({})).toContain(
      'Left ear Not recorded Right ear Not recorded',
    );
  });

  it('shows the shared pitch for an ear without its own', () => {
    const profile = {
      ...BASE_DATA.profile,
      matchedFreqHz: 6000,
      leftMatchedFreqHz: 6250,
    };

    expect(getReportText({ profile })).toContain(
      'Left ear 6,250 Hz Right ear 6,000 Hz',
    );
  });

  it('tabulates the calibration by frequency and ear', () => {
    const text = getReportText({
      calibrations: [
        {
          ear: 'left',
          updatedAt: FAKE_NOW,
          thresholds: [{ freqHz: 8000, level: -20, outOfRange: 'neverHeard' }],
        },
        {
          ear: 'right',
          updatedAt: FAKE_NOW,
          thresholds: [{ freqHz: 500, level: -65, outOfRange: null }],
        },
      ],
    });

    expect(text).toContain('Hz 500 8k Left ear – &#62;-20* Right ear -65 –');
  });

  describe('with four entries and one missed day', () => {
    const journal = [
      createTestEntry('2027-01-04', { distress: 8 }),
      createTestEntry('2027-01-05', { distress: 7 }),
      createTestEntry('2027-01-06', { distress: 4 }),
      createTestEntry('2027-01-08', { distress: 3 }),
    ];

    it('counts the entries', () => {
      expect(getReportText({ journal })).toContain(
        'Journal ratings · 4 entries',
      );
    });

    it('gives a metric’s scale, mean and trend', () => {
      expect(getReportText({ journal })).toContain(
        'Distress 0 = None, 10 = Severe 5.5 Falling 7.5 to 3.5',
      );
    });

    it('draws a dot per entry in each of the five charts', () => {
      expect(createTestReport({ journal }).html.match(/<circle/g)).toHaveLength(
        20,
      );
    });

    it('draws no line across the missed day', () => {
      expect(createTestReport({ journal }).html.match(/<line/g)).toHaveLength(
        10,
      );
    });
  });

  it('totals the sessions of the last 30 days', () => {
    const sessions = [
      createTestSession('2026-12-09T08:00:00Z'),
      createTestSession('2026-12-10T08:00:00Z'),
      createTestSession('2026-12-10T22:00:00Z', {
        mode: 'sleep',
        noiseType: 'brown',
        durationSec: 3600,
      }),
    ];

    expect(getReportText({ sessions })).toContain(
      'Total time 1 h 10 min Sleep Mode 1 h Sessions 2 Days used 1 Most used Brown noise',
    );
  });

  it('ranks the compared sounds before the excluded ones', () => {
    const fields = { trials: 3, lastUsedAt: null, isExcluded: false };
    const text = getReportText({
      relief: [
        { ...fields, soundKey: 'white', wins: 3, score: 0.8, isExcluded: true },
        { ...fields, soundKey: 'brown', wins: 0, score: 0.2 },
        { ...fields, soundKey: 'pink', wins: 2, score: 0.6 },
      ],
    });

    expect(text).toContain(
      '1. Pink noise Preferred in 2 of 3 2. Brown noise Preferred in 0 of 3 Made it worse · White noise',
    );
  });

  it('omits journal notes and exercise answers', () => {
    const { html } = createTestReport({
      journal: [createTestEntry(TODAY, { note: 'Private note' })],
      cbt: [
        {
          id: 'record',
          exerciseId: 'reframing',
          answers: ['Private answer'],
          createdAt: FAKE_NOW,
        },
      ],
    });

    expect(html).not.toContain('Private');
  });
});
