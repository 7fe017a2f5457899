const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TOOLING = {
  regex: '(^|/)(dev|test|e2e|bench)/|^react-(dom|native-web)',
  message: 'The phone app knows nothing of tooling or browsers.',
};

const FRAMEWORKS = {
  regex: '^(react|expo|@expo|@react|@reduxjs|i18next|drizzle)',
  message: 'The rules are pure functions.',
};

const layersAbove = (...folders) => ({
  regex: `\\./(${folders.join('|')})/`,
  message: 'Imports point one way: components, stores, services, domain.',
});

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }],
  },
});

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map(member => ({ ...member, message: 'Hermes does not have this.' }));

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '.expo', '.bench', '**/migrations']),
  expo,
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
    },
  },
  forbidImports(['index.ts', 'src/**']),
  forbidImports(['src/stores/**'], layersAbove('core', 'components', 'hooks')),
  forbidImports(
    ['src/services/**'],
    layersAbove('core', 'components', 'hooks', 'stores'),
  ),
  forbidImports(
    ['src/domain/**'],
    layersAbove('core', 'components', 'hooks', 'stores', 'services', 'i18n'),
    FRAMEWORKS,
  ),
]);
