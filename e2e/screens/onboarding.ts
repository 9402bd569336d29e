import type { ScreenFlow } from './ScreenFlow';

/** These questions have the layout and the options of the one before them. */
const REPEATED_LAYOUTS = ['focus', 'hearing', 'dizziness'];

export const onboardingFlows: ScreenFlow[] = [
  {
    name: 'welcome',
    options: { scenario: 'firstLaunch' },
    async visitStates(app, captureState) {
      await captureState('default');
      await app.pressButton(app.t('language.title'));
      await captureState('languages');
      await app.selectRadio(app.isRtl ? 'English' : 'العربية');
      await captureState('restart');
    },
  },
  {
    name: 'intake',
    options: { scenario: 'firstLaunch' },
    async visitStates(app, captureState) {
      const { t } = app;
      const answers = {
        duration: t('intake.duration.overOneYear'),
        character: t('intake.character.tone'),
        side: t('intake.side.left'),
        sleep: t('intake.impact.2'),
        focus: t('intake.impact.2'),
        onset: t('intake.yes'),
        hearing: t('intake.no'),
        dizziness: t('intake.no'),
      };
      await app.pressButton(t('welcome.start'));
      for (const [stateName, answer] of Object.entries(answers)) {
        await app.selectRadio(answer);
        if (!REPEATED_LAYOUTS.includes(stateName)) {
          await captureState(stateName);
        }
        await app.pressButton(t('common.continue'));
      }
      await captureState('advice');
      await app.pressByRole('checkbox', t('doctorAdvice.acknowledge'));
      await app.pressButton(t('common.continue'));
      await captureState('plan');
    },
  },
  {
    name: 'doctor-advice',
    options: { scenario: 'free' },
    async visitStates(app, captureState) {
      await app.openMoreItem(app.t('more.settings'));
      await app.pressButton(app.t('doctorAdvice.title'));
      await captureState('no-flags');
    },
  },
];
