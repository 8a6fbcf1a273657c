const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.js'];

const devImports = {
  group: ['**/dev/**'],
  message: 'Production code must not import dev/. The dev entry passes fakes to App.',
};
const adapterImports = {
  regex: '^\\..*/adapters(/|$)',
  message: 'Only index.js imports src/adapters. Call useAdapters() instead.',
};
const nativeModuleImports = {
  group: [
    '@notifee/*',
    '@react-native-community/netinfo',
    '@react-native-firebase/*',
    'expo-audio',
    'expo-background-task',
    'expo-camera',
    'expo-file-system',
    'expo-haptics',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-location',
    'expo-print',
    'expo-secure-store',
    'expo-sharing',
    'expo-speech',
    'expo-task-manager',
    'expo-web-browser',
    'react-native-maps',
  ],
  message: 'Only src/adapters imports this native module.',
};
const transportImports = {
  regex: '^(axios|socket\\.io-client)$|/services/(api/|realtime/socket$)',
  message: 'Screens and components reach the server through a hook in src/hooks.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'coverage/',
    'test-results/',
    'playwright-report/',
    'src/services/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  // With no type checker, only these find an import of a name that its module does not export.
  { rules: { 'import/named': 'error', 'import/default': 'error' } },
  {
    files: [...TEST_FILES, 'testSupport/**'],
    languageOptions: {
      globals: Object.fromEntries(
        'afterAll afterEach beforeAll beforeEach describe expect it jest test'
          .split(' ')
          .map((name) => [name, 'readonly']),
      ),
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    // Playwright's fixture callback is named `use`, which this rule takes for React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  restrictImports(['App.js', 'src/**'], [devImports, adapterImports, nativeModuleImports]),
  restrictImports(['index.js', 'src/adapters/**'], [devImports]),
  restrictImports(
    ['src/screens/**', 'src/components/**'],
    [devImports, adapterImports, nativeModuleImports, transportImports],
  ),
  {
    files: ['src/screens/**', 'src/components/**', 'src/navigation/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/styles.',
        },
      ],
    },
  },
]);
