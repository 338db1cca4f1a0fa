const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

// A layer may import only the layers listed after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'domain'];
const RESOURCE_DIRECTORIES = ['theme', 'locales'];
const TEST_FILES = ['tests/**/*.{ts,tsx}', '**/*.test.{ts,tsx}'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1),
  })),
  {
    target: ['functions', ...RESOURCE_DIRECTORIES],
    from: APP_LAYERS.filter((layer) => layer !== 'domain'),
  },
  { target: ['functions', 'domain'], from: RESOURCE_DIRECTORIES },
  { target: [...APP_LAYERS, ...RESOURCE_DIRECTORIES, 'index.ts'], from: 'functions' },
  {
    target: [...APP_LAYERS, ...RESOURCE_DIRECTORIES, 'functions', 'index.ts'],
    from: ['dev', 'tests'],
  },
];

const lucideBarrelRestriction = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds over 2 MB to the bundle.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // TypeScript reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', afterAll: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [lucideBarrelRestriction] }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', 'node:*'] }],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }] },
  },
]);
