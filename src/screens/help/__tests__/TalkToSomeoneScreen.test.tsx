import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { pressButton, selectRadio } from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { setDiskFull } from '../../../../dev/testing/storageServices';

async function openTalkToSomeone(regionCode: string) {
  const services = createTestServices({ scenario: 'firstLaunch' });
  services.localization.regionCode = regionCode;
  await renderApp({ services });
  await pressButton('Help');
  await pressButton('Talk to someone');
  return services;
}

async function chooseRegion(name: string) {
  await pressButton('Region');
  await selectRadio(name);
}

describe('TalkToSomeoneScreen', () => {
  it.each([
    ['Call 116 123', 'tel:116123'],
    ['Call 999', 'tel:999'],
  ])('on a British phone, "%s" opens %s', async (name, expectedUrl) => {
    const { systemLinks } = await openTalkToSomeone('GB');

    await pressButton(name);

    expect(systemLinks.openedTargets).toEqual([expectedUrl]);
  });

  it('shows a number’s caveat', async () => {
    await openTalkToSomeone('JP');

    expect(
      screen.getByText(/Fukushima have a different number/),
    ).toBeOnTheScreen();
  });

  it('gives general advice and no number in an unlisted region', async () => {
    await openTalkToSomeone('DE');

    expect(screen.getByText(/no confirmed helpline/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^Call/ }),
    ).not.toBeOnTheScreen();
  });

  it('keeps a chosen region after a restart', async () => {
    const services = await openTalkToSomeone('US');
    await chooseRegion('France');

    await restartApp(services);
    await pressButton('Help');

    expect(screen.getByText('3114')).toBeOnTheScreen();
  });

  it('changes the region on a full disk', async () => {
    const services = await openTalkToSomeone('US');
    setDiskFull(services, true);

    await chooseRegion('France');

    expect(
      await screen.findByRole('button', { name: 'Call 3114' }),
    ).toBeOnTheScreen();
  });

  it('names the number to dial on a device that cannot call', async () => {
    expectLoggedErrors('systemLinks.openUrl');
    const { systemLinks } = await openTalkToSomeone('US');
    systemLinks.hasHandlerApp = false;

    await pressButton('Call 988');

    expect(screen.getByText(/dial 988 from another phone/)).toBeOnTheScreen();
  });

  it('does not report a failed call for another region’s number', async () => {
    expectLoggedErrors('systemLinks.openUrl');
    const { systemLinks } = await openTalkToSomeone('US');
    systemLinks.hasHandlerApp = false;
    await pressButton('Call 911');

    await chooseRegion('France');

    await screen.findByRole('button', { name: 'Call 15' });
    expect(screen.queryByText(/The call didn’t start/)).not.toBeOnTheScreen();
  });

  it('keeps a number with spaces on one line', async () => {
    await openTalkToSomeone('GB');

    expect(
      screen.getByText('116\u00a0123', { normalizer: text => text }),
    ).toBeOnTheScreen();
  });

  it('isolates a number with spaces from right-to-left text', async () => {
    const services = createTestServices({ deviceLanguage: 'ar' });
    services.localization.regionCode = 'GB';
    const { i18n } = await renderApp({ services });

    await pressButton(i18n.t('help.title'));
    await pressButton(i18n.t('talk.title'));

    expect(screen.getByText('\u2068116 123\u2069')).toBeOnTheScreen();
  });
});
