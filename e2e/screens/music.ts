import { createMusicFile } from '../support/createMusicFile';
import type { ScreenFlow } from './ScreenFlow';

export const musicFlows: ScreenFlow[] = [
  {
    name: 'music',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { page, t } = app;
      await app.openMoreItem(t('more.NotchedMusic.title'));
      await captureState('empty');
      await app.chooseFile(t('music.choose'), {
        name: 'notes.mp3',
        buffer: Buffer.from('not audio'),
      });
      await page.getByText(t('music.error.unplayable')).waitFor();
      await captureState('error');
      await app.chooseFile(t('music.choose'), createMusicFile('Canción 1.WAV'));
      await page
        .getByRole('button', { name: t('common.pause'), exact: true })
        .waitFor();
      await app.setSlider(t('music.position'), 0.3);
      await captureState('playing');
      await app.pressButton(t('common.pause'));
      await app.setSlider(t('music.position'), 0.98);
      await app.pressButton(t('common.back'));
      await app.pressButton(t('common.back'));
      await app.pressButton('Canción 1');
      await captureState('player');
      await app.pressButton(t('common.play'));
      await page.getByText(t('player.ended')).waitFor();
      await captureState('ended');
    },
  },
];
