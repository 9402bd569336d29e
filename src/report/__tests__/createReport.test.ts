import { FAKE_NOW } from '../../../dev/fakes/FakeClock';
import { createExclusions } from '../../../dev/testing/createExclusions';
import { createProgramProgress } from '../../../dev/testing/createProgramProgress';
import {
  createTestEntry,
  createTestJournal,
  createTestSession,
} from '../../../dev/testing/historyFixtures';
import {
  createTestReport,
  getReportText,
} from '../../../dev/testing/reportFixtures';
import { NOISE_TYPES } from '../../domain/schemas/sound';

const TODAY = '2027-01-08';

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

  describe('with ten entries', () => {
    const journal = createTestJournal(
      [8, 7, 8, 7, 8, 3, 4, 3, 4, 3],
      TODAY,
    ).map((entry, index) => ({
      ...entry,
      mood: null,
      customTags: index < 5 ? ['<b>Travel'] : [],
    }));

    it.each([
      ['the entry count', 'Journal ratings · 10 entries'],
      [
        'a scale, count, mean and trend',
        'Distress 0 = None, 10 = Severe 10 5.5 Falling 7.6 to 3.4',
      ],
      ['no trend for a constant metric', 'Very loud 10 5.0 No clear change'],
      ['no mean for an unrated metric', 'Very good 0 – Too few entries'],
      ['a pattern’s means and counts', '7.6 (5 days), otherwise 3.4 (5 days)'],
      ['a tag’s name as text', 'More distress with “&#60;b&#62;Travel”'],
    ])('prints %s', (_, expectedText) => {
      expect(getReportText({ journal })).toContain(expectedText);
    });

    it('draws a dot per rating', () => {
      expect(createTestReport({ journal }).html.match(/h0\.1/g)).toHaveLength(
        40,
      );
    });
  });

  it('prints a question as text', () => {
    expect(getReportText({ visitQuestions: ['<img src=x>'] })).toContain(
      'Questions for this visit &#60;img src=x&#62;',
    );
  });

  it('omits blank questions', () => {
    expect(getReportText({ visitQuestions: [' '] })).not.toContain(
      'Questions for this visit',
    );
  });

  it('counts the program days of the period', () => {
    const programs = [
      createProgramProgress('sleepReset', [
        '2026-12-09',
        '2026-12-10',
        '2026-12-11',
      ]),
    ];

    expect(getReportText({ programs })).toContain('Sleep reset 2 days');
  });

  it('counts the exercises of the period', () => {
    const cbt = ['2026-12-09', '2026-12-10', TODAY].map(date => ({
      id: date,
      exerciseId: 'thoughtRecord',
      answers: [],
      createdAt: `${date}T12:00:00.000Z`,
    }));

    expect(getReportText({ cbt })).toContain('Thought record ×2');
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

  it('counts the excluded sounds after the first four', () => {
    expect(getReportText({ relief: createExclusions(...NOISE_TYPES) })).toMatch(
      /Made it worse( · \w+ noise){4} · 1 more/,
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
