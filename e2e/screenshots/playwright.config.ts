// Usage: [VIEWPORT=320x568] [QUERY='locale=ar&fontScale=2'] npm run screenshots [-- --grep FLOW]
import { defineConfig } from '@playwright/test';
import { parsePreviewOptions } from '../../dev/preview/previewOptions';
import baseConfig from '../../playwright.config';
import type { PreviewTestOptions } from '../support/test';

const { VIEWPORT = '390x844', QUERY = 'locale=en' } = process.env;
const [width = 0, height = 0] = VIEWPORT.split('x').map(Number);
const previewOptions = parsePreviewOptions(QUERY);

export default defineConfig<PreviewTestOptions>({
  ...baseConfig,
  // Also the name of the output directory.
  projects: [{ name: [VIEWPORT, ...Object.values(previewOptions)].join('-') }],
  testDir: '.',
  testMatch: 'captureScreens.ts',
  outputDir: '../../build/playwright',
  use: {
    ...baseConfig.use,
    viewport: { width, height },
    deviceScaleFactor: 1.5,
    previewOptions,
  },
});
