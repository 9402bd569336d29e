import type { ScreenFlow } from './ScreenFlow';

export const reliefFlows: ScreenFlow[] = [
  {
    name: 'relief',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.pressButton(t('relief.quick.title'));
      await captureState('quick');
      await app.pressButton(t('common.close'));
      await captureState('home-playing');
      await app.openMoreItem(t('more.ReliefEngine.title'));
      await app.pressButton(
        t('relief.candidate.a', { name: t('sound.noiseName.narrowband') }),
      );
      await captureState('ranking');
      await app.pressButton(t('relief.worse'));
      await app.pressButton(t('relief.change.b'));
      await captureState('swap');
    },
  },
  {
    name: 'relief-new',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openMoreItem(t('more.ReliefEngine.title'));
      await captureState('empty');
      for (let excludedCount = 0; excludedCount < 5; excludedCount++) {
        await app.pressButton(t('relief.worse'));
      }
      await captureState('soundscapes');
      for (let excludedCount = 0; excludedCount < 3; excludedCount++) {
        await app.pressButton(t('relief.worse'));
      }
      await captureState('excluded');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('common.back'));
      await app.pressButton(t('sleep.title'));
      await captureState('sleep');
    },
  },
];
