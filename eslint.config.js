import reactNative from '@react-native/eslint-config/flat';

const workspaces = ['app', 'server', 'console'];

/** The parts meet only in core, so each may be built and shipped alone. */
const importsOnlyCore = part => ({
  files: [`${part}/**/*.{ts,tsx}`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: workspaces
          .filter(other => other !== part)
          .map(other => ({
            regex: `^@sba/${other}|^(\\.\\./)+${other}/`,
            message: `${part} may not import ${other}.`,
          })),
      },
    ],
  },
});

export default [
  {ignores: ['**/dist/', 'out/', 'data/', 'app/android/', 'app/ios/']},
  ...reactNative,
  {
    files: ['**/*.js'],
    languageOptions: {parserOptions: {requireConfigFile: false}},
  },
  {rules: {'no-void': ['error', {allowAsStatement: true}]}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'e2e/**', 'bench/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  ...['core', ...workspaces].map(importsOnlyCore),
];
