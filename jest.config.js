// Keeps Node's fetch, which the Firebase SDK needs to reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@expo',
  'expo',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist', '<rootDir>/(dev/)?functions/lib'],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.tsx?$': 'babel-jest' },
  };
}

function createPhoneProject(name, platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: `${name}-${platform}`,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/tests/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/setupPhone.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  };
}

const PHONE_UNIT_TESTS = ['<rootDir>/{app,components,hooks,services}/**/*.test.{ts,tsx}'];
const ACCEPTANCE_TESTS = ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['<rootDir>/{dev,domain,functions,locales,theme}/**/*.test.ts']),
    createPhoneProject('unit', 'ios', PHONE_UNIT_TESTS),
    createPhoneProject('unit', 'android', PHONE_UNIT_TESTS),
    createNodeProject('server', ['<rootDir>/tests/{dispatcher,functions,rules}/**/*.test.ts']),
    createPhoneProject('acceptance', 'ios', ACCEPTANCE_TESTS),
    createPhoneProject('acceptance', 'android', ACCEPTANCE_TESTS),
  ],
};
