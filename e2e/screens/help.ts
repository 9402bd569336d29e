import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

async function openHelpItem(app: AppDriver, name: string) {
  await app.pressButton(app.t('help.title'));
  await app.pressButton(name);
}

export const helpFlows: ScreenFlow[] = [
  {
    name: 'help',
    options: { scenario: 'firstLaunch' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.pressButton(t('help.title'));
      await captureState('default');
      await app.pressButton(t('help.nextCard'));
      await app.pressButton(t('help.sound.title'));
      await captureState('playing');
      await app.pressButton(t('help.breathe'));
      await captureState('breathing');
      await app.pressButton(t('common.close'));
      await app.pressButton(t('common.close'));
      await captureState('welcome-with-sound');
    },
  },
  {
    name: 'help-talk',
    options: { scenario: 'free', region: 'GB', links: 'fail' },
    async visitStates(app, captureState) {
      const { t } = app;
      await openHelpItem(app, t('talk.title'));
      await captureState('default');
      app.allowLoggedErrors('systemLinks.openUrl');
      await app.pressButton('116 123');
      await captureState('call-failed');
      await app.pressButton(t('talk.regionTitle'));
      await captureState('regions');
      await app.selectRadio(t('talk.region.JP'));
      await captureState('caveats');
      await app.pressButton(t('talk.regionTitle'));
      await app.selectRadio(t('talk.region.ZZ'));
      await captureState('no-numbers');
    },
  },
  {
    name: 'help-learn',
    options: { scenario: 'free' },
    async visitStates(app, captureState) {
      const { t } = app;
      await openHelpItem(app, t('learn.open'));
      await captureState('list');
      await app.pressButton(t('learn.article.newToTinnitus'));
      await captureState('article');
    },
  },
  {
    name: 'help-amber',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.pressButton(t('sleep.title'));
      await app.pressButton(t('help.title'));
      await captureState('default');
      await app.pressButton(t('help.breathe'));
      await captureState('breathing');
      await app.pressButton(t('common.close'));
      await app.pressButton(t('learn.open'));
      await captureState('learn');
      await app.pressButton(t('learn.article.sleep'));
      await captureState('article');
      await app.pressButton(t('doctorAdvice.title'));
      await captureState('doctor-advice');
      await app.pressButton(t('talk.title'));
      await captureState('talk');
    },
  },
];
