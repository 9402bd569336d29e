const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'digital-filter',
  'standard-navigation',
  'victory-line',
];

const sharedConfig = {
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/__tests__/**/*.test.ts'],
      setupFilesAfterEnv: ['./dev/testing/setupTimeZone.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'ui',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./dev/testing/setupTimeZone.ts'],
      fakeTimers: { enableGlobally: true },
    },
  ],
};
