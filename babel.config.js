/** Testing Library and the test helpers register Jest hooks and spies when they load. */
function isLazyInTests(specifier) {
  return !specifier.includes('testing');
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Jest evaluates an import at its first use, as Metro's inline requires do.
    test: {
      presets: [
        [
          'module:@react-native/babel-preset',
          { lazyImportExportTransform: isLazyInTests },
        ],
      ],
    },
  },
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Imports only the Paper components in use.
    'react-native-paper/babel',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
