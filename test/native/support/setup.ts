import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  // The mock's shared values lack a method that the sheet calls.
  return { ...mock, useSharedValue: (value) => ({ value, removeListener: () => undefined }) };
});
// Outside a release build, these two look for Metro's dev server.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));

// The app draws when SQLite and the server answer, which no `act` can wrap.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const complaints = [];

beforeEach(() => {
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
});

afterEach(() => expect(complaints.splice(0)).toEqual([]));
