import type { Catalog } from '../catalog/catalog';
import { getInsect } from '../catalog/insectLookup';
import type { NamedHatch } from '../catalog/namedHatch';
import type { Region } from './region';

export interface HatchSeason {
  hatch: NamedHatch;
  /** The months of `hatch` in one region. January is 1. */
  months: number[];
}

export type ChartRow =
  { type: 'group'; label: string } | ({ type: 'hatch' } & HatchSeason);

function compareSeasons(left: HatchSeason, right: HatchSeason): number {
  return (
    Math.min(...left.months) - Math.min(...right.months) ||
    Math.max(...left.months) - Math.max(...right.months)
  );
}

/**
 * Returns the hatches of `region` under a row for each insect group, earliest
 * first. A `month` keeps only the hatches that are in season then.
 */
export function createChartRows(
  catalog: Catalog,
  region: Region,
  month: number | null
): ChartRow[] {
  const seasons = catalog.hatches
    .map((hatch) => ({ hatch, months: hatch.monthsByRegion[region] ?? [] }))
    .filter(({ months }) =>
      month === null ? months.length > 0 : months.includes(month)
    )
    .sort(compareSeasons);

  return catalog.insectGroups.flatMap(({ id, label }): ChartRow[] => {
    const hatchRows = seasons
      .filter(
        ({ hatch }) => getInsect(catalog, hatch.specimen.insectId).group === id
      )
      .map((season): ChartRow => ({ type: 'hatch', ...season }));
    return hatchRows.length > 0 ? [{ type: 'group', label }, ...hatchRows] : [];
  });
}
