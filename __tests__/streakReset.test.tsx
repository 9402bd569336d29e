import { screen } from '@testing-library/react-native';
import { createProgramProgress } from '../dev/testing/createProgramProgress';
import {
  openTab,
  pressButton,
  runAndRender,
} from '../dev/testing/interactions';
import { renderApp } from '../dev/testing/renderApp';

/** Day 3 is due on January 8. */
async function openProgramsWithTwoDayStreak() {
  const progress = createProgramProgress('focus', ['2027-01-06', '2027-01-07']);
  const app = await renderApp({
    scenario: 'newSubscriber',
    data: { programs: [progress] },
  });
  await openTab('Programs');
  return app;
}

describe('acceptance check 6: streak reset', () => {
  it('hides the streak as soon as a day has been skipped', async () => {
    const { services } = await openProgramsWithTwoDayStreak();
    expect(screen.getByText('2-day streak')).toBeOnTheScreen();

    await runAndRender(() => services.clock.setNow('2027-01-09T00:00Z'));

    expect(screen.queryByText(/streak/)).toBeNull();
  });

  it('stores a current streak of 1 and a longest streak of 2', async () => {
    const { services, store } = await openProgramsWithTwoDayStreak();
    await runAndRender(() => services.clock.setNow('2027-01-09T20:00Z'));

    await pressButton(/Day 3 of 10/);
    await pressButton('Open day 3');
    await pressButton('Mark done');

    expect(store.getState().programs).toMatchObject([
      { completedDays: [1, 2, 3], currentStreak: 1, longestStreak: 2 },
    ]);
  });
});
