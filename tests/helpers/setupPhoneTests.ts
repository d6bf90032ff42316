import './disableKeepAlive';
import './mockNativeModules';

import { configure } from '@testing-library/react-native';

// Metro compiles the style sheet and provides require.context.
jest.mock('@/global.css', () => ({}));
jest.mock('@/components/root/routeContext', () => ({
  routeContext: jest
    .requireActual('expo-router/build/testing-library/mock-config')
    .getMockContext('app'),
}));

// React Native defines this global at startup.
globalThis.navigator ??= { product: 'ReactNative' };

// The first call of a Cloud Function starts its process in the emulator.
configure({ asyncUtilTimeout: 60_000 });

let consoleError;

beforeEach(() => {
  // Real timers and emulator responses update the app outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  const messages = consoleError.mock.calls.map(([message]) => String(message));
  consoleError.mockRestore();
  expect(messages).toEqual([]);
});
