import type { ScreenFlow } from './ScreenFlow';

export const programsFlows: ScreenFlow[] = [
  {
    name: 'programs',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openTab('Programs');
      await captureState('list');
      await app.pressButton(t('lessons.switchingAttention.title'));
      await captureState('in-progress');
      await app.pressButton(t('programs.openDay', { dayNumber: 4 }));
      await captureState('exercise-day');
      await app.pressButton(t('programs.markDone'));
      await captureState('day-completed');
      await app.pressButton(t('common.close'));
      await captureState('done-for-today');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('programs.name.sleepReset'));
      await captureState('completed');
      await app.pressButton(t('programs.restart.action'));
      await captureState('restart');
    },
  },
  {
    name: 'programs-new',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openTab('Programs');
      await captureState('list');
      await app.pressButton(t('programs.tagline.habituation'));
      await captureState('not-started');
      await app.pressButton(t('programs.openDay', { dayNumber: 1 }));
      await captureState('journal-day');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('lessons.attentionAndThreat.title'));
      await app.pressButton(
        t('common.playNamed', { name: t('sound.noiseName.pink') }),
      );
      await captureState('listen-day');
    },
  },
  {
    name: 'programs-locked',
    options: { scenario: 'free' },
    async visitStates(app, captureState) {
      await app.openTab('Programs');
      await captureState('default');
    },
  },
];
