const { builtinModules } = require('node:module');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const hermes = require('./eslint.hermes');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', '**/testing.ts'];

/** Matches an import that climbs out of its own folder into one of these. */
const climbingInto = (...folders) => `^(\\.\\./)+(${folders.join('|')})(/|$)`;

const noDev = { regex: '^(\\.\\.?/)+(dev|e2e)/', message: 'Only dev/ and tests import dev/.' };
const noServer = {
  regex: climbingInto('functions/src'),
  message: 'The app shares only core/ with the server.',
};
const noApp = { regex: '^(\\.\\./){2,}(src|modules)/', message: 'Only the app imports src/ and modules/.' };
const noFirebase = { regex: '^@?firebase(/|$)', message: 'Screens reach Firebase through src/data.' };
const noInterface = {
  regex: climbingInto('screens', 'components', 'navigation'),
  message: 'Imports run one way: screens → data → services → core.',
};
const noData = { ...noInterface, regex: climbingInto('data') };
const onlyServiceTypes = {
  regex: climbingInto('services'),
  allowImportNames: ['useServices'],
  allowTypeImports: true,
  message: 'Services are handed in: read them with useServices().',
};
const noPlatform = {
  regex: `^(node:|react|expo|@expo|@?firebase|axios|zustand|(${builtinModules.join('|')})$)`,
  message: 'core/ is pure: no React, Firebase or I/O.',
};

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [noDev, ...patterns] }] },
});

const forbidSyntax = (message, ...selectors) => ({
  'no-restricted-syntax': ['error', ...selectors.map((selector) => ({ selector, message }))],
});

const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,lib,.expo}/',
    '.dev/',
    'functions/deploy/',
    'test-results/',
    'playwright-report/',
  ]),
  expo,
  {
    // These parse every imported package, and the type check already covers them.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },

  forbidImports(['index.ts', 'app.config.ts', 'modules/**']),
  forbidImports(['src/**'], noServer),
  forbidImports(['src/{screens,components,navigation}/**'], noServer, noFirebase, onlyServiceTypes),
  forbidImports(['src/data/**'], noServer, noInterface),
  forbidImports(['src/services/**'], noServer, noInterface, noData),
  forbidImports(['functions/**/*.ts'], noApp),
  forbidImports(['core/**'], noServer, noApp, noPlatform),

  {
    files: ['index.ts', '{core,modules,src}/**'],
    ignores: TESTS,
    plugins: { hermes },
    rules: { 'hermes/supported': 'error' },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'console', 'crypto', 'fetch', 'localStorage', 'performance', 'process'],
        ...['setInterval', 'setTimeout', 'window'],
      ],
      ...forbidSyntax(
        'core/ is pure: take the time or the random value as an argument.',
        'MemberExpression[object.name="Date"][property.name="now"]',
        'MemberExpression[object.name="Math"][property.name="random"]',
        'NewExpression[callee.name="Date"][arguments.length=0]',
      ),
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TESTS],
    rules: forbidSyntax(
      'Colours come from src/theme.',
      `Literal[value=${COLOUR}]`,
      `TemplateElement[value.raw=${COLOUR}]`,
      ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$|^fill$|^stroke$/i]) > Literal[value=/^(white|black|red|green|blue|gr[ae]y|orange|yellow)$/]',
    ),
  },
]);
