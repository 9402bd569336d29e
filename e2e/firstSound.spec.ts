import { expect } from '@playwright/test';
import {
  attachOutputAnalyser,
  measureBandLevelDb,
} from './support/audioOutput';
import { completeIntake } from './support/completeIntake';
import { test } from './support/test';

/** A one-octave notch at 6,000 Hz stops 4,243–8,485 Hz. */
const BELOW_NOTCH = { lowHz: 1000, highHz: 3500 };
const INSIDE_NOTCH = { lowHz: 4600, highHz: 7900 };
const ABOVE_NOTCH = { lowHz: 10_000, highHz: 14_000 };

/** A little under the level per bin of noise at the default volume. */
const AUDIBLE_LEVEL_DB = -100;
const MIN_NOTCH_DEPTH_DB = 80;

test('a first launch leads to audible noise with a notch at the matched pitch', async ({
  app,
  page,
}) => {
  await attachOutputAnalyser(page);
  await app.openPreview();
  await completeIntake(app);
  await app.pressButton('Find my pitch');
  await app.pressButton(app.t('tune.entry.title'));
  await page.getByRole('textbox').fill('6,000');
  await app.pressButton('Done');
  await app.pressButton('Save match');

  await app.pressButton('Play Notched noise');

  await expect
    .poll(() => measureBandLevelDb(page, BELOW_NOTCH))
    .toBeGreaterThan(AUDIBLE_LEVEL_DB);
  await expect
    .poll(() => measureBandLevelDb(page, ABOVE_NOTCH))
    .toBeGreaterThan(AUDIBLE_LEVEL_DB);
  await expect
    .poll(() => measureBandLevelDb(page, INSIDE_NOTCH))
    .toBeLessThan(AUDIBLE_LEVEL_DB - MIN_NOTCH_DEPTH_DB);
});

test('a saved preset plays after a reload', async ({ app, page }) => {
  await attachOutputAnalyser(page);
  await app.openPreview();
  await completeIntake(app);
  await app.pressButton('Go to Home');
  await app.openTab('Sounds');
  await app.pressButton('Save preset');
  await page.getByRole('textbox').fill('Evening');
  await app.pressButton('Save');

  await page.reload();
  await app.openTab('Sounds');
  await expect(
    page.getByRole('button', { name: 'Options for Evening' }),
  ).toBeVisible();
  await app.pressButton('Play Evening');

  await expect
    .poll(() => measureBandLevelDb(page, BELOW_NOTCH))
    .toBeGreaterThan(AUDIBLE_LEVEL_DB);
});
