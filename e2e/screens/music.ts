import { createFlacFile } from '../../dev/audio/createFlacFile';
import type { AppDriver } from '../support/AppDriver';
import { completeIntake } from '../support/completeIntake';
import { createMusicFile } from '../support/createMusicFile';
import type { ScreenFlow } from './ScreenFlow';

const SONG_TITLES = [
  '01 First Snow',
  '02 Morning Light',
  '03 The Long Way',
] as const;

async function addMusic(
  app: AppDriver,
  files: { name: string; buffer: Buffer }[],
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('music.add'));
  await (
    await fileChooser
  ).setFiles(
    files.map(file => ({ ...file, mimeType: 'application/octet-stream' })),
  );
}

export const musicFlows: ScreenFlow[] = [
  {
    name: 'music',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { page, t } = app;
      await app.openMoreItem(t('more.NotchedMusic.title'));
      await captureState('empty');
      await addMusic(app, [
        ...SONG_TITLES.map(title => createMusicFile(`${title}.wav`)),
        { name: 'notes.mp3', buffer: Buffer.from('not audio') },
      ]);
      await page.getByText(t('music.skipReason.unplayable')).waitFor();
      await captureState('skipped');
      await app.pressButton(t('common.done'));
      await app.pressButton(SONG_TITLES[1]);
      await app.setSlider(t('music.position'), 0.3);
      await captureState('playing');
      await app.pressButton(t('music.notch.title'));
      await captureState('notch');
      await app.pressButton(t('common.done'));
      await app.pressButton(t('music.edit.open', { name: SONG_TITLES[2] }));
      await captureState('song');
      await app.pressButton(t('music.remove.confirm'));
      await captureState('remove');
      await app.pressButton(t('music.remove.confirm'));
      await app.pressButton(t('common.pause'));
      await app.setSlider(t('music.position'), 0.98);
      await app.pressButton(t('common.back'));
      await app.pressButton(t('common.back'));
      await app.pressButton(SONG_TITLES[1]);
      await captureState('player');
      await app.pressButton(t('common.play'));
      await page.getByText(t('player.ended')).waitFor();
      await captureState('ended');
    },
  },
  {
    name: 'music-failed',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { page, t } = app;
      await app.openMoreItem(t('more.NotchedMusic.title'));
      await addMusic(app, [
        { name: 'Harbour.flac', buffer: createFlacFile(2, 120) },
      ]);
      await page.getByRole('heading', { name: 'Harbour' }).waitFor();
      await app.pressButton(t('common.play'));
      await page.getByText(t('music.allFailed')).waitFor();
      await captureState('truncated');
      // A copy that never finishes keeps the progress on screen.
      await page.evaluate(() => {
        Cache.prototype.put = () => new Promise(() => {});
      });
      await addMusic(app, [
        { name: '1.wav', buffer: Buffer.alloc(0) },
        createMusicFile('2.wav'),
      ]);
      await page.getByRole('button', { name: t('common.cancel') }).waitFor();
      await captureState('importing');
    },
  },
  {
    name: 'sound-stopped',
    // Without a scenario, the data survives a reload.
    options: {},
    async visitStates(app, captureState) {
      const { page, t } = app;
      await completeIntake(app);
      await app.pressButton(t('plan.goHome'));
      await app.pressButton(t('sleep.title'));
      await page
        .getByRole('button', { name: t('common.stop'), exact: true })
        .waitFor();
      // Reloading ends the process while the sound plays.
      await app.openPreview();
      await page
        .getByRole('button', { name: t('common.close'), exact: true })
        .waitFor();
      await captureState('notice');
    },
  },
];
