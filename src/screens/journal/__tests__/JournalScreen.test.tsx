import { screen } from '@testing-library/react-native';
import { createTestEntry } from '../../../../dev/testing/historyFixtures';
import {
  dragSlider,
  openTab,
  pickDateTime,
  pressButton,
  typeText,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

async function openJournal() {
  const app = await renderApp({
    scenario: 'newSubscriber',
    data: { journal: [createTestEntry('2027-01-07')] },
  });
  await openTab('Journal');
  return app;
}

async function addEntry(dateTime: string) {
  await pressButton('Add a day');
  await pickDateTime(new Date(dateTime));
  await pressButton('Save');
}

describe('the Journal tab', () => {
  it('shows a free user what it offers', async () => {
    await renderApp({ scenario: 'free' });

    await openTab('Journal');

    expect(screen.getByText('See what changes over time')).toBeOnTheScreen();
  });

  it('counts the characters of the note', async () => {
    await openJournal();

    await typeText('Note', 'Calm day');

    expect(screen.getByText('8 / 1,000')).toBeOnTheScreen();
  });

  it('offers no doctor advice for a distress of 8', async () => {
    await openJournal();

    await dragSlider('Distress', 8);

    expect(screen.queryByText(/See when to get help/)).toBeNull();
  });

  it('links a distress of 9 to the doctor advice', async () => {
    await openJournal();
    await dragSlider('Distress', 9);

    await pressButton(/See when to get help/);

    expect(screen.getByText('Get emergency help now if')).toBeOnTheScreen();
  });

  it('lists an entry that was added for a past date', async () => {
    await openJournal();

    await addEntry('2026-12-24T12:00:00Z');

    expect(
      screen.getByRole('button', { name: 'Dec 24, 2026' }),
    ).toBeOnTheScreen();
  });

  it('explains why a future date is not saved', async () => {
    await openJournal();

    await addEntry('2027-01-09T12:00:00Z');

    expect(
      screen.getByText('You can save this entry once that day begins.'),
    ).toBeOnTheScreen();
  });

  it('shows an edit in the list', async () => {
    await openJournal();
    await pressButton('Yesterday');

    await typeText('Note', 'Rain helped.');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Yesterday' })).toHaveTextContent(
      /Rain helped\./,
    );
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])(
    'after %s in the delete dialog has %i entries',
    async (answer, expectedCount) => {
      const { store } = await openJournal();
      await pressButton('Yesterday');
      await pressButton('Delete entry');

      await pressButton(answer);

      expect(store.getState().journal).toHaveLength(expectedCount);
    },
  );
});
