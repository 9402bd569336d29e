import { screen } from '@testing-library/react-native';
import { renderSettings } from '../../../../dev/testing/backups/renderSettings';
import {
  advanceTimers,
  pressButton,
  queryPaywall,
} from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';

describe('Back up to a file', () => {
  it.each(['newSubscriber', 'lapsed'] as const)(
    'shows the date of the backup in the %s scenario',
    async scenario => {
      await renderSettings({ scenario });

      await pressButton(/Back up to a file/);

      expect(screen.getByText('Last backup: Jan 8, 2027')).toBeOnTheScreen();
    },
  );

  it('keeps the error of a full disk on screen', async () => {
    expectLoggedErrors('backup.export');
    const { services } = await renderSettings();
    services.files.isFull = true;

    await pressButton(/Back up to a file/);
    await advanceTimers(60_000);

    expect(screen.getByText(/The backup didn’t finish/)).toBeOnTheScreen();
  });
});

describe('a user who never subscribed', () => {
  it.each([/Back up to a file/, /Restore a backup/])(
    'gets the Paywall from %s',
    async name => {
      await renderSettings({ scenario: 'free' });

      await pressButton(name);

      expect(queryPaywall()).toBeOnTheScreen();
    },
  );
});
