import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'playwright.config.ts'];

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'App source must not import dev/ or test/; an entry point hands stand-ins in.',
};
const DEVICE_LIBRARY_IMPORTS = {
  regex:
    '^(@notifee/|@bam\\.tech/|@react-native-(community|async-storage|clipboard)/|react-native-(blob-util|image-picker|localize|permissions|share|webview|yamap-plus))|/device/native/',
  message: 'Only src/device/native/ imports a library that reaches the device; use useDevice().',
};
const UI_LAYER_IMPORTS = {
  regex: '^react$|^react-native$|/(screens|components|hooks|navigation)/',
  allowTypeImports: true,
  message: 'This layer must not depend on React or on the screens, components and hooks above it.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'build',
    '**/dist',
    '**/*.generated.ts',
    'dev/.data',
    'test-results',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,backoffice/src,dev/preview}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-native': reactNative, i18next },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'URL', 'URLSearchParams', 'TextDecoder', 'EventSource'],
      'i18next/no-literal-string': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      ...restrictImports(DEV_IMPORTS, DEVICE_LIBRARY_IMPORTS),
    },
  },
  {
    files: ['src/{api,push,registry,reports,stores}/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS, DEVICE_LIBRARY_IMPORTS, UI_LAYER_IMPORTS),
  },
  {
    files: ['src/device/native/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS),
  },
  {
    // Playwright reads a fixture's dependencies from its destructured parameter.
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: TEST_FILES,
    extends: [typescript.configs.disableTypeChecked],
  },
);
