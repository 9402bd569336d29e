import { createLocalization } from '../createLocalization';

function createFixture() {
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
  const { localization, localize } = createFixture();
  localize.findBestLanguageTag.mockReturnValue(undefined);

  expect(localization.getDeviceLanguage()).toBe('en');
});

it.each([
  ['rtl', true],
  ['ltr', false],
] as const)('sets both direction flags for %s', (direction, expected) => {
  const { localization, i18nManager } = createFixture();

  localization.restartWithDirection(direction);

  expect(i18nManager.allowRTL).toHaveBeenCalledWith(expected);
  expect(i18nManager.forceRTL).toHaveBeenCalledWith(expected);
});

it.each([
  [399, 0],
  [400, 1],
])(
  'delays the restart: after %i ms, the restart count is %i',
  (elapsedMs, expectedCount) => {
    const { localization, restartApp } = createFixture();

    localization.restartWithDirection('rtl');
    jest.advanceTimersByTime(elapsedMs);

    expect(restartApp).toHaveBeenCalledTimes(expectedCount);
  },
);
