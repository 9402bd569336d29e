import type { ScreenFlow } from './ScreenFlow';

export const homeFlows: ScreenFlow[] = [
  {
    name: 'home-free',
    options: { scenario: 'free' },
    async visitStates(app, captureState) {
      await captureState('default');
      await app.pressButton(app.t('more.title'));
      await captureState('more');
      await app.pressButton(app.t('more.plan'));
      await captureState('plan');
      await app.pressButton(app.t('plan.skip'));
      await captureState('skipped-step');
    },
  },
  {
    name: 'home-premium',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      await captureState('default');
      await app.openMoreItem(app.t('more.plan'));
      await captureState('plan');
    },
  },
  {
    name: 'home-lapsed',
    options: { scenario: 'lapsed' },
    async visitStates(_app, captureState) {
      await captureState('program-suggestion');
    },
  },
];
