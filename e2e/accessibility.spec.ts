import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { screenFlows } from './screens';
import { test } from './support/test';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Both concern a browser's Tab key, which the phone app does not have.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
}

// Painting animations takes CPU time and changes no result.
test.use({ reducedMotion: 'reduce' });

for (const flow of screenFlows) {
  test(`${flow.name} has no serious accessibility violation`, async ({
    app,
  }) => {
    await app.openPreview(flow.options);
    await flow.visitStates(app, async stateName => {
      await app.waitForAnimations();
      expect.soft(await findSeriousViolations(app.page), stateName).toEqual([]);
    });
  });
}
