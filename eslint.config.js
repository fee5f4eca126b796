import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', '**/*.config.ts'];

/** These parse every imported package again, to find what the compiler finds anyway. */
const typeScriptChecks = ['no-unresolved', 'namespace', 'export', 'no-named-as-default', 'no-named-as-default-member'];

/** A browser forgives it, so no browser test would notice. */
const bareText = `:matches(JSXFragment, JSXElement[openingElement.name.name!=/^(Text|a)$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=' '])`;

const noBareText = { selector: bareText, message: 'A phone draws text only inside a Text.' };

const inQueriesOnly = "Requests and cache updates belong in the feature's queries.ts: see docs/app.md.";
/** A form may still look up a route's schema, as in `accountRoutes['PATCH /me'].body`. */
const routeString = `:not(MemberExpression) > Literal[value=/^(GET|POST|PUT|PATCH|DELETE) /], TemplateElement[value.raw=/^(GET|POST|PUT|PATCH|DELETE) /]`;

export default defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', 'data/', 'test-results/', 'mobile/{android,ios}/']),
  js.configs.recommended,
  {
    files: ['mobile/**'],
    extends: [expo],
    rules: {
      ...Object.fromEntries(typeScriptChecks.map((rule) => [`import/${rule}`, 'off'])),
      'no-restricted-syntax': ['error', noBareText],
    },
  },
  {
    files: ['mobile/{app,component}/**/*.tsx'],
    ignores: ['mobile/component/common/**'],
    rules: {
      'react/forbid-elements': [
        'error',
        {
          forbid: [
            { element: 'Pressable', message: 'use Touchable, which ignores the second half of a double tap.' },
            { element: 'Modal', message: 'use Sheet, Overlay or ModalLayer, which carry the double-tap shield.' },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/{app,component}/**'],
    ignores: ['**/queries.ts', ...tests],
    rules: {
      'no-restricted-syntax': ['error', noBareText, { selector: routeString, message: inQueriesOnly }],
      'no-restricted-imports': [
        'error',
        { name: '@/services/api', importNames: ['api', 'download', 'http'], message: inQueriesOnly },
        {
          name: '@/services/queries',
          importNames: ['useApiQuery', 'usePagedQuery', 'defineMutation'],
          message: inQueriesOnly,
        },
        { name: '@/services/queryClient', allowImportNames: ['isFromThisRun'], message: inQueriesOnly },
        { name: '@tanstack/react-query', importNames: ['useQueryClient'], message: inQueriesOnly },
      ],
    },
  },
  // These two hand the query client to React Query's providers.
  { files: ['mobile/app/{App,Root}.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { process: 'readonly', console: 'readonly', URL: 'readonly', fetch: 'readonly' } },
  },
  { files: tests, extends: [typescript.configs.recommended], rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
    },
  },
  { files: ['mobile/**', 'server/src/**'], ignores: ['server/src/cli/**'], rules: { 'no-console': 'error' } },
);
