import type { ScreenFlow } from './ScreenFlow';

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
      for (const side of ['b', ...Array<'a'>(11).fill('a')] as const) {
        await app.pressButton(t(`guidedMatch.closer.${side}`));
      }
      await captureState('octave-check');
      for (const side of ['b', 'b', 'b'] as const) {
        await app.pressButton(t(`guidedMatch.closer.${side}`));
      }
      await captureState('result');
    },
  },
];
