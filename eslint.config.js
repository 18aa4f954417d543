const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP = './apps/mobile';

/** Returns a rule that lets `layer` import only itself and `allowedPaths` from src/. */
function restrictLayer(layer, allowedPaths) {
  return {
    target: `${APP}/src/${layer}`,
    from: `${APP}/src`,
    except: [layer, ...allowedPaths].map((name) => `./${name}`),
  };
}

const NAVIGATION_API = ['navigation/navigation-ref.ts', 'navigation/route-params.ts'];

const LAYER_ZONES = [
  { target: [`${APP}/src`, `${APP}/index.ts`], from: [`${APP}/dev`, `${APP}/test`] },
  restrictLayer('theme', []),
  restrictLayer('lib', []),
  restrictLayer('components', ['theme', 'lib']),
  restrictLayer('adapters', ['theme', 'lib', 'api/generated']),
  restrictLayer('api', ['lib', 'adapters', ...NAVIGATION_API]),
  restrictLayer('features', ['theme', 'lib', 'components', 'adapters', 'api', ...NAVIGATION_API]),
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**'];

module.exports = defineConfig([
  globalIgnores([
    'services/',
    '**/dist/',
    '**/.build/',
    '**/.expo/',
    'apps/mobile/src/api/generated/',
    'playwright-report/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: { 'max-lines': ['error', 300] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  {
    files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}', 'apps/mobile/index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass development behaviour in from dev/.' }],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-fA-F]{6,8}$/]', message: 'Use a colour of the theme.' },
        { selector: 'Identifier[name="NODE_ENV"]', message: 'Pass development behaviour in from dev/.' },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Pass a browser adapter in from dev/.',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    // Playwright's fixtures take a callback named `use`, which is not a React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
