import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

/** The answers at each frequency, left ear first: `y` for heard, `n` for not heard. */
const ANSWERS = 'yyny yyyny yyynn yynn yny ynn yynn yyny ynn nyy nnyn nnnnn';

const DEAF_EAR_ANSWERS = 'yny'.repeat(6) + 'nnnnn'.repeat(6);

/** Dispatches the clicks, since waiting out the touch delay of every trial would take a minute. */
async function answerTrials(app: AppDriver, answers: string) {
  await app.pressButton(app.t('calibration.start'));
  await app.pressButton(app.t('tune.ears.left'));
  for (const answer of answers.replaceAll(' ', '')) {
    const name = app.t(answer === 'y' ? 'intake.yes' : 'intake.no');
    await app.page
      .getByRole('button', { name, exact: true })
      .dispatchEvent('click');
  }
}

export const calibrationFlows: ScreenFlow[] = [
  {
    name: 'calibration',
    options: { scenario: 'newSubscriber' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openMoreItem(t('more.Calibration.title'));
      await captureState('intro');
      await app.pressButton(t('calibration.start'));
      await app.pressButton(t('tune.ears.right'));
      await captureState('channel-check');
      await app.pressButton(t('tune.ears.left'));
      await captureState('trial');
      await app.pressButton(t('common.cancel'));
      await captureState('cancel');
      await app.page.evaluate(() =>
        navigator.mediaDevices.dispatchEvent(new Event('devicechange')),
      );
      await captureState('voided');
      await answerTrials(app, DEAF_EAR_ANSWERS);
      await captureState('unheard');
      await app.pressButton(t('calibration.repeat'));
      await answerTrials(app, ANSWERS);
      await app.pressButton(t('calibration.after'));
      await captureState('result');
      await app.pressButton(t('calibration.reset'));
      await captureState('reset');
    },
  },
  {
    name: 'no-headphones',
    options: { scenario: 'newSubscriber', output: 'speaker' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.openMoreItem(t('more.Calibration.title'));
      await captureState('calibration');
    },
  },
];
