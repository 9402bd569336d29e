import type { ScreenFlow } from './ScreenFlow';

export const homeFlows: ScreenFlow[] = (['free', 'premium'] as const).map(
  scenario => ({
    name: `home-${scenario}`,
    options: { scenario },
    async visitStates(app, captureState) {
      await captureState('default');
      await app.pressButton(app.t('more.title'));
      await captureState('more');
      await app.pressButton(app.t('more.plan'));
      await captureState('plan');
      if (scenario === 'free') {
        await app.pressButton(app.t('plan.skip'));
        await captureState('skipped-step');
      }
    },
  }),
);
