import type { ScreenFlow } from './ScreenFlow';

/** The answers at each frequency, left ear first: `y` for heard, `n` for not heard. */
const ANSWERS = 'yyny yyyny yyynn yynn yny ynn yynn yyny ynn nyy nnyn nnnnn';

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
      await app.page.evaluate(() =>
        navigator.mediaDevices.dispatchEvent(new Event('devicechange')),
      );
      await captureState('voided');
      await app.pressButton(t('calibration.start'));
      await app.pressButton(t('tune.ears.left'));
      for (const answer of ANSWERS.replaceAll(' ', '')) {
        await app.pressButton(t(answer === 'y' ? 'intake.yes' : 'intake.no'));
      }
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
      await app.openTab('Sounds');
      await app.pressButton(t('sounds.binaural'));
      await captureState('binaural');
      await app.pressButton(t('common.done'));
      await app.openTab('Home');
      await app.openMoreItem(t('more.Calibration.title'));
      await captureState('calibration');
    },
  },
];
