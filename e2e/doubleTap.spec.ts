import { expect, type Locator, type Page } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/test';

const TAP_INTERVAL_MS = 200;

/** Moves the pointer to `target` once it accepts touches, then pauses the page's timers. */
async function pauseOverTarget(
  target: Locator,
  position?: { x: number; y: number },
) {
  await target.hover({ position });
  await target.page().clock.pauseAt(Date.now() + 60_000);
}

async function tapAtPointer(page: Page) {
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(TAP_INTERVAL_MS);
}

async function doubleTapAtPointer(page: Page) {
  await tapAtPointer(page);
  await tapAtPointer(page);
  await page.clock.resume();
}

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function openTabAsFreeUser(app: AppDriver, tabName: 'Tune' | 'Sounds') {
  await app.openPreview({ scenario: 'free' });
  await app.openTab(tabName);
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap answers only one question', async ({ app, page }) => {
  await openTabAsFreeUser(app, 'Tune');
  await app.pressButton('step by step');

  await pauseOverTarget(getButton(page, 'A is closer'));
  await doubleTapAtPointer(page);

  await expect(page.getByText('2 of 12')).toBeVisible();
});

test('a double tap in a dialog does not reach the slider under it', async ({
  app,
  page,
}) => {
  await openTabAsFreeUser(app, 'Tune');
  await app.pressButton('Type a pitch');

  await pauseOverTarget(getButton(page, 'Cancel'));
  await doubleTapAtPointer(page);

  await expect(app.getSlider('Loudness')).toHaveAttribute(
    'aria-valuetext',
    '20%',
  );
});

test('a double tap on Quick Relief keeps its volume', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openPreview({ scenario: 'premium' });

  await pauseOverTarget(getButton(page, /^Quick Relief/));
  await page.mouse.move(224, 295);
  await doubleTapAtPointer(page);

  await expect(app.getSlider('Volume')).toHaveAttribute(
    'aria-valuetext',
    '30%',
  );
});

test('a double tap on the mini player does not stop the sound', async ({
  app,
  page,
}) => {
  await openTabAsFreeUser(app, 'Sounds');
  await app.pressButton('Play Pink noise');

  await pauseOverTarget(getButton(page, /until you stop/i), { x: 280, y: 30 });
  await doubleTapAtPointer(page);

  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('a double tap on Stop in the mini player does not restart the sound', async ({
  app,
  page,
}) => {
  await openTabAsFreeUser(app, 'Sounds');
  await app.pressButton('Play Pink noise');
  await app.pressButton('Pause');

  await pauseOverTarget(getButton(page, 'Stop'));
  await doubleTapAtPointer(page);

  await expect(getButton(page, 'Play Pink noise')).toBeVisible();
});

test('a double tap on Play in Sleep Mode does not stop the sound', async ({
  app,
  page,
}) => {
  await app.openPreview({ scenario: 'free' });
  await app.pressButton('Sleep Mode');
  await app.pressButton('Stop');

  await pauseOverTarget(getButton(page, 'Play'));
  await doubleTapAtPointer(page);

  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('Pause responds at once after another button', async ({ app, page }) => {
  await openTabAsFreeUser(app, 'Sounds');

  await pauseOverTarget(getButton(page, 'Play Pink noise'));
  await tapAtPointer(page);
  await getButton(page, 'Pause').click({ force: true });
  await page.clock.resume();

  await expect(getButton(page, 'Play')).toBeVisible();
});
