import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

/** The list renders only the rows near the viewport. */
async function scrollToListEnd({ page, t }: AppDriver) {
  await page
    .getByRole('button', { name: t('presets.folder.create') })
    .scrollIntoViewIfNeeded();
}

export const soundsFlows: ScreenFlow[] = [
  {
    name: 'sounds-free',
    options: { scenario: 'free' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openTab('Sounds');
      await captureState('pink');
      await app.selectRadio(t('sound.noiseShortName.narrowband'));
      await captureState('default-pitch');
      await app.pressButton(t('presets.save'));
      await app.page.getByRole('textbox').fill(' ');
      await app.pressButton(t('common.save'));
      await captureState('name-error');
      await app.page
        .getByRole('textbox')
        .fill('Reading in the garden on a quiet Sunday');
      await app.pressButton(t('common.save'));
      await scrollToListEnd(app);
      await captureState('saved');
    },
  },
  {
    name: 'sounds-premium',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openTab('Sounds');
      await captureState('notched');
      await app.pressButton(t('sounds.binaural'));
      await app.selectRadio(t('sound.binauralName.relax'));
      await captureState('binaural');
      await app.pressButton(t('common.done'));
      await app.pressButton(t('sounds.ambience'));
      await app.selectRadio(t('sound.ambienceName.rain'));
      await app.pressButton(t('common.play'));
      await captureState('ambience');
      await app.pressButton(t('common.done'));
      await captureState('playing');
      await scrollToListEnd(app);
      await app.pressButton(t('common.playNamed', { name: 'Night rain' }));
      await captureState('presets');
      await app.pressButton(t('presets.options', { name: 'Night rain' }));
      await captureState('preset-options');
      await app.pressButton(t('presets.folder.move'));
      await captureState('move');
      await app.pressButton(t('common.done'));
      await app.pressButton(t('presets.options', { name: 'Sleep' }));
      await app.pressButton(t('common.delete'));
      await captureState('delete-folder');
    },
  },
  {
    name: 'sounds-lapsed',
    options: { scenario: 'lapsed' },
    async visitStates(app, captureState) {
      await app.openTab('Sounds');
      await scrollToListEnd(app);
      await captureState('presets');
    },
  },
];
