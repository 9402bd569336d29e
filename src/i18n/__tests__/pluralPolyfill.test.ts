import type * as CreateI18nModule from '../createI18n';

/** Loads `createI18n` as Hermes does, with no `Intl.PluralRules` of its own. */
function loadWithoutNativePluralRules(): typeof CreateI18nModule {
  Reflect.deleteProperty(Intl, 'PluralRules');
  return jest.requireActual('../createI18n');
}

describe('Arabic plurals on the polyfill', () => {
  const { t } = loadWithoutNativePluralRules().createI18n('ar', 'AE');

  it.each([
    [0, 'zero'],
    [1, 'one'],
    [2, 'two'],
    [3, 'few'],
    [11, 'many'],
    [100, 'other'],
  ])('select for a count of %i the form "%s"', (count, category) => {
    expect(t('units.days', { count, returnDetails: true }).exactUsedKey).toBe(
      `units.days_${category}`,
    );
  });
});
