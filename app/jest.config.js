// Packages that publish untranspiled ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@tamagui',
  '@shopify/flash-list',
  '@maplibre',
  'gifted-charts-core',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
    // React's scheduler captures setImmediate at import, and Testing Library then replaces the clock.
    fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate'] },
    clearMocks: true,
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file also transforms its imports when the cache is cold.
  testTimeout: 60_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/__tests__/**', '!**/*.generated.ts'],
};
