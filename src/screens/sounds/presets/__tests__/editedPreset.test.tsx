import { screen } from '@testing-library/react-native';
import {
  advancePlayback,
  dragSlider,
  pressButton,
  selectRadio,
} from '../../../../../dev/testing/interactions';
import { renderSounds } from '../../../../../dev/testing/renderSounds';

const SAVED_VOLUME = 0.25;
const EDITED_VOLUME = 0.78;

/** Plays a preset with a 30-minute timer, and raises its volume. */
async function editPreset() {
  const app = await renderSounds('premium');
  await pressButton('Play Quiet evening');
  await dragSlider('Volume', EDITED_VOLUME);
  return app;
}

describe('an edited preset', () => {
  it('says so on its row after a pause', async () => {
    await editPreset();

    await pressButton('Pause');

    expect(
      screen.getByRole('button', { name: 'Play Quiet evening (edited)' }),
    ).toHaveTextContent(/Edited/);
  });

  it('returns to its saved volume with Revert', async () => {
    const { getPlayingSound } = await editPreset();

    await pressButton('Revert');

    expect(getPlayingSound()?.volume).toBe(SAVED_VOLUME);
  });

  it('keeps its countdown when a volume is reverted', async () => {
    const { playback, services } = await editPreset();
    await advancePlayback(services, 60);

    await pressButton('Revert');

    expect(playback.getRemainingSec()).toBeCloseTo(1740, 0);
  });

  it('returns to its saved timer with Revert', async () => {
    const { playback } = await editPreset();
    await pressButton(/Timer/);
    await selectRadio('90 min');
    await pressButton('Done');

    await pressButton('Revert');

    expect(playback.getRemainingSec()).toBe(1800);
  });

  it('takes the edits with Save changes', async () => {
    const { findPreset } = await editPreset();

    await pressButton('Save changes');

    expect(findPreset('Quiet evening')?.volume).toBe(EDITED_VOLUME);
  });

  it('is restored by Undo, while the edited sound keeps playing', async () => {
    const { findPreset, getPlayingSound } = await editPreset();
    await pressButton('Save changes');

    await pressButton('Undo');

    expect(findPreset('Quiet evening')?.volume).toBe(SAVED_VOLUME);
    expect(getPlayingSound()?.volume).toBe(EDITED_VOLUME);
  });

  it('plays as saved once the edited sound is detached from it', async () => {
    const { getPlayingSound } = await editPreset();
    await pressButton('Keep this sound without changing the preset');

    await pressButton('Play Quiet evening');

    expect(getPlayingSound()?.volume).toBe(SAVED_VOLUME);
  });
});
