import { screen } from '@testing-library/react-native';
import {
  dragSlider,
  getSlider,
  moveSlider,
  pressButton,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderSounds } from '../../../../dev/testing/renderSounds';
import { ResponseCurve } from '../../../components/charts/ResponseCurve';

/** The sliders count steps from their left end. */
const TONE_CENTER_STEP = 12;
const BALANCE_CENTER_STEP = 10;

/** Opens the sheet as a free user, while `noiseName` plays. */
async function openShapeSheet(noiseName = 'Pink') {
  const app = await renderSounds('free');
  await selectRadio(noiseName);
  await pressButton(/Shape/);
  await pressButton('Play');
  return app;
}

describe('the Shape sheet', () => {
  it('changes the noise around the notch', async () => {
    const { getPlayingSound } = await openShapeSheet('Notched');

    await selectRadio('Brown');

    expect(getPlayingSound()).toMatchObject({
      noiseType: 'notched',
      notchBase: 'brown',
    });
  });

  it('offers no notch base for a noise without a notch', async () => {
    await openShapeSheet('Pink');

    expect(screen.queryByText('Noise around the notch')).toBeNull();
  });

  it.each([
    ['Bass', 'bassDb'],
    ['Treble', 'trebleDb'],
  ] as const)('applies %s on release', async (label, field) => {
    const { getPlayingSound } = await openShapeSheet();

    await dragSlider(label, TONE_CENTER_STEP - 6);

    expect(getPlayingSound()?.[field]).toBe(-6);
  });

  it('redraws the curve but keeps the filter during a drag', async () => {
    const { getPlayingSound } = await openShapeSheet();

    await moveSlider('Treble', TONE_CENTER_STEP + 4);

    expect(
      screen.UNSAFE_getAllByType(ResponseCurve).at(-1)?.props.trebleDb,
    ).toBe(4);
    expect(getPlayingSound()?.trebleDb).toBe(0);
  });

  it('moves the playing sound to the left ear during a balance drag', async () => {
    const { getPlayingSound } = await openShapeSheet();

    await moveSlider('Balance', 0);

    expect(getPlayingSound()?.balance).toBe(-1);
  });

  it('announces the balance in words', async () => {
    await openShapeSheet();

    await dragSlider('Balance', BALANCE_CENTER_STEP + 2);

    expect(getSlider('Balance')).toHaveAccessibilityValue({
      text: 'Slightly right',
    });
  });

  it('resets every field', async () => {
    const { getPlayingSound } = await openShapeSheet('Notched');
    await selectRadio('Brown');
    await dragSlider('Bass', 0);
    await dragSlider('Treble', 0);
    await dragSlider('Balance', 0);

    await pressButton('Reset');

    expect(getPlayingSound()).toMatchObject({
      notchBase: 'white',
      bassDb: 0,
      trebleDb: 0,
      balance: 0,
    });
  });

  it('is saved in a free preset', async () => {
    const { findPreset } = await openShapeSheet();
    await dragSlider('Bass', TONE_CENTER_STEP + 3);
    await pressButton('Done');

    await pressButton(/Save preset/);
    await pressButton('Save');

    expect(findPreset('Pink noise')?.bassDb).toBe(3);
  });
});
