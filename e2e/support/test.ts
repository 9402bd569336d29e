import { test as baseTest, expect } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { AppDriver } from './AppDriver';

export interface PreviewTestOptions {
  /** Query parameters that every page of a project gets. */
  previewOptions: PreviewOptions;
}

/** Playwright's `test`, with an `app` fixture that fails on any uncaught error in the page. */
export const test = baseTest.extend<PreviewTestOptions & { app: AppDriver }>({
  previewOptions: [{}, { option: true }],
  app: async ({ page, previewOptions }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await runTest(new AppDriver(page, previewOptions));
    expect(pageErrors).toEqual([]);
  },
});
