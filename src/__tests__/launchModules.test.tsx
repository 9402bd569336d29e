import { renderApp } from '../../dev/testing/renderApp';

/** The large parts of the bundle that Home does not show. */
const DEFERRED_MODULE_PATTERNS = [
  /node_modules\/(victory|@stdlib|digital-filter|@shopify\/flash-list)/,
  /react-native-paper\/lib\/module\/index/,
  /src\/(audio|report)\//,
  /src\/screens\/(tune|programs|journal|insights|settings)\//,
  /src\/i18n\/locales\/(?!en\/)/,
  /(learn|licenses)\.json$/,
];

test('launch to Home evaluates no deferred module', async () => {
  await renderApp({ scenario: 'premium' });

  const modulePaths = Object.keys(require.cache);

  expect(modulePaths).toContain(require.resolve('../screens/home'));
  expect(
    modulePaths.filter(modulePath =>
      DEFERRED_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
    ),
  ).toEqual([]);
});
