// Enforces the dependency direction described in docs/architecture.md.

const MOBILE_SOURCE = 'apps/mobile/src';

/** Each layer may import only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'services'];

const developmentCode = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', '@dev/**', '@test/**', 'react-native-web'],
  message: 'Production code must not import development or test code.',
};

const nativeAdapters = {
  regex: '^(@|\\.{1,2})/(.*/)?(native|modules)/',
  message: 'Only index.js imports native/, and only native/ imports modules/.',
};

const nativeLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@invertase/react-native-apple-authentication',
    '@react-native-async-storage/async-storage',
    '@react-native-documents/picker',
    '@react-native-google-signin/google-signin',
    '@sayem314/react-native-keep-awake',
    '@tactwell/*',
    '!@tactwell/core',
    'react-native-audio-api',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-inappbrowser-reborn',
    'react-native-keychain',
    'react-native-nitro-sound',
    'react-native-permissions',
    'react-native-track-player',
  ],
  allowTypeImports: true,
  message: 'Import native libraries in native/ and expose them through an interface in services/.',
};

function forbidLayers(layers) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})/`,
    message: `Imports run one way: ${LAYERS.join(' → ')} → core.`,
  };
}

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{js,ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentCode, ...patterns] }] },
  };
}

export const importBoundaries = [
  restrictImports('apps', []),
  restrictImports(MOBILE_SOURCE, [nativeAdapters, nativeLibraries]),
  ...LAYERS.slice(1).map((layer) =>
    restrictImports(`${MOBILE_SOURCE}/${layer}`, [
      nativeAdapters,
      nativeLibraries,
      forbidLayers(LAYERS.slice(0, LAYERS.indexOf(layer))),
    ]),
  ),
  restrictImports(`${MOBILE_SOURCE}/native`, [forbidLayers(LAYERS.slice(0, -1))]),
  restrictImports('apps/server', [
    {
      group: ['@/**', '**/mobile/**', 'react', 'react-native*'],
      message: 'The server shares code with the app only through @tactwell/core.',
    },
  ]),
  restrictImports('packages/core', [
    { regex: '^(?!zod$|\\.)|/apps/', message: 'Core depends only on zod.' },
  ]),
];
