import type { ScreenFlow } from './ScreenFlow';

export const insightsFlows: ScreenFlow[] = [
  {
    name: 'insights-premium',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openMoreItem(t('more.Insights.title'));
      await captureState('default');
      await app.pressButton(t('insights.history.title'));
      await captureState('history');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('insights.export.open'));
      await captureState('export');
    },
  },
  {
    name: 'insights-new',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openMoreItem(t('more.Insights.title'));
      await captureState('empty');
      await app.pressButton(t('insights.addEntry'));
      await app.setSlider(t('journal.metric.loudness.name'), 0.8);
      await app.pressButton(t('common.save'));
      await captureState('first-entry');
      await app.pressButton(t('insights.history.title'));
      await captureState('history');
    },
  },
];
