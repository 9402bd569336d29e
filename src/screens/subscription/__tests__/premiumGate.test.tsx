import { screen } from '@testing-library/react-native';
import {
  openMoreItem,
  openTab,
  pressButton,
  queryPaywall,
  runAndRender,
} from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { RootStackParamList } from '../../../navigation/routes';
import { TabNavigator } from '../../../navigation/TabNavigator';

const PREMIUM_ROUTES: Partial<RootStackParamList> = {
  QuickRelief: undefined,
  ReliefEngine: undefined,
  NotchedMusic: undefined,
  Calibration: undefined,
  Program: { programId: 'focus' },
  ProgramDay: { programId: 'focus', dayNumber: 1 },
  Exercises: undefined,
  Exercise: { exerciseId: 'reframing' },
  ExerciseRecords: undefined,
  ExerciseRecord: { recordId: 'record-1' },
  JournalEntry: { date: '2027-01-07' },
  Insights: undefined,
  SessionHistory: undefined,
  Reminders: undefined,
};

/** Navigates directly, because a free user has no control that leads to some of these routes. */
function openRoute(name: string, params?: object) {
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  return runAndRender(() => navigation.navigate(name, params));
}

describe('a premium route', () => {
  it.each(Object.entries(PREMIUM_ROUTES))(
    'shows the Paywall in place of %s',
    async (name, params) => {
      await renderApp({ scenario: 'free' });
      await openRoute(name, params);

      expect(queryPaywall()).toBeOnTheScreen();
    },
  );

  it('is locked for a former subscriber', async () => {
    await renderApp({ scenario: 'lapsed' });
    await openRoute('Reminders');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('appears after a purchase, with a confirmation', async () => {
    await renderApp({ scenario: 'free' });
    await openRoute('Reminders');
    await pressButton('Subscribe');

    expect(
      screen.getByRole('heading', { name: 'Reminders' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  it('returns to the previous screen when the Paywall is closed', async () => {
    await renderApp({ scenario: 'free' });
    await openMoreItem(/Calibration/);
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
  });

  it('stays open when the subscription lapses', async () => {
    const { services } = await renderApp({ scenario: 'newSubscriber' });
    await openRoute('Reminders');
    await runAndRender(() => services.billing.revokeSubscription());

    expect(
      screen.getByRole('heading', { name: 'Reminders' }),
    ).toBeOnTheScreen();
  });
});

describe('a locked tab', () => {
  it.each(['Programs', 'Journal'])(
    'returns to an unlocked %s after a purchase',
    async name => {
      await renderApp({ scenario: 'free' });
      await openTab(name);
      await pressButton('See Premium');
      await pressButton('Subscribe');

      expect(screen.getByRole('tab', { name })).toBeSelected();
      expect(screen.queryByRole('button', { name: 'See Premium' })).toBeNull();
    },
  );
});

describe('a premium control', () => {
  async function openPaywallFromBackupRow() {
    const app = await renderApp({ scenario: 'free' });
    await openRoute('Settings');
    await pressButton(/Back up to a file/);
    return app;
  }

  it('runs its action after a purchase', async () => {
    const { store } = await openPaywallFromBackupRow();

    await pressButton('Subscribe');

    expect(store.getState().lastBackupAt).toBe('2027-01-08T20:00:00.000Z');
  });

  it('does not run its action when the Paywall is closed', async () => {
    const { store } = await openPaywallFromBackupRow();

    await pressButton('Close');

    expect(store.getState().lastBackupAt).toBeNull();
  });
});
