import type { Page } from '@playwright/test';
import { screenFlows } from '../screens';
import { test } from '../support/test';

const MAX_PAGE_COUNT = 4;

/** Scrolls the topmost scroll view down by one screen. Returns false at its end. */
function scrollToNextPage(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    const MIN_SCROLL_DISTANCE_PX = 24;
    const scrollView = [...document.querySelectorAll('div')].findLast(
      element =>
        element.scrollHeight - element.scrollTop - element.clientHeight >
          MIN_SCROLL_DISTANCE_PX &&
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden=true]'),
    );
    if (scrollView) {
      scrollView.scrollTop += scrollView.clientHeight - MIN_SCROLL_DISTANCE_PX;
    }
    return scrollView !== undefined;
  });
}

function scrollToTop(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      element.scrollTop = 0;
    }
  });
}

for (const flow of screenFlows) {
  test(flow.name, async ({ app, page }, { project }) => {
    await app.openPreview(flow.options);
    await flow.visitStates(app, async stateName => {
      await scrollToTop(page);
      let pageCount = 0;
      do {
        pageCount += 1;
        await app.waitForAnimations();
        await page.screenshot({
          path: `build/screenshots/${project.name}/${flow.name}-${stateName}-${pageCount}.png`,
        });
      } while (pageCount < MAX_PAGE_COUNT && (await scrollToNextPage(page)));
    });
  });
}
