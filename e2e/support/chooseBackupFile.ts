import type { AppDriver } from './AppDriver';

/** Presses the button `buttonName` and answers its file picker with a file that holds `text`. */
export async function chooseBackupFile(
  app: AppDriver,
  text: string,
  buttonName: string = app.t('data.restore.action'),
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
