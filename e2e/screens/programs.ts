import { PLAN_TEXT_FIELDS } from '../../src/domain/programs/flareUpPlan';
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
      await app.page
        .getByRole('textbox')
        .fill(t('exercises.question.nextActivity.example'));
      await captureState('journal-day');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('lessons.lookingAhead.title'));
      await captureState('recalled-answer');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('lessons.attentionAndThreat.title'));
      await app.pressButton(
        t('common.playNamed', { name: t('sound.noiseName.pink') }),
      );
      await captureState('listen-day');
    },
  },
  {
    name: 'programs-night',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      const { t, page } = app;
      await page.clock.setSystemTime(
        await page.evaluate(() => new Date().setHours(24, 30)),
      );
      await app.openTab('Programs');
      await app.pressButton(t('programs.tagline.sleepReset'));
      await app.pressButton(t('lessons.nightSound.title'));
      await captureState('contrast-diagram');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('lessons.worryTime.title'));
      await captureState('steps-diagram');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('programs.openDay', { dayNumber: 1 }));
      await app.pressButton(t('programs.markDone'));
      await captureState('date-question');
      await app.pressButton(t('programs.lateNight.yesterday'));
      await captureState('counted-for-yesterday');
    },
  },
  {
    name: 'programs-flare-up',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      const { t, page } = app;
      await app.openTab('Programs');
      await app.pressButton(t('programs.tagline.habituation'));
      await app.pressButton(t('lessons.flareUpPlan.title'));
      await app.pressButton(t('flareUpPlan.invitation'));
      await captureState('empty-editor');
      for (const field of PLAN_TEXT_FIELDS) {
        await page
          .getByRole('textbox', { name: t(`flareUpPlan.${field}.label`) })
          .fill(t(`flareUpPlan.${field}.placeholder`));
      }
      await app.pressButton(t('flareUpPlan.sound.choose'));
      await app.selectRadio(t('sound.noiseName.notched'));
      await captureState('editor');
      await app.pressButton(t('common.done'));
      await captureState('lesson');
      await app.pressButton(t('common.back'));
      await app.pressButton(t('common.back'));
      await app.openTab('Home');
      await app.pressButton(t('relief.quick.title'));
      await captureState('quick-relief');
      await app.pressButton(t('common.close'));
      await app.pressButton(t('sleep.title'));
      await app.pressButton(t('help.title'));
      await captureState('sleep-help');
      await app.pressButton(t('flareUpPlan.edit'));
      await captureState('sleep-editor');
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
