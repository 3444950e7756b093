const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const SHIPPED = ['./src', './modules', './App.tsx', './index.tsx'];
const PURE = ['./src/race', './src/export', './src/companions'];
const VIEWS = ['./src/screens', './src/components', './src/hooks', './src/navigation'];
const TESTS = ['**/__tests__/**', 'test/**'];

const zones = [
  { target: SHIPPED, from: ['./dev', './test'], message: 'Shipped code holds no stand-in.' },
  {
    target: ['./src/!(devices)/**', './App.tsx'],
    from: './src/devices',
    message: 'Only an entry imports a device. Take it as an argument.',
  },
  {
    target: PURE,
    from: ['./src/db', './src/services', './src/stores', ...VIEWS],
    message: 'Rules and file writers are pure.',
  },
  { target: VIEWS, from: './src/db', message: 'Views call services.' },
  { target: ['./src/services', './src/stores', './src/db'], from: VIEWS },
];

module.exports = defineConfig([
  { ignores: ['ios', 'android', '**/dist', '**/.expo', 'coverage'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An async function with no await is how a device turns a throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/{race,export,companions,db,services,stores}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval'].map((name) => ({
          name,
          message: 'Android stops JS timers when the screen goes off. Use clock.wakeAt.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time from the clock device.' },
      ],
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo(-|$))' }] }],
    },
  },
]);
