import type { FlowStation } from '../feeds/flowStation';
import type { Position } from '../position';
import type { Catch } from '../records/catch';
import type { Hatch } from '../records/hatch';
import type { ListedReport } from '../reports/reportQueue';

export type MapLayer = 'guide' | 'catches' | 'stations';
export type LayerVisibility = Record<MapLayer, boolean>;

interface RecordsByKind {
  report: ListedReport;
  catch: Catch;
  hatch: Hatch;
  station: FlowStation;
}
export type MapItemKind = keyof RecordsByKind;

interface ItemOfKind<Kind extends MapItemKind> extends Position {
  kind: Kind;
  record: RecordsByKind[Kind];
}
export type MapItem = { [Kind in MapItemKind]: ItemOfKind<Kind> }[MapItemKind];
export type MapItemsByKind = Record<MapItemKind, MapItem[]>;

/** Returns an item for each of `records` that has a pin. */
export function createMapItems<Kind extends MapItemKind>(
  kind: Kind,
  records: readonly RecordsByKind[Kind][]
): ItemOfKind<Kind>[] {
  return records.flatMap((record) => {
    const { lat, lon } = record;
    return lat === null || lon === null ? [] : { kind, record, lat, lon };
  });
}

export function getItemKey({ kind, record }: MapItem): string {
  return `${kind}:${record.id}`;
}
