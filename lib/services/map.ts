import type { ComponentType, PropsWithChildren } from 'react';

import type { Bounds } from '@/lib/domain/feeds/gridCell';
import type { Position } from '@/lib/domain/position';

export interface MapViewProps extends PropsWithChildren {
  /** The map fits these bounds when it mounts, and each time they are a new object. */
  targetBounds: Bounds;
  /** The height that the tab bar covers. The bounds and the map's logo stay above it. */
  bottomInset?: number;
  /** The last location fix. Null hides the location dot. */
  userPosition?: Position | null;
  /** Receives the visible bounds when a movement ends. */
  onBoundsChange: (bounds: Bounds, isGesture: boolean) => void;
  onPress?: (position: Position) => void;
}

export interface MapMarkerProps extends PropsWithChildren {
  position: Position;
  /** What a screen reader announces. */
  label: string;
  /** The point of `children` that is at `position`: 0 is the top edge and 1 the bottom. */
  anchorY: number;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapService {
  /** Fills its parent. Its children are markers. */
  View: ComponentType<MapViewProps>;
  /** Draws its children once, so it needs a new `key` when they change. */
  Marker: ComponentType<MapMarkerProps>;
}
