import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { VERSION_1_BACKUP } from '../dev/testing/backups/backupFixtures';
import type { AppDriver } from './support/AppDriver';
import { chooseBackupFile } from './support/chooseBackupFile';
import { test } from './support/test';

/** Starts on Home and ends in Settings. Returns the text of the exported file. */
async function downloadBackup(app: AppDriver) {
  await app.openMoreItem('Settings');
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton('Back up to a file');
  const download = await downloadEvent;
  return readFile(await download.path(), 'utf8');
}

test('ten years of data survive export, deletion and restore', async ({
  app,
  page,
}) => {
  await app.openPreview({ scenario: 'tenYearHistory' });
  const originalText = await downloadBackup(app);

  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await expect(
    page.getByRole('heading', { name: 'Sotto', exact: true }),
  ).toBeVisible();
  await chooseBackupFile(app, originalText);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  expect(JSON.parse(await downloadBackup(app))).toEqual({
    ...JSON.parse(originalText),
    exportedAt: expect.any(String),
  });
});

test('a backup that a Windows editor saved restores', async ({ app }) => {
  await app.openPreview({ scenario: 'premium' });
  await app.openMoreItem('Settings');

  await chooseBackupFile(
    app,
    `\uFEFF${JSON.stringify(VERSION_1_BACKUP, null, 4).replace(/\n/g, '\r\n')}`,
  );
  await app.pressButton('Replace my data');

  expect(JSON.parse(await downloadBackup(app)).journal).toMatchObject(
    VERSION_1_BACKUP.journal,
  );
});
