import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

import { layersRule } from './scripts/eslint-layers.js';

const resolver = fileURLToPath(new URL('scripts/eslint-resolver.cjs', import.meta.url));
const resolving = (...endings) => ({ 'import/resolver': { [resolver]: { endings } } });

const layered = (folder, options) => ({
  files: [`${folder}/**`],
  rules: {
    'project/layers': [
      'error',
      { root: fileURLToPath(new URL(folder, import.meta.url)), ...options },
    ],
  },
});

export default [
  { ignores: ['coverage/', 'data/', 'mobile/dist/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { import: imports, project: { rules: { layers: layersRule } } },
    languageOptions: { parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    settings: { ...resolving(''), 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-duplicate-imports': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      // With no type checker, these are what catch a wrong path or name.
      'import/default': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-unresolved': 'error',
    },
  },
  {
    ignores: ['core/src/**', 'mobile/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['core/src/**'],
    languageOptions: { globals: globals['shared-node-browser'] },
  },
  {
    // An installed package has no development dependencies.
    files: ['server/{bin,src}/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['mobile/**/*.{js,mjs}'],
    plugins: { react, 'react-hooks': hooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        cancelAnimationFrame: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
      },
    },
    settings: { ...resolving('', '.js', '/index.js'), react: { version: '19.2' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/display-name': 'off',
      'react/no-unescaped-entities': 'off',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  layered('mobile/src', {
    layers: [
      'navigation',
      'features',
      'components',
      'sync',
      'store',
      'api',
      'services',
      ['theme', 'utils'],
    ],
    sealed: ['sync'],
  }),
  layered('server/src', {
    layers: [
      'commands',
      ['demo', 'serve', 'operator-client', 'operator-steps'],
      'app',
      'features',
      ['images', 'live', 'mail', 'spreadsheets'],
      ['http', 'jobs'],
      ['database', 'settings', 'progress'],
      'service-urls',
      'language',
    ],
  }),
  {
    // Browser tests and benchmarks hand functions to the page.
    files: ['mobile/**/*.web.js', 'mobile/web/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/**/{__mocks__,__tests__,jest,test}/**', 'mobile/jest.*'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
