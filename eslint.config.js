import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** From the ground up: a folder imports only those before it. */
const SERVER_LAYERS =
  `config common mail accounts web media health realtime users auth notifications connections venues
  businesses events posts listings practice teams chat discovery links own-data moderation`.split(/\s+/);
const APP_LAYERS = 'theme i18n platform utils store services hooks components screens navigation'.split(' ');

const oneWay = (root, layers) =>
  layers.slice(0, -1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(index + 1).map((above) => `${root}/${above}`),
  }));

const TESTS = ['**/test/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The compiler checks these, and faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*/src/**', 'mobile/index.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**', '**/e2e/**'] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay('backend/src', SERVER_LAYERS),
            ...oneWay('mobile/src', APP_LAYERS),
            { target: ['mobile/src/screens', 'mobile/src/components'], from: 'mobile/src/services' },
          ],
        },
      ],
    },
  },
  {
    files: ['e2e/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.property.name='page'][property.name=/^(clock|routeWebSocket|addInitScript)$/]",
          message: 'Call this on phone.getSingleUsePage(), or it stays in effect for the next test.',
        },
      ],
    },
  },
);
