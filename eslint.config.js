const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const devImports = { group: ['@dev/*', '**/dev/**'], message: 'App source must not import from dev/.' };
const featureImports = {
  group: ['@/features/*', '@/shell/*'],
  allowTypeImports: true,
  message: 'Shared modules must not import features or the shell.',
};
const testFiles = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/generated', 'backend', 'mobile/ios', 'mobile/android']),
  expoConfig,
  { files: ['**/*.mts'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      // The TypeScript compiler checks module resolution and exports.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [devImports] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the time from the injected clock.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/{components,constants,contexts,hooks,lib,services}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [devImports, featureImports] }],
    },
  },
]);
