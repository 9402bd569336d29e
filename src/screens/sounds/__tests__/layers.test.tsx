import { screen } from '@testing-library/react-native';
import {
  dragSlider,
  pressButton,
  pressByRole,
  queryPaywall,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderSounds } from '../../../../dev/testing/renderSounds';

const HEADPHONE_HINT = 'Connect headphones to hear the beat.';

async function toggleAmbiences(...names: string[]) {
  await pressButton(/Ambience/);
  for (const name of names) {
    await pressByRole('checkbox', name);
  }
}

async function playPinkNoise() {
  const app = await renderSounds('newSubscriber');
  await pressButton('Play Pink noise');
  return app;
}

it.each([/Ambience/, /Binaural/])(
  '%s opens the Paywall for a free user',
  async name => {
    await renderSounds('free');

    await pressButton(name);

    expect(queryPaywall()).toBeOnTheScreen();
  },
);

describe('the ambience mixer', () => {
  it('plays each ambience at its own volume', async () => {
    const { getPlayingSound } = await renderSounds('newSubscriber');
    await toggleAmbiences('Stream', 'Chimes');
    await pressButton('Play');

    await dragSlider('Chimes', 0.25);

    expect(getPlayingSound()).toMatchObject({
      volume: 0.3,
      ambience: 'stream',
      ambienceVolume: 0.5,
      extraLayers: [{ ambience: 'chimes', ambienceVolume: 0.25 }],
    });
  });

  it('says why a fourth ambience stays off', async () => {
    await renderSounds('newSubscriber');

    await toggleAmbiences('Rain', 'Ocean', 'Stream', 'Wind');

    expect(screen.getByRole('checkbox', { name: 'Wind' })).not.toBeChecked();
    expect(
      screen.getByText('Three are on. Turn one off to add another.'),
    ).toBeOnTheScreen();
  });
});

describe('with Volume at 0%', () => {
  it('starts an ambience audibly', async () => {
    const { getPlayingSound } = await playPinkNoise();
    await dragSlider('Volume', 0);

    await toggleAmbiences('Rain');

    expect(getPlayingSound()).toMatchObject({
      volume: 0,
      ambienceVolume: 0.33,
    });
  });

  it('starts binaural beats audibly', async () => {
    const { getPlayingSound } = await playPinkNoise();
    await dragSlider('Volume', 0);
    await pressButton(/Binaural/);

    await selectRadio(/Relax/);

    expect(getPlayingSound()).toMatchObject({ volume: 0, binauralVolume: 0.2 });
  });

  it('starts a chosen noise type audibly', async () => {
    const { getPlayingSound } = await playPinkNoise();
    await dragSlider('Volume', 0);

    await selectRadio('Brown');

    expect(getPlayingSound()).toMatchObject({
      noiseType: 'brown',
      volume: 0.2,
    });
  });
});

describe('binaural beats', () => {
  it('have their own volume', async () => {
    const { getPlayingSound } = await playPinkNoise();
    await pressButton(/Binaural/);
    await selectRadio(/Relax/);

    await dragSlider('Beat volume', 0.45);

    expect(getPlayingSound()).toMatchObject({
      volume: 0.3,
      binauralVolume: 0.45,
    });
  });

  it('ask for headphones when a preset plays them on the speaker', async () => {
    await renderSounds('premium');

    await pressButton('Play Deep ocean');

    expect(screen.getByLabelText(HEADPHONE_HINT)).toBeOnTheScreen();
  });

  it('stop asking once headphones are connected', async () => {
    const { services } = await renderSounds('premium');
    await pressButton('Play Deep ocean');

    await runAndRender(() => services.audioRoute.connectHeadphones());

    expect(screen.queryByLabelText(HEADPHONE_HINT)).toBeNull();
  });
});

describe('after a lapse', () => {
  async function playLayeredPreset() {
    const app = await renderSounds('lapsed');
    await pressButton('Play Deep ocean');
    return app;
  }

  it('an ambience can be turned down', async () => {
    const { getPlayingSound } = await playLayeredPreset();
    await pressButton(/Ambience/);

    await dragSlider('Ocean', 0.1);

    expect(getPlayingSound()?.ambienceVolume).toBe(0.1);
  });

  it('an ambience can be turned off', async () => {
    const { getPlayingSound } = await playLayeredPreset();

    await toggleAmbiences('Ocean');

    expect(getPlayingSound()?.ambience).toBe('none');
  });

  it('binaural beats can be turned off', async () => {
    const { getPlayingSound } = await playLayeredPreset();
    await pressButton('Binaural');

    await selectRadio('Off');

    expect(getPlayingSound()?.binaural).toBe('none');
  });

  it('the mixer shows that mixing needs Premium', async () => {
    await playLayeredPreset();

    await pressButton(/Ambience/);

    expect(
      screen.getByText('Mixing these sounds needs Premium.'),
    ).toBeOnTheScreen();
  });

  it('another ambience opens the Paywall and stays off', async () => {
    const { getPlayingSound } = await playLayeredPreset();

    await toggleAmbiences('Rain');

    expect(queryPaywall()).toBeOnTheScreen();
    expect(getPlayingSound()?.extraLayers).toEqual([]);
  });
});
