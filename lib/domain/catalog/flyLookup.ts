import type { Fly } from '../records/flyBox';
import type { Catalog } from './catalog';
import type { KitFly } from './fly';
import { expandPattern, type FlyPattern } from './flyPattern';

const DEFAULT_KNOT_TUTORIAL_ID = 'improved-clinch';

const kitFliesByCatalog = new WeakMap<Catalog, readonly KitFly[]>();

/** Returns every color and size of every pattern, in catalog order. */
export function getKitFlies(catalog: Catalog): readonly KitFly[] {
  let flies = kitFliesByCatalog.get(catalog);
  if (!flies) {
    flies = catalog.flyPatterns.flatMap(expandPattern);
    kitFliesByCatalog.set(catalog, flies);
  }
  return flies;
}

export function findKitFly(catalog: Catalog, flyId: string): KitFly | null {
  return getKitFlies(catalog).find(({ id }) => id === flyId) ?? null;
}

export function findPattern(
  catalog: Catalog,
  patternId: string | null
): FlyPattern | null {
  return catalog.flyPatterns.find(({ id }) => id === patternId) ?? null;
}

/** Returns the knot of the fly's pattern, or the default knot when it has no pattern. */
export function getKnotTutorialId(catalog: Catalog, fly: Fly): string {
  const pattern = findPattern(catalog, fly.patternId);
  return pattern?.knotTutorialId ?? DEFAULT_KNOT_TUTORIAL_ID;
}
