// Stand-ins for everything that needs a phone or a network.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-video', () => jest.requireActual('./fakeVideo'));
jest.mock('expo-secure-store', () => jest.requireActual('./fakeKeychain'));
jest.mock('socket.io-client', () => ({ io: jest.requireActual('./fakeSocket').io }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-linking', () => ({
  createURL: () => 'bogosa://',
  resolveScheme: () => 'bogosa',
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));
// The real one loads its font after the first render, outside any test's control.
jest.mock('@expo/vector-icons/Ionicons', () =>
  Object.assign(() => null, { loadFont: async () => {} }),
);
// A persister puts off all but its first save, which would hand one test's answers to the next.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const actual = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options: object) => ({
      ...actual.createAsyncStoragePersister(options),
      persistClient: (client: unknown) =>
        actual.createAsyncStoragePersister(options).persistClient(client),
    }),
  };
});
// React Navigation's stack trips a deprecation notice in React Native on every import.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => {} }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
// Cards and toasts fade in, which would make what a test can see depend on timing.
jest.mock('@/navigation/Stack', () => {
  const actual = jest.requireActual('@/navigation/Stack');
  return { ...actual, stackOptions: { ...actual.stackOptions, animation: 'none' } };
});
jest.mock('react-native-toast-message/lib/src/components/AnimatedContainer', () => ({
  AnimatedContainer: ({ children }: { children: unknown }) => children,
}));
