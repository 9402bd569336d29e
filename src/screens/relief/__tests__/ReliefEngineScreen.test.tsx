import { screen } from '@testing-library/react-native';
import { createExclusions } from '../../../../dev/testing/createExclusions';
import type { TestOptions } from '../../../../dev/testing/createTestServices';
import {
  dragSlider,
  openMoreItem,
  pressButton,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openReliefEngine(options?: TestOptions) {
  const app = await renderApp({ scenario: 'newSubscriber', ...options });
  await openMoreItem('Relief Engine');
  return app;
}

describe('ReliefEngineScreen', () => {
  it('plays B at the volume that was set for A', async () => {
    const { playback } = await openReliefEngine();
    await pressButton('Play A · Pink noise');
    await dragSlider('Volume', 0.5);

    await pressButton('Play B · Brown noise');

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      sound: { noiseType: 'brown' },
      masterVolume: 0.5,
    });
  });

  it('marks a rank as early after one trial', async () => {
    await openReliefEngine();

    await pressButton('B helps more');

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(
      /Brown noise.*Early result · Chosen 1 of 1/,
    );
  });

  it('stops a sound that makes it worse', async () => {
    const { playback } = await openReliefEngine();
    await pressButton('Play A · Pink noise');

    await pressButton('Pink noise · This makes it worse');

    expect(playback.stateStore.getState().status).toBe('stopped');
  });

  it('no longer proposes a sound that makes it worse', async () => {
    await openReliefEngine();

    await pressButton('Pink noise · This makes it worse');

    expect(screen.getByText('A · Brown noise')).toBeOnTheScreen();
  });

  it('proposes an excluded sound again once it is brought back', async () => {
    await openReliefEngine();
    await pressButton('Pink noise · This makes it worse');

    await pressButton('Bring back');

    expect(screen.getByText('A · Pink noise')).toBeOnTheScreen();
  });

  it('undoes an exclusion from its toast', async () => {
    await openReliefEngine();
    await pressButton('Pink noise · This makes it worse');

    await pressButton('Undo');

    expect(screen.getByText('A · Pink noise')).toBeOnTheScreen();
  });

  it('keeps the playing pair when another sound is brought back', async () => {
    await openReliefEngine({ data: { relief: createExclusions('pink') } });
    await pressButton('Play A · Brown noise');

    await pressButton('Bring back');

    expect(
      screen.getByRole('button', { name: 'Pause A · Brown noise' }),
    ).toBeOnTheScreen();
  });

  it('plays a swapped-in soundscape at the shared volume', async () => {
    const { playback } = await openReliefEngine();
    await dragSlider('Volume', 0.4);
    await pressButton('Change sound B');
    await selectRadio(/Cabin rain/);

    await pressButton('Play B · Cabin rain');

    expect(playback.stateStore.getState().request?.source).toMatchObject({
      sound: { ambience: 'rain' },
      masterVolume: 0.4,
    });
  });

  it('exchanges the sides when one takes the sound of the other', async () => {
    await openReliefEngine();
    await pressButton('Change sound A');

    await selectRadio('Brown noise');

    expect(screen.getByText('B · Pink noise')).toBeOnTheScreen();
  });

  it('changes no score for "About the same"', async () => {
    const { store } = await openReliefEngine();

    await pressButton('About the same');

    expect(store.getState().relief).toEqual([]);
  });

  it('proposes another pair after "About the same"', async () => {
    await openReliefEngine();

    await pressButton('About the same');

    expect(screen.getByText('B · White noise')).toBeOnTheScreen();
  });
});
