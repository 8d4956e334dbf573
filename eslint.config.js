import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const STAND_INS = {
  regex: '(^|/)(dev|test|e2e|bench)/|^@trm/dev-',
  message: 'Production code takes its services from an entry point and imports no stand-in.',
};
const SERVER = { regex: '^@trm/server|/server/src/', message: 'Imports point from dev to apps to packages.' };
const APP = { regex: '^@trm/mobile|/mobile/src/', message: 'Imports point from dev to apps to packages.' };
const DEVICE = { regex: '(^|/)device/', message: 'The entry point hands device services in.' };
const PLATFORMS = { regex: '^(react|expo|node:)', message: 'Packages run on both Hermes and Node, without React.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', '.data/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true, allowNullish: false }],
    },
  },
  { files: ['{apps,dev}/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['packages/**'], [SERVER, APP, PLATFORMS]),
  restrictImports(['apps/server/**'], [APP]),
  restrictImports(['apps/mobile/**'], [SERVER]),
  restrictImports(['apps/mobile/src/**'], [SERVER, DEVICE]),
  {
    files: TEST_FILES,
    // Vitest and Playwright read a fixture's dependencies from its destructuring pattern, even an empty one.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
