import { useCallback, useState } from 'react';

import type { Bounds } from '@/lib/domain/feeds/gridCell';
import { getInitialBounds } from '@/lib/domain/map/bounds';

import { useRecords } from './useRecords';

export interface MapViewport {
  /** Where the app last moved the map. */
  targetBounds: Bounds;
  visibleBounds: Bounds;
  showBounds: (bounds: Bounds) => void;
  setVisibleBounds: (bounds: Bounds) => void;
}

/** Without `initialBounds`, the map starts around the journal's latest pin. */
export function useMapViewport(initialBounds?: Bounds): MapViewport {
  const catches = useRecords('catches');
  const hatches = useRecords('hatches');
  const waters = useRecords('waterBodies');
  const [targetBounds, setTargetBounds] = useState(
    () => initialBounds ?? getInitialBounds([...catches, ...hatches, ...waters])
  );
  const [visibleBounds, setVisibleBounds] = useState(targetBounds);

  // The list has no map view to report its visible bounds.
  const showBounds = useCallback((bounds: Bounds) => {
    setTargetBounds(bounds);
    setVisibleBounds(bounds);
  }, []);

  return { targetBounds, visibleBounds, showBounds, setVisibleBounds };
}
