import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { pressButton } from '@/tests/helpers/renderApp';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);
// This mock reports no connection, so the app sends no request.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('@/app.json').expo,
  },
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({}) },
}));

test('the production entry reaches Home offline, with only native modules mocked', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry',
  });
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('@/index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'main'
  );
  const App = getComponent();
  await renderAsync(<App />);
  await pressButton('Skip for now');

  expect(
    await screen.findByText('Snap a bug. No signal needed.')
  ).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});
