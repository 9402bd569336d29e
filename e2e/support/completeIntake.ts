import type { AppDriver } from './AppDriver';

/** Answers without a red flag, from Welcome to the plan. */
export async function completeIntake(app: AppDriver) {
  const { t } = app;
  const answers = [
    t('intake.duration.overOneYear'),
    t('intake.character.tone'),
    t('intake.side.both'),
    t('intake.impact.2'),
    t('intake.impact.1'),
    t('intake.no'),
    t('intake.no'),
    t('intake.no'),
  ];
  await app.pressButton(t('welcome.start'));
  for (const answer of answers) {
    await app.selectRadio(answer);
    await app.pressButton(t('common.continue'));
  }
}
