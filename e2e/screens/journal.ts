import type { ScreenFlow } from './ScreenFlow';

export const journalFlows: ScreenFlow[] = [
  {
    name: 'journal-premium',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t, page } = app;
      await app.openTab('Journal');
      await app.selectRadio(t('journal.pastEntries'));
      await app.pressButton(t('journal.calendar.previousMonth'));
      await captureState('calendar');
      await app.pressButton(t('journal.calendar.goToDate'));
      await captureState('date');
      await app.pressButton(t('common.done'));
      await captureState('selected-day');
      const searchField = page.getByLabel(t('journal.search.label'));
      await searchField.fill('concert');
      await captureState('no-results');
      await searchField.fill('rain');
      await app.pressButton('Rain helped');
      await app.setSlider(t('journal.metric.distress.name'), 0.9);
      await captureState('entry');
      await app.pressButton(t('journal.discard'));
      await captureState('discard');
      await app.pressButton(t('journal.keepEditing'));
      await app.pressButton(t('journal.delete'));
      await captureState('delete');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('common.back'));
      await captureState('draft');
    },
  },
  {
    name: 'journal-new',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      const { t, page } = app;
      await app.openTab('Journal');
      await captureState('empty');
      await app.selectRadio(t('journal.pastEntries'));
      await captureState('no-entries');
      await app.selectRadio(t('journal.today'));
      await app.setSlider(t('journal.metric.distress.name'), 0.3);
      await app.setSlider(t('journal.metric.mood.name'), 0.7);
      await app.pressByRole('checkbox', t('journal.tag.exercise'));
      await page.getByRole('textbox').fill('Barely noticed it on my walk.');
      await app.pressButton(t('journal.tags.own'));
      await page.getByLabel(t('journal.tags.name')).fill('Garden');
      await captureState('own-tag');
      await app.pressButton(t('journal.tags.add'));
      await app.pressButton(t('journal.saveToday'));
      await captureState('saved');
    },
  },
  {
    name: 'journal-late-night',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      await app.page.clock.setSystemTime(new Date().setHours(1));
      await app.openTab('Journal');
      await captureState('offer');
      await app.pressButton(app.t('journal.recordYesterday'));
      await app.pressButton(app.t('common.save'));
      await captureState('empty-form');
    },
  },
  {
    name: 'journal-free',
    options: { scenario: 'free' },
    async visitStates(app, captureState) {
      await app.openTab('Journal');
      await captureState('locked');
    },
  },
];
