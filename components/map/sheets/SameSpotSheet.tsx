import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { formatItemCount } from '@/lib/domain/map/describeMarker';
import { getItemKey, type MapItem } from '@/lib/domain/map/mapItem';

import { MapItemCard } from '../list/MapItemCard';
import { MapItemList } from '../list/MapItemList';

/** A longer list is virtualized, which needs a full-height sheet. */
const MAX_SHORT_LIST_LENGTH = 6;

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
  const isShortList = items.length <= MAX_SHORT_LIST_LENGTH;
  return (
    <Sheet
      title={`${formatItemCount(items[0].kind, items.length)} at this spot`}
      isScrollable={isShortList}
      onClose={onClose}
    >
      {isShortList ? (
        items.map((item) => (
          <MapItemCard
            key={getItemKey(item)}
            item={item}
            onPress={() => onSelect(item)}
          />
        ))
      ) : (
        <MapItemList items={items} onSelect={onSelect} />
      )}
    </Sheet>
  );
}
