import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from '../../map';

/** Covers the first layout and draw. While tracking is on, the map redraws the marker in each frame. */
const TRACKING_DURATION_MS = 500;

export function GoogleMapMarker({
  position,
  label,
  anchorY,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      anchor={{ x: 0.5, y: anchorY }}
      zIndex={zIndex}
      accessibilityLabel={label}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={() => onPress?.()}
    >
      {/* Android sizes the marker's bitmap from its first native child. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
