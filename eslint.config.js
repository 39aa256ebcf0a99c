const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A feature may import only the features before it, which rules out cycles between features. */
const FEATURES = [
  ...['sync', 'content', 'auth', 'profile', 'billing', 'progress', 'questions'],
  ...['practice', 'daily-challenge', 'exam', 'question-browser', 'review', 'readiness'],
  ...['scenarios', 'flashcards', 'library', 'blood-gas', 'formulas', 'ventilator', 'reminders'],
];
/** These compose the other features, and no feature imports them. */
const TAB_FEATURES = ['home', 'study', 'tools', 'settings'];
const SHARED_DIRECTORIES = [
  'api',
  'components',
  'config',
  'db',
  'lib',
  'services',
  'store',
  'theme',
];

const featureZones = [...FEATURES, ...TAB_FEATURES].map((feature, index) => ({
  target: `src/features/${feature}`,
  from: [...FEATURES.slice(index + 1), ...TAB_FEATURES]
    .filter((other) => other !== feature)
    .map((other) => `src/features/${other}`),
}));

const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the package root bundles every icon.',
};
const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig(
  {
    ignores: [
      'server/',
      '**/dist/',
      '**/.expo/',
      'screenshots/',
      'test-results/',
      'src/api/schema.ts',
      'src/db/migrations/',
    ],
  },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(test)?/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: {
      parserOptions: { project: 'tsconfig.source.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [ICON_ROOT_IMPORT, { name: 'dayjs/plugin/timezone', message: HERMES_MESSAGE }] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['index.tsx', 'app', 'src'], from: ['dev', 'server', 'test'] },
            { target: 'src', from: 'app' },
            { target: 'src/features', from: 'src/providers' },
            {
              target: SHARED_DIRECTORIES.map((name) => `src/${name}`),
              from: ['src/features', 'src/providers'],
            },
            ...featureZones,
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', '**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a color from src/theme.',
        },
      ],
    },
  },
  {
    files: ['src/features/*/utils/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|lucide|drizzle|@/(db|store|components)/)',
              allowTypeImports: true,
              message: 'utils/ holds pure functions.',
            },
          ],
        },
      ],
    },
  },
);
