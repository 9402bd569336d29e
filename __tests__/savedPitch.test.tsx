import { screen } from '@testing-library/react-native';
import { openTab, pressButton, typePitch } from '../dev/testing/interactions';
import { renderApp, restartApp } from '../dev/testing/renderApp';

async function saveMatch() {
  const app = await renderApp({ scenario: 'free' });
  await openTab('Tune');
  await typePitch('6,000');
  await pressButton('Save match');
  return app;
}

describe('acceptance check 2: saved pitch', () => {
  it('opens Sounds on notched noise centered at the pitch', async () => {
    await saveMatch();

    expect(screen.getByRole('tab', { name: 'Sounds' })).toBeSelected();
    expect(screen.getByRole('radio', { name: 'Notched' })).toBeChecked();
    expect(screen.getByText('Your pitch · 6,000 Hz')).toBeOnTheScreen();
  });

  it('uses no preset slot', async () => {
    const { store } = await saveMatch();

    expect(store.getState().presets).toEqual([]);
  });

  it('keeps the pitch after a restart', async () => {
    const { services } = await saveMatch();

    const { store } = await restartApp(services);

    expect(store.getState().profile.matchedFreqHz).toBe(6000);
  });
});
