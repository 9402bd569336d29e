import { expect } from '@playwright/test';
import { test } from './support/test';

/** What an iPhone's keyboard leaves of a 390 × 844 screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 508 };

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
