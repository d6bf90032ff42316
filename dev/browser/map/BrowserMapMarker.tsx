import { geoMercator } from 'd3-geo';
import { createContext, use, type ReactElement } from 'react';

import type { MapMarkerProps } from '@/lib/services/map';

export const ProjectionContext = createContext(geoMercator());

export function BrowserMapMarker({
  position,
  label,
  anchorY,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const [left, top] =
    use(ProjectionContext)([position.lon, position.lat]) ?? [];
  return (
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      data-testid="map-marker"
      onPointerDown={(event) => event.stopPropagation()}
      onClick={onPress}
      style={{
        position: 'absolute',
        left,
        top,
        zIndex,
        width: 'max-content',
        translate: `-50% ${-100 * anchorY}%`,
        cursor: 'pointer',
      }}
    >
      {children}
    </div>
  );
}
