import { getSpecimenKey, type InsectId, type Specimen } from '../specimen';
import type { Catalog } from './catalog';
import type { Insect, StageGuide } from './insect';

export function getInsect(catalog: Catalog, insectId: InsectId): Insect {
  const insect = catalog.insects.find(({ id }) => id === insectId);
  if (!insect) {
    throw new Error(`catalog has no insect "${insectId}"`);
  }
  return insect;
}

export function getStageGuide(
  catalog: Catalog,
  specimen: Specimen
): StageGuide {
  const { stageGuides } = getInsect(catalog, specimen.insectId);
  const guide = stageGuides.find(({ stage }) => stage === specimen.stage);
  if (!guide) {
    throw new Error(`catalog has no stage guide "${getSpecimenKey(specimen)}"`);
  }
  return guide;
}

/** Returns "Mayfly dun", or "Scud" for an insect with the single stage `any`. */
export function formatSpecimen(catalog: Catalog, specimen: Specimen): string {
  const { name } = getInsect(catalog, specimen.insectId);
  if (specimen.stage === 'any') {
    return name;
  }
  return `${name} ${getStageGuide(catalog, specimen).label.toLowerCase()}`;
}
