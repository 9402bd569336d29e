import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole } from '../../../../dev/testing/interactions';
import { expectLoggedErrors } from '../../../../dev/testing/loggedErrors';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { LanguageCode } from '../../../domain/language';

async function openFirstArticle(deviceLanguage: LanguageCode = 'en') {
  const { i18n, services } = await renderApp({
    scenario: 'firstLaunch',
    deviceLanguage,
  });
  await pressButton(i18n.t('help.title'));
  await pressButton(i18n.t('learn.open'));
  await pressButton(i18n.t('learn.article.newToTinnitus'));
  return services;
}

describe('ArticleScreen', () => {
  it('shows the text in the active language', async () => {
    await openFirstArticle('es');

    expect(
      screen.getByRole('heading', { name: 'Qué estás oyendo' }),
    ).toBeOnTheScreen();
  });

  it('opens a source in the browser', async () => {
    const { systemLinks } = await openFirstArticle();

    await pressByRole('link', /NG155/);

    expect(systemLinks.openedTargets).toEqual([
      'https://www.nice.org.uk/guidance/ng155/chapter/Recommendations',
    ]);
  });

  it('says so when a source cannot be opened', async () => {
    expectLoggedErrors('systemLinks.openUrl');
    const { systemLinks } = await openFirstArticle();
    systemLinks.hasHandlerApp = false;

    await pressByRole('link', /NG155/);

    expect(screen.getByText(/The page didn’t open/)).toBeOnTheScreen();
  });

  it('leads to the helplines', async () => {
    await openFirstArticle();

    await pressButton('Talk to someone');

    expect(screen.getByText('Someone to listen')).toBeOnTheScreen();
  });

  it('continues to the next article', async () => {
    await openFirstArticle();

    await pressButton('Why it flares up');

    expect(
      screen.getByRole('heading', { name: 'What can set it off' }),
    ).toBeOnTheScreen();
  });

  it('goes back to the list in one step from a later article', async () => {
    await openFirstArticle();
    await pressButton('Why it flares up');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Learn' })).toBeOnTheScreen();
  });
});
