import {
  advanceTimers,
  openTab,
  pressButton,
  queryPaywall,
} from '../dev/testing/interactions';
import { renderApp } from '../dev/testing/renderApp';
import { motion } from '../src/theme/motion';

async function savePreset() {
  await pressButton(/Save preset/);
  await pressButton('Save');
  await advanceTimers(motion.touchDelayMs);
}

async function renderWithThreePresets() {
  const app = await renderApp({ scenario: 'free' });
  await openTab('Sounds');
  await savePreset();
  await savePreset();
  await savePreset();
  return app;
}

describe('acceptance check 3: free preset limit', () => {
  it('opens the Paywall for a 4th preset and keeps the count at 3', async () => {
    const { store } = await renderWithThreePresets();

    await pressButton(/Save preset/);

    expect(queryPaywall()).toBeOnTheScreen();
    expect(store.getState().presets.map(({ name }) => name)).toEqual([
      'Pink noise',
      'Pink noise 2',
      'Pink noise 3',
    ]);
  });

  it('continues to save the 4th preset after a purchase', async () => {
    const { store } = await renderWithThreePresets();

    await pressButton(/Save preset/);
    await pressButton(/^Subscribe/);
    await pressButton('Save');

    expect(store.getState().presets).toHaveLength(4);
  });
});
