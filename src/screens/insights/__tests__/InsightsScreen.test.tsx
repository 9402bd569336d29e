import { screen, within } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';
import {
  createTestEntry,
  createTestSession,
} from '../../../../dev/testing/historyFixtures';
import {
  openMoreItem,
  pressButton,
  pressByRole,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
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
const JOURNAL = [
  createTestEntry('2027-01-02', { distress: 8, mood: 2 }),
  createTestEntry('2027-01-05', { distress: 6, mood: 4 }),
  createTestEntry('2027-01-06', { distress: 4, mood: 6 }),
  createTestEntry('2027-01-07', { distress: 3, mood: 6 }),
];

async function openInsights(data: Partial<AppData> = {}) {
  const app = await renderApp({
    scenario: 'premium',
    data: { sessions: SESSIONS, journal: JOURNAL, ...data },
  });
  await openMoreItem('Insights');
  return app;
}

function getChart() {
  return within(screen.getByLabelText(/^Chart of daily ratings/));
}

describe('Insights', () => {
  it.each([
    ['the minutes this week', '42'],
    ['the most-used sound', 'Brown'],
    ['the longest streak', '7 days'],
    ['a steady metric', 'Loudness: steady at about 5.0.'],
    ['a falling metric', 'Distress: average fell from 7.0 to 3.5.'],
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

  it('describes a metric when it is selected', async () => {
    await openInsights();

    await pressByRole('checkbox', 'Mood');

    expect(
      screen.getByText('Mood: average rose from 3.0 to 6.0.'),
    ).toBeOnTheScreen();
  });

  it('breaks the line at days without an entry', async () => {
    await openInsights();
    await pressByRole('checkbox', 'Distress');

    expect(getChart().UNSAFE_getByType(Path).props.d.match(/M/g)).toHaveLength(
      2,
    );
  });

  it('draws an isolated day as a dot', async () => {
    await openInsights({ journal: [createTestEntry('2027-01-02')] });
    await pressByRole('checkbox', 'Distress');

    expect(getChart().UNSAFE_getAllByType(Circle)).toHaveLength(1);
  });

  it('leads from an empty chart to the first entry', async () => {
    await openInsights({ journal: [] });

    await pressButton('Write today’s entry');
    await pressButton('Save');

    expect(
      screen.getByText('Loudness: 5.0 on average so far.'),
    ).toBeOnTheScreen();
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

describe('the PDF export', () => {
  async function openExportSheet() {
    const app = await openInsights();
    await pressButton('Export PDF');
    return app;
  }

  it('uses the chosen language for the report only', async () => {
    const { services, i18n } = await openExportSheet();

    await selectRadio('Français');
    await pressButton('Share PDF');

    expect(services.pdfExporter.sharedDocuments[0]?.html).toContain(
      'lang="fr"',
    );
    expect(i18n.language).toBe('en-US');
  });

  it('shows progress until the PDF is ready', async () => {
    const { services } = await openExportSheet();
    services.pdfExporter.sharePdf = () => new Promise(() => {});

    await pressButton('Share PDF');

    expect(
      screen.getByRole('button', { name: 'Creating the PDF…' }),
    ).toBeDisabled();
  });

  it('reports a failure', async () => {
    expectLoggedErrors('report.export');
    const { services } = await openExportSheet();
    services.pdfExporter.shouldFail = true;

    await pressButton('Share PDF');

    expect(screen.getByText(/^The PDF couldn’t be created/)).toBeOnTheScreen();
  });

  it('shares the PDF on a retry', async () => {
    expectLoggedErrors('report.export');
    const { services } = await openExportSheet();
    services.pdfExporter.shouldFail = true;
    await pressButton('Share PDF');

    services.pdfExporter.shouldFail = false;
    await pressButton('Try again');

    expect(services.pdfExporter.sharedDocuments).toHaveLength(1);
  });
});
