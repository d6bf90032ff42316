import type { Specimen } from '@/lib/domain/specimen';

/** The model's output classes, in order. A null class is never a candidate. */
export const SPECIMENS_BY_CLASS = {
  mayfly_nymph: { insectId: 'mayfly', stage: 'nymph' },
  mayfly_adult: { insectId: 'mayfly', stage: 'dun' },
  caddis_larva: { insectId: 'caddis', stage: 'larva' },
  caddis_adult: { insectId: 'caddis', stage: 'adult' },
  midge_larva: { insectId: 'midge', stage: 'larva' },
  midge_adult: { insectId: 'midge', stage: 'adult' },
  stonefly_nymph: { insectId: 'stonefly', stage: 'nymph' },
  stonefly_adult: { insectId: 'stonefly', stage: 'adult' },
  damselfly_nymph: { insectId: 'damselfly', stage: 'nymph' },
  damselfly_adult: { insectId: 'damselfly', stage: 'adult' },
  dragonfly_nymph: { insectId: 'dragonfly', stage: 'nymph' },
  dragonfly_adult: { insectId: 'dragonfly', stage: 'adult' },
  scud: { insectId: 'scud', stage: 'any' },
  sowbug: { insectId: 'sowbug', stage: 'any' },
  annelid: { insectId: 'annelid', stage: 'any' },
  water_boatman: { insectId: 'water_boatman', stage: 'any' },
  egg: { insectId: 'egg', stage: 'any' },
  ant: { insectId: 'ant', stage: 'any' },
  // Confident beetle answers are less precise than the other classes' answers.
  beetle: null,
  spider: null,
  other_invertebrate: null,
  no_animal: null,
  blurred: null,
} satisfies Record<string, Specimen | null>;

export type ClassName = keyof typeof SPECIMENS_BY_CLASS;

export const CLASS_NAMES = Object.keys(SPECIMENS_BY_CLASS) as ClassName[];
export const CLASS_LABELS = Object.values(SPECIMENS_BY_CLASS);

export function isAquatic(className: ClassName): boolean {
  return SPECIMENS_BY_CLASS[className] !== null && className !== 'ant';
}

export function isImmature(className: ClassName): boolean {
  const stage = SPECIMENS_BY_CLASS[className]?.stage;
  return stage === 'nymph' || stage === 'larva';
}
