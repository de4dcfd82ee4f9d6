// Stand-ins for what is native code on a phone. None of the app's own modules is mocked.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';

for (const picker of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
    NativeModules[picker] = { open: jest.fn(), dismiss: jest.fn() };
}

Object.defineProperty(globalThis, 'fetch', { value: globalThis.backend.fetch, writable: true });

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: {
        executionEnvironment: 'bare',
        expoConfig: { scheme: 'goodturn', hostUri: `127.0.0.1:${process.env.GOODTURN_PORT}` },
    },
}));

jest.mock('expo-network', () => ({
    getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
    addNetworkStateListener: jest.fn(),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
