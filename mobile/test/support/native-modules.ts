/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists these factories above any import. */

// Each library's own stand-in for its native half.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// Jest has no XMLHttpRequest, so requests go out through axios's Node build.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
