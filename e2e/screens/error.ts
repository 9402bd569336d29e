import type { ScreenFlow } from './ScreenFlow';

export const errorFlows: ScreenFlow[] = [
  {
    name: 'error',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      app.allowLoggedErrors('render');
      await app.pressButton(app.t('relief.quick.title'));
      await app.pressButton(app.t('common.close'));
      // The Journal tab then throws while it formats today's date.
      await app.page.evaluate(() =>
        Reflect.deleteProperty(Intl, 'DateTimeFormat'),
      );
      await app.openTab('Journal');
      await app.page.getByText(app.t('common.error.title')).waitFor();
      await captureState('default');
    },
  },
];
