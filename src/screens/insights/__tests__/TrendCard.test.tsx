import { fireEvent, screen } from '@testing-library/react-native';
import { createTestJournal } from '../../../../dev/testing/historyFixtures';
import {
  getSlider,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderComponent } from '../../../../dev/testing/renderApp';
import { getTrailingRange } from '../../../utils/dateRange';
import { TrendCard } from '../TrendCard';

const ENTRIES = createTestJournal([8, 7, 8, 7, 8, 3, 4, 3, 4, 3], '2027-01-07');
const RANGE = getTrailingRange('2027-01-08', 30);

function fireChartEvent(eventName: string, nativeEvent: object) {
  return runAndRender(() =>
    fireEvent(getSlider(/^Chart/), eventName, { nativeEvent }),
  );
}

beforeEach(async () => {
  await renderComponent(<TrendCard entries={ENTRIES} range={RANGE} />, {
    scenario: 'premium',
  });
});

it('leads with the trend of distress', () => {
  expect(screen.getByText('Your distress has eased')).toBeOnTheScreen();
});

it('gives both means and the count', () => {
  expect(
    screen.getByText('From 7.6 to 3.4 on average · 10 entries'),
  ).toBeOnTheScreen();
});

it('says that a selected metric has no clear change', async () => {
  await selectRadio('Mood');

  expect(screen.getByText('No clear change')).toBeOnTheScreen();
});

it('gives the date and rating nearest to a touch', async () => {
  await fireChartEvent('layout', { layout: { width: 300 } });

  await fireChartEvent('responderGrant', { locationX: 205 });

  expect(getSlider(/^Chart/)).toHaveAccessibilityValue({
    text: 'Dec 30, 2026 · Distress: 7',
  });
});

it('gives a screen reader each day’s rating and program', async () => {
  await fireChartEvent('accessibilityAction', { actionName: 'decrement' });

  expect(getSlider(/^Chart/)).toHaveAccessibilityValue({
    text: 'Jan 7, 2027 · Distress: 3 · Focus',
  });
});
