import type { IconName } from '@/components/ui/Icon';
import type { TextColor } from '@/components/ui/Text';
import type { MapItem, MapItemKind } from '@/lib/domain/map/mapItem';

import { getStationSymbol } from '../getStationSymbol';

export interface MarkerStyle {
  icon: IconName;
  fillClass: string;
  color: TextColor;
  anchorY: 0 | 0.5 | 1;
  zIndex: number;
}

export interface MarkerContentProps {
  markerStyle: MarkerStyle;
  text: string | null;
  isSelected: boolean;
}

/** A report is above its position and a station below, so that neither hides a catch at the same spot. */
const STYLES_BY_KIND: Record<MapItemKind, MarkerStyle> = {
  hatch: {
    icon: 'bug',
    fillClass: 'bg-warning-surface',
    color: 'warning',
    anchorY: 0.5,
    zIndex: 1,
  },
  station: {
    icon: 'waves',
    fillClass: 'bg-primary',
    color: 'primary-foreground',
    anchorY: 0,
    zIndex: 2,
  },
  catch: {
    icon: 'fish',
    fillClass: 'bg-success',
    color: 'primary-foreground',
    anchorY: 0.5,
    zIndex: 3,
  },
  report: {
    icon: 'bug',
    fillClass: 'bg-orange',
    color: 'white',
    anchorY: 1,
    zIndex: 4,
  },
};

export const SELECTED_Z_INDEX = 5;

export function getMarkerStyle(
  { kind, record }: MapItem,
  itemCount: number
): MarkerStyle {
  const style = STYLES_BY_KIND[kind];
  return kind === 'station' && itemCount === 1
    ? { ...style, ...getStationSymbol(record) }
    : style;
}
