import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

async function repeatAnswer(
  app: AppDriver,
  side: 'a' | 'b',
  answerCount: number,
) {
  for (let index = 0; index < answerCount; index++) {
    await app.pressButton(app.t(`guidedMatch.closer.${side}`));
  }
}

export const tuneFlows: ScreenFlow[] = [
  {
    name: 'tune',
    options: { scenario: 'lapsed' },
    async visitStates(app, captureState) {
      const { page, t } = app;
      await app.openTab('Tune');
      await captureState('default');
      await app.pressButton(t('tune.entry.title'));
      await page.getByRole('textbox').fill('20');
      await app.pressButton(t('common.done'));
      await captureState('entry-error');
      await page.getByRole('textbox').fill('12500');
      await app.pressButton(t('common.done'));
      await app.pressButton(t('tune.playTone'));
      await captureState('playing');
      await app.pressButton(t('tune.save'));
      await captureState('retune');
    },
  },
  {
    name: 'guided-match',
    options: { scenario: 'free' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openTab('Tune');
      await app.pressButton(t('tune.guided'));
      await app.pressButton(t('guidedMatch.sound.a'));
      await captureState('comparison');
      await repeatAnswer(app, 'b', 1);
      await repeatAnswer(app, 'a', 11);
      await captureState('octave-check');
      await repeatAnswer(app, 'b', 3);
      await captureState('result');
      await app.pressButton(t('common.close'));
      await captureState('close');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('guidedMatch.restart'));
      for (let index = 0; index < 5; index++) {
        await app.pressButton(t('guidedMatch.inaudible'));
      }
      await captureState('unheard');
    },
  },
  {
    name: 'tune-first',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openTab('Sounds');
      await app.pressButton(
        t('common.playNamed', { name: t('sound.noiseName.pink') }),
      );
      await app.openTab('Tune');
      await captureState('mini-player');
      for (const ear of ['left', 'both'] as const) {
        await app.selectRadio(t(`tune.ears.${ear}`));
        await app.setSlider(t('tune.pitch'), ear === 'left' ? 0.8 : 0.7);
      }
      await app.pressButton(t('tune.save'));
      await captureState('replace');
    },
  },
];
