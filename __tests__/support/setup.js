require('fast-check').configureGlobal({ seed: 612792 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
// Its library looks for it on being imported. nativeDialogs.ts gives it behavior.
require('react-native').NativeModules.RNDocumentPicker = {};
