import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importBoundaries } from './scripts/eslint/importBoundaries.js';

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', 'test-results', 'apps/mobile/{android,ios,vendor}']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg's deprecated transform props share their names with SVG's own attributes.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  { files: ['apps/mobile/src/**', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{js,cjs,mjs}', '**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    // React Native's tools load these files as CommonJS.
    files: ['apps/mobile/**/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importBoundaries,
);
