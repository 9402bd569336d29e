import { screen } from '@testing-library/react-native';
import { createTestEntry } from '../../../../dev/testing/historyFixtures';
import {
  openTab,
  pickDateTime,
  pressButton,
  selectRadio,
  typeText,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const JOURNAL = [
  createTestEntry('2026-12-29', { distress: 3, note: 'Slept well.' }),
  createTestEntry('2027-01-07', { note: 'A loud train.' }),
];

async function openPastEntries(journal = JOURNAL) {
  const app = await renderApp({ scenario: 'newSubscriber', data: { journal } });
  await openTab('Journal');
  await selectRadio('Past entries');
  return app;
}

function getListedNotes(): string[] {
  return JOURNAL.map(({ note }) => note).filter(note =>
    screen.queryByText(note),
  );
}

describe('the calendar', () => {
  it('starts the list at the selected day', async () => {
    await openPastEntries();
    await pressButton('Previous month');

    await pressButton('Tuesday, December 29 · Distress: 3');

    expect(getListedNotes()).toEqual(['Slept well.']);
  });

  it('adds an entry for a day without one', async () => {
    const { store } = await openPastEntries([]);
    await pressButton('Tuesday, January 5');
    await pressButton('Add an entry for this day');

    await typeText('Note', 'Rain helped.');
    await pressButton('Save');

    expect(store.getState().journal).toMatchObject([{ date: '2027-01-05' }]);
  });

  it('disables future days', async () => {
    await openPastEntries();

    expect(
      screen.getByRole('button', { name: 'Saturday, January 9' }),
    ).toBeDisabled();
  });

  it('goes to the month of a picked date', async () => {
    await openPastEntries();
    await pressButton(/Go to a date/);

    await pickDateTime(new Date('2021-03-14T12:00:00Z'));

    expect(screen.getByText('March 2021')).toBeOnTheScreen();
  });
});

describe('the search', () => {
  it('lists only the entries whose note matches', async () => {
    await openPastEntries();

    await typeText('Search notes', 'slept');

    expect(getListedNotes()).toEqual(['Slept well.']);
  });

  it('says when no note matches', async () => {
    await openPastEntries();

    await typeText('Search notes', 'concert');

    expect(screen.getByText('No matching notes')).toBeOnTheScreen();
  });
});

describe('a past entry', () => {
  it('shows an edit in the list', async () => {
    await openPastEntries();
    await pressButton('Yesterday');

    await typeText('Note', 'Rain helped.');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Yesterday' })).toHaveTextContent(
      /Rain helped\./,
    );
  });

  it('is deleted after confirmation', async () => {
    const { store } = await openPastEntries();
    await pressButton('Yesterday');
    await pressButton('Delete entry');

    await pressButton('Delete');

    expect(store.getState().journal).toMatchObject([{ date: '2026-12-29' }]);
  });

  it('is kept when its deletion is canceled', async () => {
    const { store } = await openPastEntries();
    await pressButton('Yesterday');
    await pressButton('Delete entry');

    await pressButton('Cancel');

    expect(store.getState().journal).toEqual(JOURNAL);
  });
});
