import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbidImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});
const nothingFromDev = { regex: '(^|/)dev/', message: 'Shipped code holds nothing from dev/.' };

export default defineConfig(
  globalIgnores(['**/dist/', '**/dist-phones/', '**/public/', '**/.expo/', '**/.data/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // Metro, Babel and Jest load their configuration and mocks as CommonJS.
    files: ['mobile/*.js', 'dev/*.cjs', 'mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['core/src/**'],
    ignores: ['**/*.test.ts'],
    rules: forbidImports({ regex: '^(node:|react|expo)', message: 'Core runs on both sides.' }),
  },
  {
    // These pass the type check and every test, since only phones lack them.
    files: ['{core/src,mobile/app,mobile/src}/**/*.{ts,tsx}'],
    ignores: ['**/*.{test,web}.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks it." },
      ],
    },
  },
  { files: ['server/src/**'], ignores: ['**/*.test.ts'], rules: forbidImports(nothingFromDev) },
  {
    files: ['mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...forbidImports(nothingFromDev, {
        regex: '^lucide-react-native$',
        allowTypeImports: true,
        message: 'Import lucide-react-native/icons/<name>: the root adds 2 MB to the bundle.',
      }),
    },
  },
);
