import type { Catalog } from '../catalog/catalog';
import { formatSpecimen, getInsect } from '../catalog/insectLookup';
import { formatCount } from '../formatCount';
import type { DisplayUnits } from '../user';
import type { MapItem, MapItemKind } from './mapItem';
import { listStationReadings } from './stationReadings';

const NOUNS: Record<MapItemKind, [singular: string, plural: string]> = {
  report: ['report', 'reports'],
  catch: ['catch', 'catches'],
  hatch: ['hatch', 'hatches'],
  station: ['gauge', 'gauges'],
};

export interface MarkerDescription {
  /** What a screen reader announces. */
  label: string;
  /** What the marker shows beside its icon. */
  text: string | null;
}

export function formatItemCount(kind: MapItemKind, itemCount: number): string {
  return formatCount(itemCount, ...NOUNS[kind]);
}

export function describeCluster(
  kind: MapItemKind,
  itemCount: number
): MarkerDescription {
  const label = formatItemCount(kind, itemCount);
  // A number alone on a station marker would read as a flow.
  return {
    label,
    text: kind === 'station' || kind === 'report' ? label : String(itemCount),
  };
}

export function describeItem(
  { kind, record }: MapItem,
  catalog: Catalog,
  units: DisplayUnits
): MarkerDescription {
  switch (kind) {
    case 'report':
      return {
        label: `Guide report: ${formatSpecimen(catalog, record)}`,
        text: getInsect(catalog, record.insectId).name,
      };
    case 'catch':
      return { label: `Your catch: ${record.species}`, text: null };
    case 'hatch':
      return { label: 'Your hatch', text: null };
    case 'station': {
      const [{ text, hasValue }] = listStationReadings(record, units);
      const missingText =
        record.flowMissingReason === 'ice' ? 'Ice' : 'No data';
      return {
        label: `${record.name}: ${text}`,
        text: hasValue ? text : missingText,
      };
    }
  }
}
