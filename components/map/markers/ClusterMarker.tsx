import { memo, type ReactElement } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useDisplayUnits } from '@/hooks/useSession';
import { describeCluster, describeItem } from '@/lib/domain/map/describeMarker';
import type { MapItem } from '@/lib/domain/map/mapItem';
import type { MapService } from '@/lib/services/map';

import { HatchDisc } from './HatchDisc';
import { MarkerPill } from './MarkerPill';
import { getMarkerStyle, SELECTED_Z_INDEX } from './markerStyles';

interface Props {
  map: MapService;
  firstItem: MapItem;
  itemCount: number;
  isSelected: boolean;
  onPress: (firstItem: MapItem) => void;
}

export const ClusterMarker = memo(function ClusterMarker({
  map,
  firstItem,
  itemCount,
  isSelected,
  onPress,
}: Props): ReactElement {
  const catalog = useCatalog();
  const units = useDisplayUnits();
  const { label, text } =
    itemCount === 1
      ? describeItem(firstItem, catalog, units)
      : describeCluster(firstItem.kind, itemCount);
  const markerStyle = getMarkerStyle(firstItem, itemCount);
  const Content = firstItem.kind === 'hatch' ? HatchDisc : MarkerPill;

  return (
    <map.Marker
      key={[text, markerStyle.icon, isSelected].join()}
      position={firstItem}
      label={label}
      anchorY={markerStyle.anchorY}
      zIndex={isSelected ? SELECTED_Z_INDEX : markerStyle.zIndex}
      onPress={() => onPress(firstItem)}
    >
      <Content markerStyle={markerStyle} text={text} isSelected={isSelected} />
    </map.Marker>
  );
});
