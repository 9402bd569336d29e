import { expect } from '@playwright/test';
import { createBackupText } from '../../dev/testing/backups/backupFixtures';
import { chooseBackupFile } from '../support/chooseBackupFile';
import type { ScreenFlow } from './ScreenFlow';

export const backupFlows: ScreenFlow[] = [
  {
    name: 'backup',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      app.allowLoggedErrors('backup.read', 'backup.export');
      const { t, page } = app;
      await app.openMoreItem(t('more.settings'));
      await app.pressButton(t('data.backup.action'));
      await page.getByText(t('data.backup.done')).waitFor();
      await captureState('created');

      await chooseBackupFile(
        app,
        createBackupText().replace('"mood":7', '"mood":70'),
      );
      await page.getByText(t('data.unreadable.title')).waitFor();
      await captureState('unreadable');

      await chooseBackupFile(
        app,
        createBackupText(),
        t('data.unreadable.chooseAnother'),
      );
      await page.getByText(t('data.restore.title')).waitFor();
      await captureState('replace');

      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('data.delete.action'));
      await captureState('delete');

      await page.evaluate(() => {
        const { put } = Cache.prototype;
        Cache.prototype.put = () => {
          Cache.prototype.put = put;
          return Promise.reject(new Error('QuotaExceededError'));
        };
      });
      await app.pressButton(t('data.delete.backUpFirst'));
      await page.getByText(t('data.backup.failed')).waitFor();
      await captureState('failed');

      await app.pressButton(t('data.delete.confirm'));
      await page.getByRole('button', { name: t('welcome.start') }).waitFor();
      await app.waitForAnimations();
      await expect(page.getByText(t('data.delete.done'))).not.toBeInViewport();
      await chooseBackupFile(app, createBackupText());
      await page.getByText(t('data.restore.title')).waitFor();
      await captureState('welcome');

      // The restore waits for a frame, so withholding frames holds the progress state.
      await page.evaluate(() => {
        window.requestAnimationFrame = () => 0;
      });
      await app.pressButton(t('data.restore.confirm'));
      await page.getByText(t('data.restore.restoring')).waitFor();
      await captureState('restoring');
    },
  },
  {
    name: 'recovery',
    options: { scenario: 'free', storage: 'corrupt' },
    async visitStates(app, captureState) {
      await captureState('default');
      await app.pressButton(app.t('data.recovery.startOver'));
      await captureState('startOver');

      await app.pressButton(app.t('common.cancel'));
      // A read that never settles holds the progress state.
      await app.page.evaluate(() => {
        Blob.prototype.text = () => new Promise(() => {});
      });
      await chooseBackupFile(app, createBackupText());
      await app.page.getByText(app.t('data.restore.reading')).waitFor();
      await captureState('reading');
    },
  },
];
