const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'color',
  'standard-navigation',
];

/** Every test runs under the iOS preset. Those that reach platform-specific code also run under the Android preset. */
const TEST_NAME_PATTERNS = {
  ios: '*',
  android: '@(screens|native-*|calendar|links|phone-map|position|set-up|tokens)',
};

module.exports = {
  maxWorkers: 2,
  // A file's first hook can wait for the demo server and for the transform of every module.
  testTimeout: 300_000,
  globalSetup: '<rootDir>/test/support/global-setup.ts',
  globalTeardown: '<rootDir>/test/support/global-teardown.ts',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${TEST_NAME_PATTERNS[platform]}.test.ts?(x)`],
    setupFiles: [
      '<rootDir>/test/support/hermes-globals.ts',
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/native-modules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/query-timers.ts'],
    transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
  })),
};
