import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const PLATFORM = ['node:*', 'react', 'react-*', '@react-native*'];

/** Imports go one way: app → client → crypto → protocol, and server → crypto → protocol. */
const forbid = (files, group, ignores = []) => ({
  files,
  ignores,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'This import crosses a layer. See docs/architecture.md.' }] },
    ],
  },
});
const layers = (...names) => names.flatMap((name) => [`@bulkhead/${name}`, `@bulkhead/${name}/*`]);

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', 'data', 'app/android', 'app/ios', '**/test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,server,packages/*}/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['{app,packages/*}/src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['**/test/**', 'e2e/**', 'bench/**', 'soak/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector: "ExpressionStatement > CallExpression[callee.object.name='fc']",
          message: 'fast-check is asynchronous. A property that is not awaited cannot fail.',
        },
      ],
    },
  },
  { files: ['app/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbid(
    ['packages/protocol/src/**'],
    [...layers('app', 'client', 'crypto', 'server'), ...PLATFORM],
  ),
  forbid(
    ['packages/crypto/src/**'],
    [...layers('app', 'client', 'server'), ...PLATFORM],
    ['packages/crypto/src/adapters/**'],
  ),
  forbid(
    ['packages/client/src/**'],
    [...layers('app', 'server'), ...PLATFORM],
    ['packages/client/src/adapters/**'],
  ),
  forbid(['server/src/**'], layers('app', 'client')),
  forbid(['app/src/**'], [...layers('server'), 'node:*']),
);
