import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  advanceTimers,
  openMoreItem,
  pressButton,
  runAndRender,
  selectRadio,
} from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { serializeBackup } from '../../../domain/backup/backup';

async function selectLanguage(nativeName: string) {
  const app = await renderApp({ scenario: 'firstLaunch' });
  await pressButton('Language: English');
  await selectRadio(nativeName);
  return app;
}

describe('the default language', () => {
  it('is the phone’s', async () => {
    await renderApp({ scenario: 'firstLaunch', deviceLanguage: 'fr' });

    expect(screen.getByRole('button', { name: 'Commencer' })).toBeOnTheScreen();
  });

  it('follows a change of the phone’s language on foreground', async () => {
    const { services } = await renderApp({ scenario: 'firstLaunch' });
    services.localization.deviceLanguage = 'fr';

    await runAndRender(() => services.appLifecycle.setIsInForeground(true));

    expect(screen.getByRole('button', { name: 'Commencer' })).toBeOnTheScreen();
  });

  it('is the only language loaded', async () => {
    const { i18n } = await renderApp({ deviceLanguage: 'ja' });

    expect(Object.keys(i18n.store.data)).toEqual(['ja']);
  });
});

describe('choosing a language with the same direction', () => {
  it('applies at once', async () => {
    await selectLanguage('Français');

    expect(screen.getByRole('button', { name: 'Commencer' })).toBeOnTheScreen();
  });

  it('persists across a restart', async () => {
    const { services } = await selectLanguage('Français');

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Commencer' })).toBeOnTheScreen();
  });
});

describe('choosing a language with the other direction', () => {
  it('restarts in that direction after confirmation', async () => {
    const { services } = await selectLanguage('اردو');

    await pressButton('Restart now');

    expect(services.localization).toMatchObject({
      restartCount: 1,
      layoutDirection: 'rtl',
    });
  });

  it('keeps the language when the restart is declined', async () => {
    await selectLanguage('اردو');

    await pressButton('Not now');

    expect(
      screen.getByRole('button', { name: 'Get started' }),
    ).toBeOnTheScreen();
  });
});

describe('a layout direction that does not suit the language', () => {
  it('prompts for a restart at launch', async () => {
    const services = createTestServices({ scenario: 'firstLaunch' });
    services.localization.layoutDirection = 'rtl';

    await renderApp({ services });

    expect(
      screen.getByRole('heading', { name: 'Restart Sotto?' }),
    ).toBeOnTheScreen();
  });

  it('prompts for a restart after a restore', async () => {
    const { i18n, services, store } = await renderApp({ scenario: 'premium' });
    const data = store.getState();
    const text = serializeBackup(
      { ...data, profile: { ...data.profile, locale: 'ar' } },
      services.clock.getNow(),
    );
    services.files.nextPickedFile = { name: 'backup.json', text };
    await openMoreItem('Settings');
    await pressButton('Restore a backup');

    await pressButton('Replace my data');
    await advanceTimers(1000);

    expect(
      screen.getByRole('heading', { name: i18n.t('language.restartTitle') }),
    ).toBeOnTheScreen();
  });
});
