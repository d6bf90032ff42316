import type { ReactElement } from 'react';

import type { MapContent } from '@/hooks/useMapItems';
import type { Bounds } from '@/lib/domain/feeds/gridCell';
import { containsPosition } from '@/lib/domain/map/bounds';

import { LayerNotice } from './LayerNotice';
import { StatusPill } from './StatusPill';

interface Props {
  content: MapContent;
  visibleBounds: Bounds;
  isLocating: boolean;
}

/** At most one notice, so that the map stays visible. */
export function MapNotice({
  content,
  visibleBounds,
  isLocating,
}: Props): ReactElement | null {
  if (isLocating) return <StatusPill label="Finding you…" />;
  if (content.status)
    return <LayerNotice status={content.status} onRetry={content.retryLoad} />;

  const hasVisibleItem = Object.values(content.itemsByKind).some((items) =>
    items.some((item) => containsPosition(visibleBounds, item))
  );
  return hasVisibleItem ? null : (
    <StatusPill
      icon="map-search-outline"
      label="No pins here. Zoom out or add a layer."
    />
  );
}
