const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**'];

// Imports point down this list. Directories on one line may import each other.
const LAYERS = [
  ['screens'],
  ['components', 'forms'],
  ['hooks'],
  ['stores', 'services'],
  ['utils', 'constants', 'theme', 'i18n'],
];
const VIEW_DIRECTORIES = ['screens', 'components', 'forms'];

const DEV_IMPORTS = {
  group: ['@dev/*', '**/dev/*'],
  message: 'app/src must not import app/dev. Pass the adapter from the entry point.',
};
const PARENT_IMPORTS = {
  group: ['../../*'],
  message: 'Import from another directory through the @/ alias.',
};
const ALERT_IMPORT = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Use the confirm sheet.',
};
const NAVIGATION_IMPORT = {
  name: '@react-navigation/native',
  importNames: ['useNavigation'],
  message: 'Use useAppNavigation.',
};
// Metro does not tree-shake, so a package's index adds all of its modules to the bundle.
const INDEX_IMPORTS = [
  { name: 'date-fns', message: 'Import each function from date-fns/<name>.' },
  { name: 'date-fns-tz', message: 'Import each function from date-fns-tz/<name>.' },
  { name: 'tamagui', message: 'Import from @tamagui/stacks or @tamagui/core.' },
];

const NETWORK_MESSAGE = 'Call the API through a hook in hooks/.';
const NETWORK_IMPORTS = [
  { name: '@/services/api/client', message: NETWORK_MESSAGE },
  { name: '@/services/socket/client', message: NETWORK_MESSAGE },
  {
    name: '@tanstack/react-query',
    importNames: ['useInfiniteQuery', 'useMutation', 'useQuery'],
    message: NETWORK_MESSAGE,
  },
];

function restrictImports(files, patterns = [], paths = []) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [ALERT_IMPORT, ...INDEX_IMPORTS, ...paths],
          patterns: [DEV_IMPORTS, PARENT_IMPORTS, ...patterns],
        },
      ],
    },
  };
}

const layerConfigs = LAYERS.map((directories, index) => {
  const higherDirectories = LAYERS.slice(0, index).flat();
  const upwardImports = higherDirectories.map((directory) => ({
    group: [`@/${directory}/*`],
    allowTypeImports: true,
    message: `${directories.join(', ')} must not import ${directory}.`,
  }));
  return restrictImports(
    directories.map((directory) => `app/src/${directory}/**`),
    upwardImports,
    directories.some((directory) => VIEW_DIRECTORIES.includes(directory))
      ? [...NETWORK_IMPORTS, NAVIGATION_IMPORT]
      : [],
  );
});

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/coverage/',
    '**/*.generated.ts',
    'app/{android,ios}/',
    'app/dev/public/',
    'server/',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // TypeScript already checks these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['app/index.ts', 'app/src/**'],
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: { project: 'app/tsconfig.test.json' } } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    // tsc does not read the tests, so their imports are resolved here.
    files: TEST_FILES,
    rules: { 'import/no-unresolved': 'error' },
  },
  restrictImports(['app/index.ts', 'app/src/**']),
  ...layerConfigs,
  {
    files: ['e2e/tests/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'waitForTimeout', message: 'Wait for a condition, not for a duration.' },
      ],
    },
  },
  {
    // This code runs in Node, and Playwright's fixture callback `use` is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
]);
