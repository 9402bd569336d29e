import type { AppDriver } from '../support/AppDriver';
import type { ScreenFlow } from './ScreenFlow';

/** Makes every sound fail to start. */
async function disableAudio({ page }: AppDriver) {
  await page.evaluate(() => {
    AudioContext.prototype.resume = () =>
      Promise.reject(new Error('The audio device is unavailable'));
    Object.defineProperty(AudioContext.prototype, 'state', {
      value: 'suspended',
    });
  });
}

/** Other buttons can show `text` too, but the mini player follows them. */
function pressMiniPlayer({ page }: AppDriver, text: string) {
  return page.getByRole('button', { name: text }).last().click();
}

function openSleepSoundPicker(app: AppDriver) {
  const name = app.t('sound.noiseName.pink');
  return app.pressButton(app.t('sleep.changeSound', { name }));
}

export const playerFlows: ScreenFlow[] = [
  {
    name: 'player',
    options: { scenario: 'premium' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.pressButton(t('sound.soundscapeName.blossomGarden'));
      await pressMiniPlayer(app, t('sound.soundscapeName.blossomGarden'));
      await captureState('playing');
      await app.pressButton(t('player.timer.title'));
      await app.selectRadio(t('units.minutes', { count: 60 }));
      await captureState('timer');
      await app.pressButton(t('common.done'));
      await app.pressButton(t('common.close'));
      await app.openTab('Sounds');
      await app.pressButton(t('sounds.binaural'));
      await app.selectRadio(t('sound.binauralName.relax'));
      await app.pressButton(t('common.done'));
      await app.openTab('Home');
      await app.pressButton(t('common.pause'));
      await captureState('mini-paused');
      await pressMiniPlayer(app, t('lockScreen.reason.user'));
      await captureState('five-layers');
    },
  },
  {
    name: 'player-failure',
    options: { scenario: 'free' },
    async visitStates(app, captureState) {
      app.allowLoggedErrors('playback.start');
      const { t } = app;
      await disableAudio(app);
      await app.pressButton(t('sleep.title'));
      await app.page.getByRole('button', { name: t('common.retry') }).waitFor();
      await captureState('sleep');
      await app.pressButton(t('common.close'));
      await app.openTab('Sounds');
      await app.selectRadio(t('sound.noiseShortName.white'));
      await app.pressButton(
        t('common.playNamed', { name: t('sound.noiseName.white') }),
      );
      await app.pressButton(t('player.reason.audioUnavailable'));
      await captureState('full');
    },
  },
  {
    name: 'sleep',
    options: { scenario: 'free' },
    async visitStates(app, captureState) {
      const { t } = app;
      await app.pressButton(t('sleep.title'));
      await captureState('playing');
      await openSleepSoundPicker(app);
      await captureState('sounds');
      await app.pressButton(t('common.done'));
      await app.selectRadio(t('sleep.allNight'));
      await app.setSlider(t('common.volume'), 0.04);
      await app.pressButton(t('player.quieter'));
      await captureState('all-night');
      await app.setSlider(t('common.volume'), 1);
      await captureState('volume-warning');
      await app.pressButton(t('common.volumeCap.cancel'));
      await app.pressButton(t('common.stop'));
      await captureState('ended');
    },
  },
];
