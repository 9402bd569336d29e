import { expect } from '@playwright/test';
import { screenFlows } from './screens';
import { findLayoutFaults } from './support/findLayoutFaults';
import { test } from './support/test';

// Urdu has the tallest lines, and French the longest words.
for (const locale of ['ur', 'fr'] as const) {
  test.describe(`at 320 × 568 with 200% text in ${locale}`, () => {
    test.use({
      viewport: { width: 320, height: 568 },
      reducedMotion: 'reduce',
      previewOptions: { locale, fontScale: 2 },
    });

    for (const flow of screenFlows) {
      test(`${flow.name} has no layout fault`, async ({ app, page }) => {
        await app.openPreview(flow.options);
        await flow.visitStates(app, async stateName => {
          await app.waitForAnimations();
          expect
            .soft(await page.evaluate(findLayoutFaults), stateName)
            .toEqual([]);
        });
      });
    }
  });
}
