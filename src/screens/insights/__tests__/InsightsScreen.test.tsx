import { screen } from '@testing-library/react-native';
import { createRequest } from '../../../../dev/audio/playbackFixtures';
import {
  createTestJournal,
  createTestSession,
} from '../../../../dev/testing/historyFixtures';
import {
  advancePlayback,
  dragSlider,
  openMoreItem,
  pressButton,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { AppData } from '../../../domain/schemas/appData';

const SESSIONS = [
  createTestSession('2027-01-04T12:00:00Z', { date: '2027-01-04' }),
  createTestSession('2027-01-05T22:00:00Z', {
    date: '2027-01-05',
    mode: 'sleep',
    noiseType: 'brown',
    durationSec: 1920,
  }),
];
const JOURNAL = createTestJournal([8, 7, 8, 7, 8, 3, 4, 3, 4, 3], '2027-01-07');

async function openInsights(data: Partial<AppData> = {}) {
  const app = await renderApp({
    scenario: 'premium',
    data: { sessions: SESSIONS, journal: JOURNAL, ...data },
  });
  await openMoreItem('Insights');
  return app;
}

describe('Insights', () => {
  it.each([
    ['the minutes this week', '42'],
    ['the most-used sound', 'Brown'],
    ['the longest streak', '7 days'],
    ['the period of the most-used sound', 'Most used Last 30 days'],
  ])('shows %s', async (_, expectedText) => {
    await openInsights();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('describes each day of the week to screen readers', async () => {
    await openInsights();

    expect(
      screen.getByLabelText(/^Monday · 10 min · Tuesday · 32 min/),
    ).toBeOnTheScreen();
  });

  it('starts a new week at midnight on Monday', async () => {
    const { services } = await openInsights();

    await runAndRender(() => services.clock.setNow('2027-01-11T00:00:00Z'));

    expect(screen.getByLabelText('Monday · 0 min')).toBeOnTheScreen();
  });

  it('includes older entries in a longer period', async () => {
    await openInsights({ journal: createTestJournal([2, 5], '2026-11-01') });

    await selectRadio('90 days');

    expect(
      screen.getByText('Distress: 3.5 on average · 2 entries'),
    ).toBeOnTheScreen();
  });

  it('shows a pattern', async () => {
    await openInsights({
      journal: JOURNAL.map((entry, index) => ({
        ...entry,
        sleep: index < 5 ? 2 : 8,
      })),
    });

    expect(screen.getByText('More distress with poor sleep')).toBeOnTheScreen();
  });

  it('says after the first entry how many more a trend needs', async () => {
    await openInsights({ journal: [] });

    await pressButton('Write today’s entry');
    await dragSlider('Distress', 6);
    await pressButton('Save');

    expect(screen.getByText('9 more entries to see a trend')).toBeOnTheScreen();
  });
});

describe('a session that has not ended', () => {
  async function playSound(durationSec: number) {
    const app = await renderApp({ scenario: 'newSubscriber' });
    await runAndRender(() => app.playback.play(createRequest()));
    await advancePlayback(app.services, durationSec);
    return app;
  }

  it('counts in Insights while it is paused', async () => {
    const { playback } = await playSound(65);
    await runAndRender(playback.pause);

    await openMoreItem('Insights');

    expect(screen.getByLabelText(/Friday · 1 min$/)).toBeOnTheScreen();
  });

  it('counts in Insights before its first periodic checkpoint', async () => {
    await playSound(40);

    await openMoreItem('Insights');

    expect(screen.getByLabelText(/Friday · 40 sec$/)).toBeOnTheScreen();
  });

  it('is in the history', async () => {
    await playSound(65);
    await openMoreItem('Insights');

    await pressButton('Listening history');

    expect(screen.getByText('8:00 PM · Sounds')).toBeOnTheScreen();
  });

  it('is in the report', async () => {
    const { services } = await playSound(65);
    await openMoreItem('Insights');

    await pressButton('Export PDF');
    await pressButton('Share PDF');

    expect(services.pdfExporter.sharedDocuments[0]?.html).toContain(
      'Pink noise',
    );
  });
});

describe('the listening history', () => {
  it('shows a session’s start time and mode', async () => {
    await openInsights();

    await pressButton('Listening history');

    expect(screen.getByText('10:00 PM · Sleep Mode')).toBeOnTheScreen();
  });

  it('leads to Sounds when it is empty', async () => {
    await openInsights({ sessions: [] });
    await pressButton('Listening history');

    await pressButton('Choose a sound');

    expect(screen.getByRole('tab', { name: 'Sounds' })).toBeSelected();
  });
});
