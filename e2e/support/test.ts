import { expect, test as baseTest } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { LOG_PREFIX } from '../../src/platform/createSystemLogger';
import { AppDriver } from './AppDriver';

export interface PreviewTestOptions {
  /** Query parameters that every page of a project gets. */
  previewOptions: PreviewOptions;
}

/** Playwright's `test`, with an `app` fixture that fails on any uncaught or unexpected logged error. */
export const test = baseTest.extend<PreviewTestOptions & { app: AppDriver }>({
  previewOptions: [{}, { option: true }],
  app: async ({ page, previewOptions }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    const app = new AppDriver(page, previewOptions);
    page.on('console', message => {
      const [prefix, operation = ''] = message.text().split(' ');
      if (prefix === LOG_PREFIX && !app.allowedErrorOperations.has(operation)) {
        pageErrors.push(new Error(message.text()));
      }
    });
    await runTest(app);
    expect(pageErrors).toEqual([]);
  },
});
