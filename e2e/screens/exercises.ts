import { EXERCISES } from '../../src/domain/exercises/exercise';
import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

async function openExerciseList(app: AppDriver) {
  await app.openTab('Programs');
  await app.selectRadio(app.t('exercises.title'));
}

export const exercisesFlows: ScreenFlow[] = [
  {
    name: 'exercises',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      const { t, page } = app;
      await openExerciseList(app);
      await captureState('list');
      await app.pressButton(t('exercises.records.title'));
      await captureState('no-records');
      await app.pressButton(t('exercises.records.emptyAction'));
      await app.pressButton(t('exercises.name.reframing'));
      await captureState('first-step');
      for (const [index, id] of EXERCISES.reframing.questionIds.entries()) {
        if (index > 0) {
          await app.pressButton(t('common.continue'));
        }
        await page
          .getByRole('textbox', { name: t(`exercises.question.${id}.title`) })
          .fill(t(`exercises.question.${id}.example`));
      }
      await captureState('last-step');
      await app.pressButton(t('exercises.discard.action'));
      await captureState('discard');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('common.save'));
      await captureState('saved');
      await app.pressButton(t('common.close'));
      await app.pressButton(t('exercises.records.title'));
      await captureState('records');
      await app.pressButton(t('exercises.question.fairerThought.example'));
      await captureState('record');
      await app.pressButton(t('common.delete'));
      await captureState('delete');
    },
  },
  {
    name: 'exercises-relaxation',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t } = app;
      await openExerciseList(app);
      await app.pressButton(t('exercises.name.muscleRelaxation'));
      await captureState('intro');
      await app.pressButton(t('exercises.relaxation.start'));
      await captureState('running');
    },
  },
  {
    name: 'exercises-breathing',
    options: { scenario: 'newSubscriber', storage: 'full' },
    async visitStates(app, captureState) {
      const { t, page } = app;
      await app.openMoreItem(t('more.Exercises.title'));
      await captureState('list');
      await app.pressButton(t('exercises.name.relaxedBreathing'));
      await captureState('running');
      await app.pressButton(t('common.pause'));
      await captureState('paused');
      await app.pressButton(t('exercises.pacer.finish'));
      await page
        .getByRole('textbox')
        .fill(t('exercises.question.afterRelaxing.example'));
      await captureState('save-failed');
      await app.pressButton(t('common.close'));
      await captureState('leave');
    },
  },
];
