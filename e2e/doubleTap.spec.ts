import { expect, type Page } from '@playwright/test';
import { test } from './support/test';

/** Taps twice at the same point, with the page's timers paused in between. */
async function doubleTapButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.down();
  await page.mouse.up();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.openPreview({ scenario: 'free' });
  await app.openTab('Tune');
});

test('a double tap answers only one question', async ({ app, page }) => {
  await app.pressButton('step by step');

  await doubleTapButton(page, 'A is closer');

  await expect(page.getByText('2 of 12')).toBeVisible();
});

test('a double tap in a dialog does not reach the slider under it', async ({
  app,
  page,
}) => {
  await app.pressButton('Type a pitch');

  await doubleTapButton(page, 'Cancel');

  await expect(app.getSlider('Loudness')).toHaveAttribute(
    'aria-valuetext',
    '20%',
  );
});
