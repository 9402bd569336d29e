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
    },
  },
];
