/* global jest */

require('@shopify/flash-list/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// It needs the UI runtime of Worklets, which does not exist in Jest.
jest.mock(
  'react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings',
  () => ({ installUIRuntimeBindings: jest.fn() }),
);
// Its gallery passes dependency arrays to Reanimated's hooks, which warn about them on a phone.
jest.mock('react-native-zoom-toolkit', () => ({ Gallery: require('../TestGallery').TestGallery }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// Makes React Native's Animated jump to the final value instead of updating on timers.
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', { value: true });
