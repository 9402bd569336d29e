import type { ScreenFlow } from './ScreenFlow';

export const errorFlows: ScreenFlow[] = [
  {
    name: 'error',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      app.allowLoggedErrors('render');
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
