const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const tooling = ['dev', 'e2e', 'bench', 'training'];

/** Imports run one way: app → features → components, hooks, store → lib, styles. */
const layer = (files, above, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@/(${[...above, ...tooling].join('|')})(/|$)`,
            message: 'This layer may not import from that one.',
          },
          { regex: '^@/features/[^/]+/', message: 'Use another area through its index.ts.' },
          ...patterns,
        ],
      },
    ],
  },
});
const climbing = (levels) => ({ regex: `^(\\.\\./){${levels}}`, message: 'Leave a folder through @/.' });

module.exports = defineConfig([
  { ignores: ['.cache', '.expo', 'dist', 'test-results/', 'expo-env.d.ts', '**/*.generated.ts'] },
  expo,
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(otf|woff2|png)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Playwright reads a fixture's needs from its first parameter's pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // The type checkers resolve imports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  layer(['app/**'], [], climbing(1)),
  layer(['features/*/*'], ['app'], climbing(1)),
  layer(['features/*/*/*'], ['app'], climbing(2)),
  layer(['components/**', 'hooks/**', 'store/**'], ['app', 'features'], climbing(1)),
  layer(['lib/**', 'styles/**'], ['app', 'features', 'components', 'hooks', 'store'], climbing(1)),
]);
