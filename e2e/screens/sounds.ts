import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

const SCROLL_STEP_PX = 200;

/** Centers the button `name` of the Sounds tab, whose list renders only the rows near the viewport. */
export async function scrollToButton({ page }: AppDriver, name: string) {
  const button = page.getByRole('button', { name }).first();
  await page.mouse.move(5, 120);
  while (!(await button.isVisible())) {
    await page.mouse.wheel(0, SCROLL_STEP_PX);
  }
  await button.evaluate(element => element.scrollIntoView({ block: 'center' }));
  return button;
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
      await scrollToButton(app, t('presets.folder.create'));
      await captureState('saved');
    },
  },
  {
    name: 'sounds-mixer',
    options: { scenario: 'premium', output: 'speaker' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openTab('Sounds');
      await app.pressButton(t('sounds.ambience'));
      await captureState('ambience-empty');
      await app.pressByRole('checkbox', t('sound.ambienceName.stream'));
      await app.pressByRole('checkbox', t('sound.ambienceName.chimes'));
      await app.pressButton(t('common.play'));
      await captureState('ambience');
      await app.pressButton(t('common.done'));
      await app.pressButton(t('shape.label'));
      await app.selectRadio(t('sound.noiseShortName.pink'));
      await app.setSlider(t('shape.trebleDb.label'), 0.25);
      await app.setSlider(t('shape.balance.label'), 0.4);
      await captureState('shape');
      await app.pressButton(t('common.done'));
      await captureState('playing');
      await app.pressButton(t('sounds.binaural'));
      await app.selectRadio(t('sound.binauralName.relax'));
      await captureState('binaural');
      await app.pressButton(t('common.done'));
      await captureState('no-headphones');
    },
  },
  {
    name: 'sounds-presets',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t } = app;
      const playPreset = t('common.playNamed', { name: 'Night rain' });
      const presetOptions = t('presets.options', { name: 'Night rain' });
      await app.openTab('Sounds');
      await scrollToButton(app, playPreset);
      await app.pressButton(playPreset);
      await captureState('playing');
      await app.selectRadio(t('sound.noiseShortName.brown'));
      await scrollToButton(app, presetOptions);
      await captureState('edited');
      await app.pressButton(presetOptions);
      await captureState('options');
      await app.pressButton(t('presets.folder.move'));
      await captureState('move');
      await app.pressButton(t('common.done'));
      await app.pressButton(t('presets.options', { name: 'Sleep' }));
      await app.pressButton(t('common.delete'));
      await captureState('delete-folder');
    },
  },
  {
    name: 'sounds-soundscapes',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t } = app;
      const name = t('sound.soundscapeName.summerNight');
      await app.pressButton(t('soundscapes.seeAll'));
      await app.pressButton(t('common.playNamed', { name }));
      await captureState('sheet');
      await app.pressButton(t('common.done'));
      await app.openTab('Sounds');
      await captureState('editor');
    },
  },
  {
    name: 'sounds-lapsed',
    options: { scenario: 'lapsed' },
    async visitStates(app, captureState) {
      const { t } = app;
      const playPreset = t('common.playNamed', { name: 'Night rain' });
      await app.openTab('Sounds');
      await scrollToButton(app, playPreset);
      await captureState('presets');
      await app.pressButton(playPreset);
      await app.pressButton(t('sounds.ambience'));
      await captureState('ambience');
    },
  },
];
