import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { PHONE_RULES } from './scripts/phone/eslintRules.js';

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '**/testing/**',
  'test/**',
  'bench/**',
  'playwright.config.ts',
];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test|testing|bench)/|^@wildland/dev-',
  message: 'Production code must not import development or test code.',
};
const PLATFORM_IMPORTS = {
  regex: '^(node:|react|expo|@wildland/)',
  message: 'packages/core must not import Node, React, Expo or another workspace.',
};
const ENTRY_IMPORTS = {
  regex: '^@wildland/(mobile|desktop|server)|(^|/)apps/',
  message: 'Imports point from apps/ to packages/, never the other way or between apps.',
};
const ADAPTER_IMPORTS = {
  regex: '^(node:|@rnmapbox/|maplibre-gl|expo-(location|secure-store|file-system|notifications))',
  message: 'Use the corresponding field of Services instead of a platform library.',
};
const DATABASE_IMPORTS = {
  regex: '^@nozbe/watermelondb',
  message: 'Only packages/app/src/data/database may import WatermelonDB.',
};
const UI_IMPORTS = {
  regex: '^(@wildland/app|react|expo)',
  message: 'The server shares code with the app only through packages/core.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ENTRY_IMPORTS, ...patterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/{dist,generated,.expo,.cache,android,ios,test-results}/']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.tsx', '{packages/app,apps/mobile,apps/desktop}/**/*.ts'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports('packages/core', [PLATFORM_IMPORTS]),
  restrictImports('packages/app', [ADAPTER_IMPORTS, DATABASE_IMPORTS]),
  restrictImports('packages/app/src/data/database', [ADAPTER_IMPORTS]),
  restrictImports('apps', []),
  restrictImports('apps/server', [UI_IMPORTS]),
  {
    files: ['{packages,apps/mobile}/**/*.{ts,tsx}'],
    // The PDF rasterizer runs in a WebView.
    ignores: [...TEST_FILES, '**/pdfMaps/browser/**', '**/PdfWebView.tsx'],
    rules: PHONE_RULES,
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['**/*.cjs', '**/app.config.js'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
