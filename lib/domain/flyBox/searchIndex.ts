import { BODY_COLOR_LABELS, FLY_TYPE_LABELS } from '../angling';
import type { Catalog } from '../catalog/catalog';
import { formatSpecimen } from '../catalog/insectLookup';
import type { Fly } from '../records/flyBox';
import { normalizeName } from '../search';
import { ALL_SPECIMENS, getSpecimenKey } from '../specimen';
import type { FlyInventory } from './flyInventory';

/** Every fly matches these, so that "dry fly, size 18" finds the same flies as "dry 18". */
const STOP_WORDS = 'fly size sz';

/** Each text is lower-case words, with a space before and after every word. */
export interface IndexEntry {
  fly: Fly;
  nameText: string;
  fullText: string;
}

const indexesByInventory = new WeakMap<FlyInventory, IndexEntry[]>();

/** A number is a word of its own, so "RS2" and "RS-2" give the same words. */
export function splitWords(text: string): string[] {
  return normalizeName(text).match(/\d+|[^\d ]+/g) ?? [];
}

function buildIndex(catalog: Catalog, flies: readonly Fly[]): IndexEntry[] {
  const specimenNames = new Map(
    ALL_SPECIMENS.map((specimen) => [
      getSpecimenKey(specimen),
      formatSpecimen(catalog, specimen),
    ])
  );
  return flies.map((fly) => {
    const nameText = ` ${splitWords(fly.name).join(' ')} ${fly.hookSize} `;
    const insectNames = fly.matchesInsect
      .map((specimen) => specimenNames.get(getSpecimenKey(specimen)))
      .join(' ');
    const traitText = `${STOP_WORDS} ${FLY_TYPE_LABELS[fly.type]} ${BODY_COLOR_LABELS[fly.color]} ${insectNames} `;
    return { fly, nameText, fullText: nameText + traitText.toLowerCase() };
  });
}

export function getSearchIndex(
  catalog: Catalog,
  inventory: FlyInventory
): IndexEntry[] {
  let index = indexesByInventory.get(inventory);
  if (!index) {
    index = buildIndex(catalog, inventory.flies);
    indexesByInventory.set(inventory, index);
  }
  return index;
}
