import { useState } from 'react';

import type { LayerVisibility, MapLayer } from '@/lib/domain/map/mapItem';

import { useEntitlement } from './useEntitlement';

/** Each layer that the angler can use is visible until it is toggled. */
export function useMapLayers(): {
  layers: LayerVisibility;
  toggleLayer: (layer: MapLayer) => void;
} {
  const { canUse } = useEntitlement();
  const [overrides, setOverrides] = useState<Partial<LayerVisibility>>({});
  const layers = {
    guide: canUse('guideLayer'),
    catches: true,
    stations: true,
    ...overrides,
  };

  return {
    layers,
    toggleLayer: (layer) =>
      setOverrides({ ...overrides, [layer]: !layers[layer] }),
  };
}
