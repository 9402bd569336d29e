import { screen } from '@testing-library/react-native';
import { findRerenderedTexts } from '../../../../dev/testing/findRerenderedTexts';
import {
  advancePlayback,
  dragSlider,
  moveSlider,
  openTab,
  pressButton,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { renderSounds } from '../../../../dev/testing/renderSounds';
import { ResponseCurve } from '../../../components/charts/ResponseCurve';
import { getNoiseSound } from '../../../playback/playbackSelectors';
import { updateSelectedSound } from '../../../state/selectionActions';

describe('the shown sound', () => {
  it('becomes audible with the play button', async () => {
    const { services } = await renderSounds('free');

    await pressButton(/Play Pink noise/);
    await advancePlayback(services, 3);

    expect(services.audioOutput.getOutputGain()).toBeGreaterThan(0);
  });

  it('changes type while it plays', async () => {
    const { getPlayingSound } = await renderSounds('free');
    await pressButton(/Play Pink noise/);

    await selectRadio('Brown');

    expect(getPlayingSound()?.noiseType).toBe('brown');
  });

  it('follows a volume drag before anything is saved', async () => {
    const { getPlayingSound, store } = await renderSounds('free');
    await pressButton(/Play Pink noise/);

    await moveSlider('Volume', 0.5);

    expect(getPlayingSound()?.volume).toBe(0.5);
    expect(store.getState().settings.editorSelection.sound.volume).toBe(0.3);
  });

  it('re-renders only the slider’s labels during a volume drag', async () => {
    await renderSounds('premium');
    await pressButton(/Play Notched noise/);

    expect(await findRerenderedTexts(() => moveSlider('Volume', 0.5))).toEqual([
      'Volume',
      '50%',
    ]);
  });

  it('redraws the curve but keeps the filter during a width drag', async () => {
    const { getPlayingSound } = await renderSounds('premium');
    await pressButton(/Play Notched noise/);

    await moveSlider('Notch width', 2);

    expect(screen.UNSAFE_getByType(ResponseCurve).props.notchWidthOct).toBe(2);
    expect(getPlayingSound()?.notchWidthOct).toBe(1);
  });

  it('retunes when the width slider is released', async () => {
    const { getPlayingSound } = await renderSounds('premium');
    await pressButton(/Play Notched noise/);

    await dragSlider('Notch width', 2);

    expect(getPlayingSound()?.notchWidthOct).toBe(2);
  });

  it('restarts its countdown with a new timer', async () => {
    const { playback } = await renderSounds('free');
    await pressButton(/Play Pink noise/);

    await pressButton(/Timer/);
    await selectRadio('45 min');

    expect(playback.getRemainingSec()).toBe(2700);
  });

  it('can be edited without affecting Sleep Mode', async () => {
    const { playback } = await renderApp();
    await pressButton(/^Sleep Mode/);
    await pressButton('Close and keep playing');
    await openTab('Sounds');

    await dragSlider('Volume', 0.7);

    expect(getNoiseSound(playback.stateStore.getState())?.volume).toBe(0.3);
  });
});

describe('the pitch', () => {
  it('is labeled as the user’s after a match', async () => {
    await renderSounds('premium');

    expect(screen.getByText('Your pitch · 6,000 Hz')).toBeOnTheScreen();
  });

  it('is labeled as a default without a match', async () => {
    await renderSounds('free');

    await selectRadio('Notched');

    expect(screen.getByText('Default pitch · 4,000 Hz')).toBeOnTheScreen();
  });

  it('links to Tune without a match', async () => {
    await renderSounds('free');
    await selectRadio('Notched');

    await pressButton('Find my pitch');

    expect(screen.getByRole('tab', { name: 'Tune' })).toBeSelected();
  });

  it('is shown per ear when the ears differ', async () => {
    const app = await renderSounds('premium');

    await runAndRender(() =>
      updateSelectedSound(app, 'sounds', { leftCenterHz: 3000 }),
    );

    expect(screen.getByText('Left · 3,000 Hz')).toBeOnTheScreen();
    expect(screen.getByText('Right · 6,000 Hz')).toBeOnTheScreen();
  });
});
