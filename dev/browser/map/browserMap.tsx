import {
  useMemo,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { MapService, MapViewProps } from '@/lib/services/map';

import { BrowserMapMarker } from './BrowserMapMarker';
import { MapSurface } from './MapSurface';

const LOCATION_DOT_STYLE: CSSProperties = {
  width: 12,
  height: 12,
  borderRadius: '50%',
  background: '#1A73E8',
  boxShadow: '0 0 0 3px white, 0 0 0 12px #1A73E833',
};

function BrowserMapView({ children, ...props }: MapViewProps): ReactElement {
  const { bottomInset = 0, userPosition } = props;
  const [size, setSize] = useState<LayoutRectangle>();
  const frame = useMemo(
    () =>
      size && {
        width: size.width,
        height: size.height - bottomInset,
      },
    [bottomInset, size]
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A hidden screen has a width of 0.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      {frame && (
        <MapSurface {...props} frame={frame}>
          {userPosition && (
            <BrowserMapMarker
              position={userPosition}
              label="You are here"
              anchorY={0.5}
            >
              <div style={LOCATION_DOT_STYLE} />
            </BrowserMapMarker>
          )}
          {children}
        </MapSurface>
      )}
    </View>
  );
}

export const browserMap: MapService = {
  View: BrowserMapView,
  Marker: BrowserMapMarker,
};
