import javascript from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', '**/test/**'];
const BACKEND_LAYERS = ['handlers', 'services', 'repositories', 'clients'];
const MOBILE_LAYERS = ['app', 'components', 'hooks', 'sync', 'store', 'services', 'lib', 'utils'];
const MOBILE_FIREBASE_LAYERS = ['services', 'lib'];

const MODULE_BOUNDARY = {
  regex: '^@baton/(?!core/)|(^|/)(dev|test|bench|baton-[a-z]+)/',
  message: 'A production module imports @baton/core and no other module.',
};
const FIREBASE_BOUNDARY = {
  regex: '^@?firebase',
  message: 'Only services/ and lib/ import firebase.',
};
const CORE_BOUNDARY = {
  regex: '^(node:|@?firebase|react|expo)',
  message: 'baton-core performs no I/O and depends on no platform.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [MODULE_BOUNDARY, ...patterns] }] },
  };
}

function getUpperLayerPatterns(layers, layer) {
  return layers.slice(0, layers.indexOf(layer)).map((upperLayer) => ({
    regex: `^(\\.\\./)+${upperLayer}/`,
    message: `Imports go one way: ${layers.join(' -> ')}.`,
  }));
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', 'playwright-report']),
  javascript.configs.recommended,
  {
    files: ['baton-mobile/**', 'dev/app/**'].map((root) => `${root}/*.{js,ts,tsx}`),
    extends: [expo],
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['baton-mobile/*.js', 'dev/app/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  { files: ['**/*.test.*'], extends: [typescript.configs.disableTypeChecked] },
  restrictImports('baton-*', []),
  restrictImports('baton-core', [CORE_BOUNDARY]),
  BACKEND_LAYERS.map((layer) =>
    restrictImports(`baton-backend/src/${layer}`, getUpperLayerPatterns(BACKEND_LAYERS, layer)),
  ),
  MOBILE_LAYERS.map((layer) =>
    restrictImports(`baton-mobile/${layer}`, [
      ...getUpperLayerPatterns(MOBILE_LAYERS, layer),
      ...(MOBILE_FIREBASE_LAYERS.includes(layer) ? [] : [FIREBASE_BOUNDARY]),
    ]),
  ),
  prettier,
);
