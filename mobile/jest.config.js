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

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFiles: [
      '<rootDir>/test/support/hermes-globals.ts',
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/native-modules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/query-timers.ts'],
    transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
  })),
};
