const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** What each folder of src may import besides itself. */
const LAYERS = {
  app: ['features'],
  features: ['stores', 'jobs', 'platform', 'ui', 'i18n', 'domain', 'bootstrap.ts'],
  ui: ['i18n', 'domain'],
  stores: ['jobs', 'db', 'platform', 'i18n', 'domain'],
  jobs: ['db', 'platform', 'i18n', 'domain'],
  db: ['domain'],
  platform: ['domain'],
  i18n: ['domain'],
  domain: [],
};

const ban = (name, importNames, message) => ({ name, importNames, message });

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', '.cache', 'android', 'ios', 'test-results']),
  expo,
  {
    rules: { eqeqeq: 'error', 'import/no-named-as-default-member': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['*.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
    // These run in Node, where nothing inlines the environment.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Playwright reads a fixture's needs from that pattern.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      // A log line could carry an ID number or a diagnosis.
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            ...Object.entries(LAYERS).map(([layer, allowed]) => ({
              target: `./src/${layer}`,
              from: './src',
              except: [layer, ...allowed].map((name) => `./${name}`),
            })),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map((property) => ({
          property,
          message: 'It uses the network.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        ban('expo-file-system/legacy', undefined, 'Use File and Directory.'),
        ban(
          'expo-notifications',
          [
            'getExpoPushTokenAsync',
            'getDevicePushTokenAsync',
            'setAutoServerRegistrationEnabledAsync',
            'subscribeToTopicAsync',
            'unsubscribeFromTopicAsync',
          ],
          'It uses the network.',
        ),
        ban('expo-sharing', ['useIncomingShare', 'getResolvedSharedPayloadsAsync'], 'It uses the network.'),
        ban('react-native', ['Alert'], 'It does nothing in a browser: use useDialog.'),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|mobx|@shopify|node:)', message: 'The domain is pure.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(NewExpression[callee.name="Date"], CallExpression[callee.name="dayjs"])[arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The domain is handed the time.',
        },
      ],
    },
  },
]);
