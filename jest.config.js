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

function createPhoneProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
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

// The adapters differ by platform. Screens do not, so most of their tests run under one preset.
const TESTS_FOR_BOTH_PLATFORMS = [
  '<rootDir>/components/device/*.test.{ts,tsx}',
  '<rootDir>/services/{calendar,device,push,storage}/*.test.ts',
  '<rootDir>/tests/acceptance/*.test.ts',
];

module.exports = {
  testTimeout: 90_000,
  // Tests spend much of their time waiting for the emulators, so two workers also suit two cores.
  maxWorkers: 2,
  // A worker with a larger heap can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.tsx?$': 'babel-jest' },
      testMatch: [
        '<rootDir>/{dev,domain,functions,locales,theme}/**/*.test.ts',
        '<rootDir>/services/{async,lists,outbox,session}/*.test.ts',
        '<rootDir>/tests/{dispatcher,functions,rules}/*.test.ts',
      ],
    },
    createPhoneProject('ios', [
      ...TESTS_FOR_BOTH_PLATFORMS,
      '<rootDir>/components/**/*.test.{ts,tsx}',
      '<rootDir>/services/firebase/*.test.ts',
      '<rootDir>/tests/acceptance/features/*.test.ts',
    ]),
    createPhoneProject('android', TESTS_FOR_BOTH_PLATFORMS),
  ],
};
