import { expect } from '@playwright/test';
import { extractText } from 'unpdf';
import {
  LANGUAGE_CODES,
  type LanguageCode,
  LANGUAGES,
} from '../src/domain/language';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/test';

/** WebKit prints a CSS pixel at 0.8 pt, and Chromium at 0.75 pt. */
const WEBKIT_PRINT_SCALE = 0.8 / 0.75;

async function printReport(app: AppDriver, language: LanguageCode, scale = 1) {
  await app.openMoreItem('Insights');
  await app.pressButton('Export PDF');
  await app.selectRadio(LANGUAGES[language].nativeName);
  const [reportPage] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.pressButton('Share PDF'),
  ]);
  await reportPage.getByRole('contentinfo').waitFor();
  const pdf = await reportPage.pdf({ preferCSSPageSize: true, scale });
  const { totalPages, text } = await extractText(new Uint8Array(pdf));
  return { pageCount: totalPages, text: text.join(' ').replace(/\s+/g, ' ') };
}

test('acceptance check 12: the PDF of an empty journal has the “no entries” section and the disclaimer', async ({
  app,
}) => {
  await app.openPreview({ scenario: 'newSubscriber' });

  const { text } = await printReport(app, 'en');

  expect(text).toContain('The journal has no entries for this period.');
  expect(text).toContain(
    'not a medical device. It does not diagnose, treat or cure.',
  );
});

test('the PDF has the subscriber’s data as text', async ({ app }) => {
  await app.openPreview({ scenario: 'premium' });

  const { text } = await printReport(app, 'en');

  expect(text).toContain('Left ear 6,000 Hz');
  expect(text).toContain('27 entries');
  expect(text).toContain('1. Pink noise Preferred in 3 of 3');
});

for (const language of LANGUAGE_CODES) {
  test(`a month of data fits one page in ${language}`, async ({ app }) => {
    await app.openPreview({ scenario: 'premium' });

    const { pageCount } = await printReport(app, language, WEBKIT_PRINT_SCALE);

    expect(pageCount).toBe(1);
  });
}
