import { expect } from '@playwright/test';
import { test } from './support/test';

/** What an iPhone's keyboard leaves of a 390 × 844 screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 508 };
/** So low that the header and the footer scroll with the content. */
const CRAMPED_VIEWPORT = { width: 390, height: 200 };

test.describe('with a fixed footer', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openPreview({ scenario: 'newSubscriber' });
    await app.openTab('Journal');
    await page.getByRole('textbox').click();
    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  });

  test('a focused field comes into view when the keyboard opens', async ({
    page,
  }) => {
    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  });

  test('a focused field stays in view as it grows', async ({ page }) => {
    const field = page.getByRole('textbox');
    await expect(field).toBeInViewport({ ratio: 1 });

    // A browser's text area does not grow with its text, as a phone's does.
    await field.evaluate(element => element.setAttribute('rows', '8'));

    await expect(field).toBeInViewport({ ratio: 1 });
  });
});

test('a focused field stays in view when the header starts to scroll', async ({
  app,
  page,
}) => {
  await app.openPreview({ scenario: 'premium' });
  await app.openTab('Journal');
  await app.selectRadio(app.t('journal.pastEntries'));
  await page.getByLabel(app.t('journal.search.label')).fill('rain');
  await app.pressButton('Rain helped');
  await page.getByRole('textbox').click();

  await page.setViewportSize(CRAMPED_VIEWPORT);

  await expect(
    page.getByRole('button', { name: app.t('common.back') }),
  ).not.toBeInViewport();
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
});
