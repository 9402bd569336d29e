module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Imports only the Paper components in use.
    'react-native-paper/babel',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
