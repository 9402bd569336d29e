import { screen } from '@testing-library/react-native';
import { createExclusions } from '../../../../dev/testing/createExclusions';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import {
  pressButton,
  queryPaywall,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { NOISE_TYPES } from '../../../domain/schemas/sound';
import { getOriginNoiseSource } from '../../../playback/playbackSelectors';
import { getOutputSound } from '../../../playback/sourceVolume';
import { setSoundExcluded } from '../../../state/reliefActions';

async function openSoundPicker(options: TestOptions) {
  const app = await renderApp(options);
  await pressButton(/^Sleep Mode/);
  await pressButton(/Change sound/);
  return {
    ...app,
    getSource: () =>
      getOriginNoiseSource(app.playback.stateStore.getState(), 'sleep'),
  };
}

describe('the sound of Sleep Mode', () => {
  it('is rain after three taps', async () => {
    const { getSource } = await openSoundPicker({ scenario: 'newSubscriber' });

    await selectRadio(/Cabin rain/);

    expect(getSource()?.sound.ambience).toBe('rain');
  });

  it('keeps its level when plain noise follows a mix without noise', async () => {
    const { getSource } = await openSoundPicker({ scenario: 'newSubscriber' });
    await selectRadio(/Summer night/);

    await selectRadio('Brown noise');

    expect(getOutputSound(getSource()!).volume).toBeCloseTo(0.3);
  });

  it('stays the same when a free user is shown the Paywall for a soundscape', async () => {
    const { getSource } = await openSoundPicker({ scenario: 'free' });

    await selectRadio(/Cabin rain/);

    expect(queryPaywall()).toBeOnTheScreen();
    expect(getSource()?.presetId).toBeNull();
  });

  it('can be brought back without Premium', async () => {
    const { getSource } = await openSoundPicker({
      scenario: 'free',
      data: { relief: createExclusions('white') },
    });

    await pressButton('Bring back');
    await selectRadio('White noise');

    expect(getSource()?.sound.noiseType).toBe('white');
  });

  it('does not start when every noise is excluded', async () => {
    const { getSource } = await openSoundPicker({
      data: { relief: createExclusions(...NOISE_TYPES) },
    });

    expect(getSource()).toBeNull();
  });
});

describe('after the noise in the sound of Sleep Mode is excluded', () => {
  async function excludeNoiseOfCabinRain() {
    const app = await openSoundPicker({ scenario: 'newSubscriber' });
    await selectRadio(/Cabin rain/);
    await pressButton('Done');
    await pressButton('Close and keep playing');
    await runAndRender(() => setSoundExcluded(app, 'brown', true));
    return app;
  }

  it('stops', async () => {
    const { getSource } = await excludeNoiseOfCabinRain();

    expect(getSource()).toBeNull();
  });

  it('names and plays another noise', async () => {
    const { getSource } = await excludeNoiseOfCabinRain();

    await pressButton(/^Pink noise · 30/);

    expect(getSource()?.sound.noiseType).toBe('pink');
  });

  it('names the sound that was replaced', async () => {
    await excludeNoiseOfCabinRain();

    await pressButton(/^Sleep Mode/);

    expect(screen.getByText('Cabin rain is set aside')).toBeOnTheScreen();
  });

  it('returns to the chosen sound once the noise is brought back', async () => {
    const app = await excludeNoiseOfCabinRain();
    await runAndRender(() => setSoundExcluded(app, 'brown', false));

    await pressButton(/^Sleep Mode/);

    expect(app.getSource()?.presetId).toBe('soundscape.cabinRain');
  });
});
