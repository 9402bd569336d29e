import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { FAKE_NOW } from '../dev/fakes/FakeClock';
import { createScenarioData } from '../dev/scenarios/createScenarioData';
import { createProgramProgress } from '../dev/testing/createProgramProgress';
import { createTestReport } from '../dev/testing/reportFixtures';
import { CALIBRATION_FREQUENCIES_HZ } from '../src/domain/hearing/calibration';
import type { UserData } from '../src/domain/schemas/appData';
import { EARS } from '../src/domain/schemas/calibration';
import { EXERCISE_IDS } from '../src/domain/schemas/cbt';
import { PROGRAM_IDS } from '../src/domain/schemas/program';
import { DEFAULT_SOUND } from '../src/domain/schemas/sound';
import { createRange } from '../src/utils/math';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/test';

/** WebKit prints a CSS pixel at 0.8 pt, and Chromium at 0.75 pt. */
const WEBKIT_PRINT_SCALE = 0.8 / 0.75;
const LONG_NAME = 'WOODWORK WITH MY GRANDSON ON WEDNESDAY';
const LONG_QUESTION =
  'Could my jaw or my neck have something to do with the way it changes between morning and evening?';

async function openReport(app: AppDriver): Promise<Page> {
  await app.openMoreItem('Insights');
  await app.pressButton('Export PDF');
  const [reportPage] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.pressButton('Share PDF'),
  ]);
  await reportPage.getByRole('contentinfo').waitFor();
  return reportPage;
}

async function printPage(page: Page, scale = 1) {
  const pdf = await page.pdf({ preferCSSPageSize: true, scale });
  const { totalPages, text } = await extractText(new Uint8Array(pdf));
  return { pageCount: totalPages, text: text.join(' ').replace(/\s+/g, ' ') };
}

/** Makes the layout independent of the host's fonts. */
async function substituteBundledFont(page: Page) {
  for (const [weight, fileSuffix] of Object.entries({
    normal: 'Regular',
    bold: 'Bold',
  })) {
    const fontData = readFileSync(
      `src/assets/fonts/NunitoSans-${fileSuffix}.ttf`,
      'base64',
    );
    await page.addStyleTag({
      content: `@font-face { font-family: 'Helvetica Neue'; font-weight: ${weight}; src: url(data:font/ttf;base64,${fontData}); }`,
    });
  }
  await page.evaluate(() => document.fonts.ready);
}

function createLongNames(nameCount: number): string[] {
  return createRange(nameCount).map(index => `${LONG_NAME} ${index}`);
}

/** Fills every section, with all six red flags, three patterns, six exclusions, and long questions and names. */
function createFullData(): UserData {
  const data = createScenarioData('premium', new Date(FAKE_NOW));
  const presets = createLongNames(10).map((name, index) => ({
    ...DEFAULT_SOUND,
    id: `preset-${index}`,
    name,
    volume: (index + 1) / 20,
    folderId: null,
    timerMin: null,
    createdAt: FAKE_NOW,
  }));
  return {
    ...data,
    presets,
    relief: presets.map(({ id }, index) => ({
      soundKey: `preset:${id}`,
      wins: 10,
      trials: 20,
      score: 0.5,
      lastUsedAt: null,
      isExcluded: index >= 4,
    })),
    profile: {
      ...data.profile,
      leftMatchedFreqHz: 6250,
      intake: {
        duration: 'under3Months',
        character: 'pulsing',
        side: 'left',
        sleepImpact: 4,
        focusImpact: 4,
        suddenOnset: true,
        hearingLoss: true,
        dizziness: true,
      },
    },
    journal: data.journal.map(entry =>
      entry.tags.length > 0
        ? { ...entry, tags: [], customTags: createLongNames(3) }
        : entry,
    ),
    programs: PROGRAM_IDS.map(programId =>
      createProgramProgress(programId, ['2027-01-06', '2027-01-07']),
    ),
    cbt: EXERCISE_IDS.map(id => ({
      id,
      exerciseId: id,
      answers: [],
      createdAt: FAKE_NOW,
    })),
    visitQuestions: [LONG_QUESTION, LONG_QUESTION, LONG_QUESTION],
    calibrations: EARS.map(ear => ({
      ear,
      updatedAt: FAKE_NOW,
      thresholds: CALIBRATION_FREQUENCIES_HZ.map(freqHz => ({
        freqHz,
        level: -10,
        outOfRange: 'neverHeard',
      })),
    })),
  };
}

test('acceptance check 12: the PDF of an empty journal has the “no entries” section and the disclaimer', async ({
  app,
}) => {
  await app.openPreview({ scenario: 'newSubscriber' });

  const { text } = await printPage(await openReport(app));

  expect(text).toContain('The journal has no entries for this period.');
  expect(text).toContain(
    'not a medical device. It does not diagnose, treat or cure.',
  );
});

test('the PDF has the subscriber’s data as text', async ({ app }) => {
  await app.openPreview({ scenario: 'premium' });

  const { text } = await printPage(await openReport(app));

  expect(text).toContain('One match for both ears 6,000 Hz');
  expect(text).toContain('1. Pink noise Preferred in 3 of 3');
});

// The other scripts depend on which fonts the host has.
for (const language of ['en', 'es', 'fr', 'vi'] as const) {
  test(`a full report fits one Letter page in ${language}`, async ({
    page,
  }) => {
    const { html } = createTestReport(createFullData(), language);
    await page.setContent(html);
    await substituteBundledFont(page);

    const { pageCount } = await printPage(page, WEBKIT_PRINT_SCALE);

    expect(pageCount).toBe(1);
  });
}
