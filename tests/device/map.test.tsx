import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceMap } from '@/lib/services/device/map/createDeviceMap';
import { GoogleMapMarker } from '@/lib/services/device/map/GoogleMapMarker';
import { GoogleMapView } from '@/lib/services/device/map/GoogleMapView';
import { animateToRegion } from '@/tests/helpers/reactNativeMapsMock';

const BOUNDS = { south: 44, west: -113, north: 46, east: -109 };
const REGION = {
  latitude: 45,
  longitude: -111,
  latitudeDelta: 2,
  longitudeDelta: 4,
};

function renderMap(props = {}) {
  const onBoundsChange = jest.fn();
  render(
    <GoogleMapView
      targetBounds={BOUNDS}
      onBoundsChange={onBoundsChange}
      {...props}
    />
  );
  return { nativeMap: screen.getByTestId('native-map'), onBoundsChange };
}

afterEach(() => {
  animateToRegion.mockClear();
  jest.useRealTimers();
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY;
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;
});

test.each(['ios', 'android'])(
  'a key for %s enables the map on that platform only',
  (platform) => {
    process.env[`EXPO_PUBLIC_GOOGLE_MAPS_${platform.toUpperCase()}_KEY`] =
      'test-key';

    expect(createDeviceMap() !== null).toBe(Platform.OS === platform);
  }
);

test('the map uses the Google provider', () => {
  expect(renderMap().nativeMap.props.provider).toBe('google');
});

test('the map moves to targetBounds only when it is ready', () => {
  const { nativeMap } = renderMap();
  expect(animateToRegion).not.toHaveBeenCalled();

  fireEvent(nativeMap, 'mapReady');

  expect(animateToRegion).toHaveBeenCalledWith(REGION, expect.any(Number));
});

test('the map gets its padding only when it is ready', () => {
  const { nativeMap } = renderMap({ bottomInset: 64 });
  expect(nativeMap.props.mapPadding).toBeUndefined();

  fireEvent(nativeMap, 'mapReady');

  expect(nativeMap.props.mapPadding).toMatchObject({ bottom: 64 });
});

test('a finished gesture reports the visible bounds', () => {
  const { nativeMap, onBoundsChange } = renderMap();

  fireEvent(nativeMap, 'regionChangeComplete', REGION, { isGesture: true });

  expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS, true);
});

test('a negative longitudeDelta is a region across the antimeridian', () => {
  const { nativeMap, onBoundsChange } = renderMap();

  fireEvent(
    nativeMap,
    'regionChangeComplete',
    { ...REGION, longitude: 179, longitudeDelta: -356 },
    {}
  );

  expect(onBoundsChange).toHaveBeenCalledWith(
    { ...BOUNDS, west: 177, east: 181 },
    false
  );
});

test('a tap reports its position', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }).nativeMap, {
    nativeEvent: { coordinate: { latitude: 45, longitude: -111 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 45, lon: -111 });
});

test('a marker stops tracking view changes after its first draw', () => {
  jest.useFakeTimers();
  render(
    <GoogleMapMarker
      position={{ lat: 45, lon: -111 }}
      label="Pin"
      anchorY={1}
    />
  );
  const marker = screen.getByTestId('native-marker');
  expect(marker.props.tracksViewChanges).toBe(true);

  act(() => jest.runOnlyPendingTimers());

  expect(marker.props.tracksViewChanges).toBe(false);
});
