import NetInfo from '@react-native-community/netinfo';
import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import { deviceConnectivity } from '@/lib/services/device/deviceConnectivity';
import { deviceLocation } from '@/lib/services/device/deviceLocation';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

describe('deviceConnectivity', () => {
  test.each([
    [
      'Wi-Fi',
      { isConnected: true, details: { isConnectionExpensive: false } },
      { isOnline: true, isUnmetered: true },
    ],
    [
      'cellular',
      { isConnected: true, details: { isConnectionExpensive: true } },
      { isOnline: true, isUnmetered: false },
    ],
    [
      'unknown',
      { isConnected: null, details: null },
      { isOnline: false, isUnmetered: false },
    ],
  ])('reports the %s state', (_, nativeState, expectedState) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation((callback) =>
      callback(nativeState)
    );

    deviceConnectivity.subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expectedState);
  });
});

describe('deviceLocation', () => {
  const subscription = { remove: jest.fn() };

  beforeEach(() => {
    jest.clearAllMocks();
    watchPositionAsync.mockImplementation(async (_, callback) => {
      callback({
        coords: { latitude: 45.2, longitude: -111.7, accuracy: 12 },
        timestamp: 5000,
      });
      return subscription;
    });
  });

  test('a missing permission is requested', async () => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await deviceLocation.requestPermission()).toBe(true);
  });

  test('a granted permission is not requested again', async () => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    await deviceLocation.requestPermission();

    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reports each fix with its accuracy and time', async () => {
    const listener = jest.fn();

    await deviceLocation.watchPosition(listener);

    expect(listener).toHaveBeenCalledWith({
      lat: 45.2,
      lon: -111.7,
      accuracyM: 12,
      fixedAt: 5000,
    });
  });

  test('unsubscribing removes the native watch', async () => {
    const unsubscribe = await deviceLocation.watchPosition(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
