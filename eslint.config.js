const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports point down this list.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'charts',
  'device',
  'stores',
  'microphone',
  'pitch',
  'content',
  'theme',
  'types',
];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
}));

const STREAM = { name: 'react-native-live-audio-stream', message: 'Only microphone/audioInput.ts may import this.' };
const STORAGE = { name: '@react-native-async-storage/async-storage', message: 'Only stores/storage may import this.' };
const HEAVY_ZOD = { regex: '^zod(?!/v3$)', message: 'Import zod/v3. The other entries bundle all 64 locales.' };
const restrict = (files, options) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [HEAVY_ZOD], ...options }] },
});

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: upwardImports }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // The app is offline.
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
      'no-console': ['error', { allow: ['warn'] }],
    },
  },
  restrict(['src/**'], { paths: [STREAM, STORAGE] }),
  restrict(['src/microphone/audioInput.ts'], { paths: [STORAGE] }),
  restrict(['src/stores/storage/**'], { paths: [STREAM] }),
  restrict(['src/{pitch,charts}/**'], {
    patterns: [{ regex: '^(?!\\.|fourier-transform$)', message: 'The engine and the charts are plain TypeScript.' }],
  }),
  { files: ['*.js', '{bench,e2e,plugins,scripts,test}/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
