import { screen } from '@testing-library/react-native';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import {
  openTab,
  pressButton,
  runAndRender,
  selectRadio,
  typePitch,
} from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { getMatchedPitches } from '../../../domain/hearing/pitchMatch';

async function openTune(options?: TestOptions) {
  const app = await renderApp(options);
  await openTab('Tune');
  return app;
}

describe('saving a match', () => {
  async function setEarPitches() {
    const app = await openTune({ scenario: 'newSubscriber' });
    await selectRadio('Left');
    await typePitch('7000');
    await selectRadio('Right');
    await typePitch('9000');
    return {
      ...app,
      getPitches: () => getMatchedPitches(app.store.getState().profile),
    };
  }

  it('keeps both ears’ pitches when "Both ears" is selected but untouched', async () => {
    const { getPitches } = await setEarPitches();
    await selectRadio('Both ears');

    await pressButton('Save match');

    expect(getPitches()).toEqual({ both: null, left: 7000, right: 9000 });
  });

  it('for one ear stores no pitch for the other', async () => {
    const { store } = await openTune({ scenario: 'newSubscriber' });
    await selectRadio('Left');
    await typePitch('5000');

    await pressButton('Save match');

    expect(getMatchedPitches(store.getState().profile)).toEqual({
      both: null,
      left: 5000,
      right: null,
    });
  });

  it('for one ear keeps the earlier match for the other', async () => {
    const { store } = await openTune({ scenario: 'premium' });
    await selectRadio('Left');
    await typePitch('5000');

    await pressButton('Save match');

    expect(getMatchedPitches(store.getState().profile)).toEqual({
      both: 6000,
      left: 5000,
      right: null,
    });
  });

  describe('for both ears, over per-ear pitches and after a lapse,', () => {
    async function saveSharedPitch() {
      const app = await setEarPitches();
      await pressButton('Save match');
      await runAndRender(() => app.services.billing.revokeSubscription());
      await openTab('Tune');
      await typePitch('5000');
      await pressButton('Save match');
      return app;
    }

    it('stores nothing until the question is answered', async () => {
      const { getPitches } = await saveSharedPitch();

      expect(getPitches()).toEqual({ both: null, left: 7000, right: 9000 });
    });

    it('replaces them on "Use one pitch"', async () => {
      const { getPitches } = await saveSharedPitch();

      await pressButton('Use one pitch');

      expect(getPitches()).toEqual({ both: 5000, left: null, right: null });
    });

    it('keeps them on "Keep each ear’s pitch"', async () => {
      const { getPitches } = await saveSharedPitch();

      await pressButton('Keep each ear’s pitch');

      expect(getPitches()).toEqual({ both: 5000, left: 7000, right: 9000 });
    });
  });

  it('refuses the default pitch when it is untouched and unheard', async () => {
    const { store } = await openTune();

    await pressButton('Save match');

    expect(store.getState().profile.matchedFreqHz).toBeNull();
  });

  it('accepts the default pitch once it has been heard', async () => {
    const { store } = await openTune();
    await pressButton('Play the tone');

    await pressButton('Save match');

    expect(store.getState().profile.matchedFreqHz).toBe(4000);
  });

  it('keeps the tone type across a restart', async () => {
    const { services } = await openTune();
    await selectRadio('Narrowband');
    await typePitch('5000');
    await pressButton('Save match');

    await restartApp(services);
    await openTab('Tune');

    expect(screen.getByRole('radio', { name: 'Narrowband' })).toBeChecked();
  });

  async function saveOverTunedPreset() {
    const { store } = await openTune({ scenario: 'premium' });
    await typePitch('8000');
    await pressButton('Save match');
    return () =>
      store.getState().presets.find(({ name }) => name === 'At my desk')
        ?.centerHz;
  }

  it('retunes a preset on "Use my new pitch"', async () => {
    const getPresetCenterHz = await saveOverTunedPreset();

    await pressButton('Use my new pitch');

    expect(getPresetCenterHz()).toBe(8000);
  });

  it('keeps a preset on "Keep as they are"', async () => {
    const getPresetCenterHz = await saveOverTunedPreset();

    await pressButton('Keep as they are');

    expect(getPresetCenterHz()).toBe(6000);
  });
});
