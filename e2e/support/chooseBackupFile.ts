import type { AppDriver } from './AppDriver';

export function chooseBackupFile(
  app: AppDriver,
  text: string,
  buttonName: string = app.t('data.restore.action'),
) {
  return app.chooseFile(buttonName, {
    name: 'backup.json',
    buffer: Buffer.from(text),
  });
}
