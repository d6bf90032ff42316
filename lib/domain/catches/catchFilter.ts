import type { Catch } from '../records/catch';
import type { WaterBody } from '../records/waterBody';
import { normalizeName, splitSearchTerms } from '../search';
import { getCatchDayIndex, type DateRange } from './dateRange';
import { formatCatchFly } from './formatCatch';

/** A null or blank criterion matches every catch. */
export interface CatchFilter {
  query: string;
  dateRange: DateRange | null;
  waterBodyId: string | null;
  species: string | null;
  flyName: string | null;
}

export const EMPTY_FILTER: CatchFilter = {
  query: '',
  dateRange: null,
  waterBodyId: null,
  species: null,
  flyName: null,
};

/** Records are immutable, so each is normalized once and not on every keystroke. */
const searchTextCache = new WeakMap<Catch, string>();

function getSearchText(record: Catch): string {
  let text = searchTextCache.get(record);
  if (text === undefined) {
    text = normalizeName(
      [
        record.species,
        formatCatchFly(record),
        record.weather,
        record.note,
      ].join(' ')
    );
    searchTextCache.set(record, text);
  }
  return text;
}

/** Keeps the catches that have every word of `query` in their species, fly, water, weather or note. */
function searchCatches<Entry extends Catch>(
  catches: Entry[],
  query: string,
  waters: readonly WaterBody[]
): Entry[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return catches;
  const waterNames = new Map<string | null, string>(
    waters.map(({ id, name }) => [id, normalizeName(name)])
  );
  return catches.filter((record) =>
    terms.every(
      (term) =>
        getSearchText(record).includes(term) ||
        waterNames.get(record.waterBodyId)?.includes(term)
    )
  );
}

function isInDateRange(
  record: Catch,
  { firstDayIndex, lastDayIndex }: DateRange
): boolean {
  const dayIndex = getCatchDayIndex(record);
  return dayIndex >= firstDayIndex && dayIndex <= lastDayIndex;
}

export function filterCatches<Entry extends Catch>(
  catches: readonly Entry[],
  { query, dateRange, waterBodyId, species, flyName }: CatchFilter,
  waters: readonly WaterBody[]
): Entry[] {
  const matches = catches.filter(
    (record) =>
      (waterBodyId === null || record.waterBodyId === waterBodyId) &&
      (species === null || record.species === species) &&
      (flyName === null || record.flyName === flyName) &&
      (dateRange === null || isInDateRange(record, dateRange))
  );
  return searchCatches(matches, query, waters);
}
