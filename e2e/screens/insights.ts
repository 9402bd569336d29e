import type { ScreenFlow } from './ScreenFlow';

export const insightsFlows: ScreenFlow[] = [
  {
    name: 'insights-premium',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openMoreItem(t('more.Insights.title'));
      await app.setSlider(t('insights.chart'), 0.4);
      await captureState('default');
      await app.pressButton(t('insights.history.title'));
      await captureState('history');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('insights.export.open'));
      await app.pressButton(t('insights.export.addQuestion'));
      await captureState('export');
    },
  },
  {
    name: 'insights-ten-years',
    options: { scenario: 'tenYearHistory' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openMoreItem(t('more.Insights.title'));
      await app.selectRadio(t('insights.period.all.shortName'));
      await captureState('all');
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
      await app.setSlider(t('journal.metric.distress.name'), 0.6);
      await app.pressButton(t('common.save'));
      await captureState('first-entry');
      await app.pressButton(t('insights.history.title'));
      await captureState('history');
    },
  },
];
