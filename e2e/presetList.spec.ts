import { expect } from '@playwright/test';
import { scrollToButton } from './screens/sounds';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/test';

/** Between them, these differ in noise type, layers and timer. */
const PRESET_NAMES = [
  'Quiet evening',
  'At my desk',
  'Deep ocean',
  'Night rain',
];

/** Returns how far the row of a preset moves when it is played, in pixels. */
async function measureRowShift(app: AppDriver, presetName: string) {
  const optionsButton = await scrollToButton(app, `Options for ${presetName}`);
  async function measureTop() {
    await app.waitForAnimations();
    return optionsButton.evaluate(
      element => element.getBoundingClientRect().top,
    );
  }
  const topBefore = await measureTop();
  await app.pressButton(`Play ${presetName}`);
  return (await measureTop()) - topBefore;
}

for (const fontScale of [1, 2]) {
  test(`playing a preset moves no row at font scale ${fontScale}`, async ({
    app,
  }) => {
    await app.openPreview({
      scenario: 'premium',
      output: 'speaker',
      fontScale,
    });
    await app.openTab('Sounds');

    for (const presetName of PRESET_NAMES) {
      expect(await measureRowShift(app, presetName), presetName).toBe(0);
    }
  });
}

test('leaving an edited preset moves no row', async ({ app }) => {
  await app.openPreview({ scenario: 'premium' });
  await app.openTab('Sounds');
  await scrollToButton(app, 'Play Quiet evening');
  await app.pressButton('Play Quiet evening');
  await app.selectRadio('Brown');

  expect(await measureRowShift(app, 'At my desk')).toBe(0);
});
