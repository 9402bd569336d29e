import { defineConfig } from '@playwright/test';
import which from 'which';
import type { PreviewTestOptions } from './e2e/support/test';

const PORT = Number(process.env.PREVIEW_PORT ?? 3417);
const ACCESSIBILITY_SPEC = 'accessibility.spec.ts';
const LAYOUT_SPEC = 'smallScreen.spec.ts';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!path) {
    throw new Error(
      `None of [${CHROMIUM_COMMANDS.join(', ')}] is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return path;
}

export default defineConfig<PreviewTestOptions>({
  testDir: 'e2e',
  projects: [
    { name: 'app', testIgnore: [ACCESSIBILITY_SPEC, LAYOUT_SPEC] },
    { name: 'accessibility', testMatch: ACCESSIBILITY_SPEC },
    { name: 'layout', testMatch: LAYOUT_SPEC },
  ],
  outputDir: 'build/playwright',
  fullyParallel: true,
  // Tests spend most of their time waiting for animations.
  workers: '100%',
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://127.0.0.1:${PORT}/dev/preview/entry.bundle?platform=web&dev=false`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
