import {
  Fragment,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MAP_COLORS } from '@/lib/theme/mapColors';

import type { MapViewProps } from '../../map';
import { createMapStyle } from './mapStyle';
import { convertToBounds, convertToRegion } from './region';

const MOVE_DURATION_MS = 350;

export function GoogleMapView({
  targetBounds,
  bottomInset = 0,
  userPosition = null,
  onBoundsChange,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertToRegion(targetBounds));
  const [isReady, setIsReady] = useState(false);
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const padding = { top: 0, bottom: bottomInset, left: 0, right: 0 };

  useEffect(() => {
    if (isReady)
      mapRef.current?.animateToRegion(
        convertToRegion(targetBounds),
        durationMs
      );
  }, [durationMs, isReady, targetBounds]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={createMapStyle(MAP_COLORS[theme])}
      initialRegion={initialRegion}
      // Android throws when mapPadding is set after layout and before the map exists.
      mapPadding={isReady ? padding : undefined}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region, { isGesture = false }) =>
        onBoundsChange(convertToBounds(region), isGesture)
      }
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      <Fragment key={theme}>{children}</Fragment>
    </MapView>
  );
}
