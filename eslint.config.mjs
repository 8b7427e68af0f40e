import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**'];

const folder = (name) => ({
  regex: `^((\\.\\.?/)+|@binocle/)${name}(/|$)`,
  message: `This folder may not import ${name}/. See docs/architecture.md.`,
});

const testCode = { regex: '/test/', message: 'Only tests may import test code.' };

const nativeModules = {
  regex:
    '^(expo-(camera|constants|crypto|file-system|haptics|image-manipulator|image-picker|linking|localization|location|sqlite)|@rnmapbox/maps|@react-native-community/netinfo)(/|$)',
  message: 'Reach the phone through the Device type.',
};

const barImports = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [testCode, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(['**/.cache/', '**/.data/', '**/.expo/', '**/dist/', 'client/{android,ios}/']),
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{client,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      eqeqeq: 'error',
      // Metro takes pictures by require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Jest's mock factories and Expo's config plugins are CommonJS.
    files: [...TESTS, '**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  barImports(
    ['common/**'],
    [folder('client'), folder('server'), folder('dev'), { regex: '^node:' }],
  ),
  barImports(['server/**'], [folder('client'), folder('dev')]),
  barImports(['client/**'], [folder('server'), folder('dev'), nativeModules], ['client/device/**']),
  barImports(['client/device/**'], [folder('server'), folder('dev')]),
);
