import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { formatItemCount } from '@/lib/domain/map/describeMarker';
import type { MapItem } from '@/lib/domain/map/mapItem';

import { MapItemList } from '../list/MapItemList';

interface Props {
  items: MapItem[];
  onSelect: (item: MapItem) => void;
  onClose: () => void;
}

/** Lists a cluster that zooming cannot split. */
export function SameSpotSheet({
  items,
  onSelect,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet
      title={`${formatItemCount(items[0].kind, items.length)} at this spot`}
      isScrollable={false}
      onClose={onClose}
    >
      <MapItemList items={items} onSelect={onSelect} />
    </Sheet>
  );
}
