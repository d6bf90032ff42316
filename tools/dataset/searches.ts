import type { ClassName } from '@/tools/classifier/data/classes';

/** Value IDs of iNaturalist's "Life Stage" annotation. */
const LifeStage = { adult: 2, nymph: 5, larva: 6, egg: 7, subimago: 16 };
const WINGED = [LifeStage.adult, LifeStage.subimago];
const IMMATURE = [LifeStage.nymph, LifeStage.larva];

/** The observations that supply photos of one class. */
export interface ObservationSearch {
  className: ClassName;
  /** Scientific names; they share the class's photo count equally. */
  taxonNames: string[];
  /** Absent if any stage matches. */
  lifeStageIds?: number[];
}

function defineSearch(
  className: ClassName,
  taxonNames: string[],
  lifeStageIds?: number[]
): ObservationSearch {
  return { className, taxonNames, lifeStageIds };
}

export const OBSERVATION_SEARCHES = [
  defineSearch('mayfly_nymph', ['Ephemeroptera'], IMMATURE),
  defineSearch('mayfly_adult', ['Ephemeroptera'], WINGED),
  defineSearch('caddis_larva', ['Trichoptera'], IMMATURE),
  defineSearch('caddis_adult', ['Trichoptera'], WINGED),
  defineSearch('midge_larva', ['Chironomidae', 'Culicidae'], IMMATURE),
  defineSearch('midge_adult', ['Chironomidae', 'Culicidae'], WINGED),
  defineSearch('stonefly_nymph', ['Plecoptera'], IMMATURE),
  defineSearch('stonefly_adult', ['Plecoptera'], WINGED),
  defineSearch('damselfly_nymph', ['Zygoptera'], IMMATURE),
  defineSearch('damselfly_adult', ['Zygoptera'], WINGED),
  defineSearch('dragonfly_nymph', ['Anisoptera'], IMMATURE),
  defineSearch('dragonfly_adult', ['Anisoptera'], WINGED),
  defineSearch('scud', ['Gammaridae', 'Hyalellidae']),
  defineSearch('sowbug', ['Asellidae']),
  defineSearch('annelid', ['Clitellata']),
  defineSearch('water_boatman', ['Corixidae']),
  defineSearch('egg', ['Actinopterygii'], [LifeStage.egg]),
  defineSearch('ant', ['Formicidae']),
  defineSearch('beetle', ['Coleoptera'], WINGED),
  defineSearch('spider', ['Araneae']),
  defineSearch('other_invertebrate', [
    'Apidae',
    'Dermaptera',
    'Gastropoda',
    'Lepidoptera',
    'Megaloptera',
    'Orthoptera',
    'Pentatomidae',
    'Tipulidae',
  ]),
  defineSearch('no_animal', ['Bryophyta', 'Lecanoromycetes', 'Salicaceae']),
];
