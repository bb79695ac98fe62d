const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** For each directory of src/, the other entries of src/ that it may import. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: ['stores', 'formats', 'components', 'ui', 'domain', 'dependencies.ts'],
  stores: ['database', 'formats', 'domain', 'dependencies.ts'],
  components: ['ui', 'domain', 'dependencies.ts'],
  database: ['domain'],
  formats: ['domain'],
  platform: ['ui', 'domain', 'dependencies.ts'],
  ui: ['dependencies.ts'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedEntries]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedEntries].map((entry) => `./${entry}`),
}));

const featureNames = readdirSync(`${__dirname}/src/features`);
const featureZones = featureNames.map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`, ...featureNames.map((name) => `./${name}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { property: 'formatRange' },
].map((entry) => ({ ...entry, message: HERMES_MESSAGE }));

const RESTRICTED_SYNTAX = [
  { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|reduce|find|some|every|take|drop|forEach|toArray)$/]',
    message: 'Hermes does not implement iterator helpers.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Pass browser behaviour in through Dependencies from dev/.',
  },
];
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Define colors in src/ui/theme.',
};
const CLOCK_READ = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
  message: 'Read the time from the injected clock.',
};

module.exports = defineConfig(
  globalIgnores(['**/.expo', '**/dist', 'ios', 'android', 'test-results']),
  expoConfig,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: TEST_FILES, ignores: ['**/*.js'], extends: [tseslint.configs.recommended] },
  {
    settings: { 'import/resolver': { typescript: true } },
    // tsc reports unresolved modules.
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
            ...layerZones,
            ...featureZones,
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
        ...['window', 'document', 'localStorage', 'Temporal', 'crypto', 'Buffer'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL, CLOCK_READ],
    },
  },
  {
    files: ['src/ui/theme/**', 'src/platform/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] },
  },
  {
    files: ['src/domain/**', 'src/formats/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|kysely|mobx)' }] },
      ],
    },
  },
);
