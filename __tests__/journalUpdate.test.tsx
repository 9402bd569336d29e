import { screen } from '@testing-library/react-native';
import {
  dragSlider,
  openTab,
  pressButton,
  selectRadio,
} from '../dev/testing/interactions';
import { renderApp } from '../dev/testing/renderApp';

describe('acceptance check 5: journal update', () => {
  it('keeps one entry with the new loudness after a second save on the same day', async () => {
    const { store } = await renderApp({ scenario: 'newSubscriber' });
    await openTab('Journal');
    await dragSlider('Loudness', 7);
    await pressButton('Save today’s entry');

    await dragSlider('Loudness', 3);
    await pressButton('Save today’s entry');
    await selectRadio('Past entries');

    expect(store.getState().journal).toMatchObject([
      { date: '2027-01-08', loudness: 3 },
    ]);
    expect(screen.getByRole('button', { name: 'Today' })).toHaveTextContent(
      /Loudness3/,
    );
  });
});
