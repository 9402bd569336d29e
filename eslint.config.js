const { readdirSync } = require('node:fs');
const reactNativeConfig = require('@react-native/eslint-config/flat');

const SHARED_LAYERS = ['utils', 'domain', 'services', 'i18n', 'theme'];
const STATE_LAYERS = [...SHARED_LAYERS, 'storage', 'state', 'report'];
const PLAYBACK_LAYERS = [...STATE_LAYERS, 'audio', 'playback'];
const COMPONENT_LAYERS = [...PLAYBACK_LAYERS, 'hooks', 'components'];

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_LAYERS = {
  utils: [],
  domain: ['utils'],
  services: SHARED_LAYERS,
  i18n: SHARED_LAYERS,
  theme: SHARED_LAYERS,
  audio: SHARED_LAYERS,
  report: SHARED_LAYERS,
  storage: SHARED_LAYERS,
  platform: SHARED_LAYERS,
  state: STATE_LAYERS,
  playback: PLAYBACK_LAYERS,
  hooks: PLAYBACK_LAYERS,
  components: COMPONENT_LAYERS,
  screens: COMPONENT_LAYERS,
  navigation: [...COMPONENT_LAYERS, 'screens'],
};
const REACT_LAYERS = [
  'hooks',
  'components',
  'screens',
  'navigation',
  'platform',
];

const FEATURES = readdirSync(`${__dirname}/src/screens`);

const devImports = {
  regex: '^(\\.\\.?/)+dev/',
  message: 'Production code must not import dev/.',
};
const nativeModuleImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@sayem314/react-native-keep-awake',
    'react-native-audio-api',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-restart',
    'react-native-share',
  ],
  message: 'Only src/platform may import a non-UI native module.',
};
const reactImports = {
  regex: '^(react|react-native|react-i18next|zustand)$',
  allowTypeImports: true,
  message: 'This layer must not depend on React.',
};
const platformImports = {
  regex: '^\\./platform/',
  message: 'Only entry points may import src/platform.',
};
const runtimeImports = {
  regex: '/hooks/useRuntime$',
  message: 'Use useAction, useAsyncAction, useAppData or usePlayback.',
};
const rootImports = ['date-fns', 'victory-native'].map(name => ({
  name,
  message:
    'Import the single module; the root import bundles the whole package.',
}));

function restrictImports(patterns) {
  return {
    'no-restricted-imports': [
      'error',
      { paths: rootImports, patterns: [devImports, ...patterns] },
    ],
  };
}

/** Forbids the files of every feature but `ownFeature`, except through its index.ts. */
function restrictFeatureImports(ownFeature) {
  const features = FEATURES.filter(feature => feature !== ownFeature);
  const prefix = ownFeature ? '^(\\.\\./)+' : '/screens/';
  return {
    regex: `${prefix}(${features.join('|')})/`,
    message: 'Import another feature through its index.ts.',
  };
}

function getLayerPatterns(layer) {
  const allowedLayers = ALLOWED_LAYERS[layer];
  const layerImports = Object.keys(ALLOWED_LAYERS)
    .filter(target => target !== layer && !allowedLayers.includes(target))
    .map(target => ({
      regex: `^(\\.\\./)+${target}(/|$)`,
      // Screens take their route types from navigation.
      allowTypeImports: layer === 'screens' && target === 'navigation',
      message: `src/${layer} must not import src/${target}.`,
    }));
  return [
    ...layerImports,
    ...(layer === 'platform' ? [] : [nativeModuleImports]),
    ...(REACT_LAYERS.includes(layer) ? [] : [reactImports]),
    restrictFeatureImports(),
  ];
}

function createLayerConfig(layer) {
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/__tests__/**'],
    rules: restrictImports(getLayerPatterns(layer)),
  };
}

function createFeatureConfig(feature) {
  return {
    files: [`src/screens/${feature}/**`],
    ignores: ['**/__tests__/**'],
    rules: restrictImports([
      ...getLayerPatterns('screens'),
      restrictFeatureImports(feature),
      runtimeImports,
    ]),
  };
}

module.exports = [
  { ignores: ['android', 'build', 'ios', 'vendor'] },
  ...reactNativeConfig,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.dev.json' } },
    rules: {
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          // Without a backend, these finish synchronously and never reject.
          allowForKnownSafeCalls: [
            {
              from: 'package',
              package: 'i18next',
              name: ['init', 'changeLanguage'],
            },
          ],
        },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CatchClause[param=null], CallExpression[callee.property.name="catch"] > :function[params.length=0]',
          message: 'Log the error with Services.logger, or throw it again.',
        },
      ],
      // Hermes has none of these globals.
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'structuredClone',
        'TextDecoder',
      ],
    },
  },
  { files: ['index.js'], rules: restrictImports([]) },
  {
    files: ['src/*.{ts,tsx}'],
    rules: restrictImports([
      nativeModuleImports,
      platformImports,
      restrictFeatureImports(),
    ]),
  },
  ...Object.keys(ALLOWED_LAYERS).map(createLayerConfig),
  ...FEATURES.map(createFeatureConfig),
];
