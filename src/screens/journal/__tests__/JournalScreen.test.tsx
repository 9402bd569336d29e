import NativeSlider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { findRerenderedTexts } from '../../../../dev/testing/findRerenderedTexts';
import { createTestEntry } from '../../../../dev/testing/historyFixtures';
import {
  dragSlider,
  getSlider,
  openTab,
  pressButton,
  pressByRole,
  runAndRender,
  typeText,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { AppData } from '../../../domain/schemas/appData';

async function openJournal(data: Partial<AppData> = {}) {
  const app = await renderApp({ scenario: 'newSubscriber', data });
  await openTab('Journal');
  return app;
}

async function addCustomTag(name: string) {
  await pressButton('Your own tag');
  await typeText('Tag name', name);
  await pressButton('Add tag');
}

describe('the Journal tab', () => {
  it('shows a free user an example', async () => {
    await renderApp({ scenario: 'free' });

    await openTab('Journal');

    expect(screen.getByText('Example')).toBeOnTheScreen();
  });

  it('says what an empty form is missing', async () => {
    await openJournal();

    await pressButton('Save today’s entry');

    expect(
      screen.getByText(/^Add at least one rating, tag or note/),
    ).toBeOnTheScreen();
  });

  it('re-renders no slider while the note is typed', async () => {
    await openJournal();

    const texts = await findRerenderedTexts(() => typeText('Note', 'C'));

    expect(texts).not.toContain('Not rated');
  });
});

describe('a rating', () => {
  it('is saved as null while its slider is untouched', async () => {
    const { store } = await openJournal();
    await dragSlider('Distress', 0);

    await pressButton('Save today’s entry');

    expect(store.getState().journal).toMatchObject([
      { loudness: null, distress: 0, sleep: null, stress: null, mood: null },
    ]);
  });

  it('is set to 5 by a tap on the thumb', async () => {
    await openJournal();
    const slider = within(getSlider('Mood')).UNSAFE_getByType(NativeSlider);

    await runAndRender(() => fireEvent(slider, 'slidingComplete', 5));

    expect(getSlider('Mood')).toHaveAccessibilityValue({ text: '5' });
  });

  it('is not set by a scroll that begins on the thumb', async () => {
    await openJournal();
    const slider = within(getSlider('Mood')).UNSAFE_getByType(NativeSlider);

    await runAndRender(() => {
      fireEvent(slider, 'touchStart', { nativeEvent: { pageY: 400 } });
      fireEvent(slider, 'touchMove', { nativeEvent: { pageY: 390 } });
      fireEvent(slider, 'slidingComplete', 5);
    });

    expect(getSlider('Mood')).toHaveAccessibilityValue({ text: 'Not rated' });
  });

  it('can be cleared', async () => {
    await openJournal();
    await dragSlider('Mood', 7);

    await pressButton('Clear rating: Mood');

    expect(getSlider('Mood')).toHaveAccessibilityValue({ text: 'Not rated' });
  });

  it('of Mood at 1 offers someone to talk to', async () => {
    await openJournal();

    await dragSlider('Mood', 1);

    expect(screen.getByText('Talk to someone')).toBeOnTheScreen();
  });

  it('of Distress at 9 links to the doctor advice', async () => {
    await openJournal();
    await dragSlider('Distress', 9);

    await pressButton('See when to get help');

    expect(screen.getByText('Get emergency help now if')).toBeOnTheScreen();
  });
});

describe('a tag', () => {
  it('is enough for an entry', async () => {
    const { store } = await openJournal();
    await pressByRole('checkbox', 'Caffeine');

    await pressButton('Save today’s entry');

    expect(store.getState().journal).toMatchObject([{ tags: ['caffeine'] }]);
  });

  it('of the user’s own is selected when it is added', async () => {
    await openJournal();

    await addCustomTag(' Travel ');

    expect(screen.getByRole('checkbox', { name: 'Travel' })).toBeChecked();
  });

  it('cannot repeat the name of a built-in one', async () => {
    await openJournal();

    await addCustomTag('caffeine');

    expect(screen.getByText('That name is already in use.')).toBeOnTheScreen();
  });

  it('is no longer offered once it is removed', async () => {
    await openJournal({ journalTagNames: ['Travel'] });
    await pressButton('Your own tag');

    await pressButton('Remove the tag Travel');
    await pressButton('Close');

    expect(screen.queryByText('Travel')).toBeNull();
  });

  it('that was removed stays on its entry', async () => {
    await openJournal({
      journal: [createTestEntry('2027-01-08', { customTags: ['Travel'] })],
    });

    expect(screen.getByRole('checkbox', { name: 'Travel' })).toBeChecked();
  });
});

describe('after midnight', () => {
  async function openJournalAt(time: string, data?: Partial<AppData>) {
    const app = await openJournal(data);
    await runAndRender(() =>
      app.services.clock.setNow(`2027-01-09T${time}:00Z`),
    );
    return app;
  }

  it('a started form can be recorded for yesterday until 03:59', async () => {
    const { store } = await openJournalAt('03:59');
    await dragSlider('Stress', 4);

    await pressButton('Record yesterday instead');
    await pressButton('Save');

    expect(store.getState()).toMatchObject({
      journal: [{ date: '2027-01-08', stress: 4 }],
      journalDrafts: [],
    });
  });

  it('yesterday is not offered from 04:00', async () => {
    await openJournalAt('04:00');

    expect(screen.queryByText('Record yesterday instead')).toBeNull();
  });

  it('yesterday is not offered when it has an entry', async () => {
    await openJournalAt('00:30', { journal: [createTestEntry('2027-01-08')] });

    expect(screen.queryByText('Record yesterday instead')).toBeNull();
  });
});
