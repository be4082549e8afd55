jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

// React Native has these, and its jest preset does not. The app is idle after 10 seconds.
global.requestIdleCallback = (callback) => global.setTimeout(callback, 10_000);
global.cancelIdleCallback = (timer) => global.clearTimeout(timer);
