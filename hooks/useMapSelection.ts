import { useState } from 'react';

import type { MapItem, MapItemsByKind } from '@/lib/domain/map/mapItem';

/** Returns the current version of the selected item. The selection ends when the item leaves `itemsByKind`. */
export function useMapSelection(
  itemsByKind: MapItemsByKind
): [MapItem | null, (item: MapItem | null) => void] {
  const [selection, setSelection] = useState<MapItem | null>(null);
  const selectedItem =
    selection &&
    itemsByKind[selection.kind].find(
      ({ record }) => record.id === selection.record.id
    );

  if (selection && !selectedItem) setSelection(null);
  return [selectedItem ?? null, setSelection];
}
