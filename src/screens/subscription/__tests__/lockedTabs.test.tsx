import { screen } from '@testing-library/react-native';
import { openTab } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const KEPT_MESSAGE = /Your entries and progress are kept/;

it.each(['Programs', 'Journal'])(
  'tells a former subscriber on %s that their entries are kept',
  async tabName => {
    await renderApp({ scenario: 'lapsed' });
    await openTab(tabName);

    expect(screen.getByText(KEPT_MESSAGE)).toBeOnTheScreen();
  },
);

it('mentions no entries to a user who never subscribed', async () => {
  await renderApp({ scenario: 'free' });
  await openTab('Journal');

  expect(screen.queryByText(KEPT_MESSAGE)).toBeNull();
});
