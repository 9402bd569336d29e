import { createLocalization } from '../createLocalization';

function setUpLocalization() {
  const libraries = {
    localize: {
      findBestLanguageTag: jest.fn(),
      getCountry: jest.fn(),
      uses24HourClock: jest.fn(),
    },
    i18nManager: { isRTL: false, allowRTL: jest.fn(), forceRTL: jest.fn() },
    restartApp: jest.fn(),
  };
  return { ...libraries, localization: createLocalization(libraries) };
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

it('falls back to English when no phone language is supported', () => {
  const { localization, localize } = setUpLocalization();
  localize.findBestLanguageTag.mockReturnValue(undefined);

  expect(localization.getDeviceLanguage()).toBe('en');
});

it.each([
  ['rtl', true],
  ['ltr', false],
] as const)('sets both direction flags for %s', (direction, expected) => {
  const { localization, i18nManager } = setUpLocalization();

  localization.restartWithDirection(direction);

  expect(i18nManager.allowRTL).toHaveBeenCalledWith(expected);
  expect(i18nManager.forceRTL).toHaveBeenCalledWith(expected);
});

it('delays the restart, so that Android can save the direction', () => {
  const { localization, restartApp } = setUpLocalization();

  localization.restartWithDirection('rtl');
  expect(restartApp).not.toHaveBeenCalled();

  jest.advanceTimersByTime(400);
  expect(restartApp).toHaveBeenCalledTimes(1);
});
