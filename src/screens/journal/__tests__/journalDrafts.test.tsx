import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  openTab,
  pressButton,
  runAndRender,
  selectRadio,
  typeText,
} from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { setDiskFull } from '../../../../dev/testing/storageServices';

const NOTE = 'Louder after the concert';

async function openJournal() {
  const app = await renderApp({ scenario: 'newSubscriber' });
  await openTab('Journal');
  return app;
}

async function openPastDay() {
  const app = await openJournal();
  await selectRadio('Past entries');
  await pressButton('Tuesday, January 5');
  await pressButton('Add an entry for this day');
  return app;
}

function advancePastMidnight({ clock }: FakeServices) {
  return runAndRender(() => clock.setNow('2027-01-09T00:00:00Z'));
}

describe('a typed note', () => {
  it('survives leaving the screen', async () => {
    await openPastDay();
    await typeText('Note', NOTE);

    await pressButton('Back');
    await pressButton('Draft, not saved yet');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('survives a restart', async () => {
    const { services } = await openJournal();
    await typeText('Note', NOTE);

    await restartApp(services);
    await openTab('Journal');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('can be discarded from today’s form', async () => {
    await openJournal();
    await typeText('Note', NOTE);

    await pressButton('Discard changes');
    await pressButton('Discard changes');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('survives a change of view on a full disk', async () => {
    const { services } = await openJournal();
    setDiskFull(services, true);
    await typeText('Note', NOTE);

    await selectRadio('Past entries');
    await selectRadio('Today');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('is saved by a retry after failed writes', async () => {
    const { services, store } = await openPastDay();
    setDiskFull(services, true);
    await typeText('Note', NOTE);
    await pressButton('Save');

    setDiskFull(services, false);
    await pressButton('Save');

    expect(store.getState().journal).toMatchObject([{ note: NOTE }]);
    expect(screen.getByText('Past entries')).toBeOnTheScreen();
  });

  describe('that could not be stored', () => {
    beforeEach(async () => {
      const { services } = await openPastDay();
      setDiskFull(services, true);
      await typeText('Note', NOTE);
      await pressButton('Back');
    });

    it('stays open on "Keep editing"', async () => {
      await pressButton('Keep editing');

      expect(
        screen.getByRole('heading', { name: 'Tuesday, January 5' }),
      ).toBeOnTheScreen();
    });

    it('closes on "Discard changes"', async () => {
      await pressButton('Discard changes');

      expect(
        screen.getByRole('heading', { name: 'Journal' }),
      ).toBeOnTheScreen();
    });
  });
});

describe('at midnight', () => {
  it('an untouched form moves to the new date', async () => {
    const { services } = await openJournal();

    await advancePastMidnight(services);

    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
  });

  it('a form in use saves to the date when it was started', async () => {
    const { services, store } = await openJournal();
    await typeText('Note', NOTE);

    await advancePastMidnight(services);
    await pressButton('Save entry for Jan 8');

    expect(store.getState().journal).toMatchObject([
      { date: '2027-01-08', note: NOTE },
    ]);
  });

  it('a form that was left becomes a draft in the list', async () => {
    const { services } = await openJournal();
    await typeText('Note', NOTE);
    await openTab('Home');

    await advancePastMidnight(services);
    await openTab('Journal');
    await selectRadio('Past entries');

    expect(screen.getByRole('button', { name: 'Yesterday' })).toHaveTextContent(
      /Draft.*Louder after the concert/,
    );
  });
});
