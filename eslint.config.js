const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const NATIVE_ONLY_MODULES = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-intent-launcher',
  'expo-location',
  'expo-media-library',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'react-native-incall-manager',
  'react-native-maps',
  'react-native-webrtc',
];
const UI_LEVELS = ['atoms', 'molecules', 'organisms', 'templates'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

const forbidImports = (target, from, message) => ({ target, from, message });
const inSource = (...directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  forbidImports(['./src', './index.ts'], ['./dev', './e2e'], 'The app imports nothing from dev/.'),
  forbidImports(
    './src/!(platform)/**',
    './src/platform/native/**',
    'Only index.ts chooses the native adapters.'
  ),
  forbidImports(
    inSource(
      'components',
      'context',
      'hooks',
      'locales',
      'offline',
      'platform',
      'realtime',
      'rules',
      'services'
    ),
    './src/screens',
    'Shared code does not import a screen.'
  ),
  forbidImports(
    inSource('offline', 'rules', 'services'),
    inSource('components', 'hooks', 'navigation'),
    'Data flows from screen to hook to service.'
  ),
  forbidImports(
    './src/components/ui',
    inSource('context', 'hooks', 'navigation', 'offline', 'rules'),
    'The UI kit knows no domain.'
  ),
  ...UI_LEVELS.slice(0, -1).map((level, index) =>
    forbidImports(
      `./src/components/ui/${level}`,
      UI_LEVELS.slice(index + 1).map((higher) => `./src/components/ui/${higher}`),
      'Imports in the UI kit only go down.'
    )
  ),
];

module.exports = defineConfig([
  { ignores: ['build', 'dev/dist', 'src/services/generated', 'android', 'ios'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // The compiler checks these, and the rules would parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/platform/native/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: NATIVE_ONLY_MODULES.map((name) => ({
            name,
            message: 'Use an adapter from platform/.',
          })),
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
