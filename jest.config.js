const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'digital-filter',
  'p-limit',
  'standard-navigation',
  'victory[^/]*',
  'yocto-queue',
];

const sharedConfig = {
  setupFilesAfterEnv: ['./dev/testing/setupTests.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/__tests__/**/*.test.ts', '!**/*.native.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'ui',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      fakeTimers: { enableGlobally: true },
    },
    {
      ...sharedConfig,
      displayName: 'native',
      testMatch: ['**/__tests__/**/*.native.test.ts'],
    },
  ],
};
