// Replaces the native modules that jest-expo does not, with each library's own mock where it has one.
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-notifications', () => require('./notificationsMock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// @exodus/bytes detects Node and expects Node's TextDecoder, which jest-expo replaces with a UTF-8-only one.
globalThis.TextDecoder = require('node:util').TextDecoder;

// React Native's Jest mock of View predates this method.
require('react-native').View.prototype.getBoundingClientRect = () => ({ width: 320 });
