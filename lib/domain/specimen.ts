import { z } from 'zod';

export const insectIdSchema = z.enum([
  'mayfly',
  'caddis',
  'midge',
  'stonefly',
  'damselfly',
  'dragonfly',
  'scud',
  'sowbug',
  'annelid',
  'water_boatman',
  'egg',
  'ant',
  'beetle',
  'grasshopper',
]);
export type InsectId = z.infer<typeof insectIdSchema>;

export const stageSchema = z.enum([
  'nymph',
  'larva',
  'emerger',
  'dun',
  'spinner',
  'adult',
  'any',
]);
export type Stage = z.infer<typeof stageSchema>;

/** The stages of each insect, in life cycle order. */
export const STAGES_BY_INSECT: Record<InsectId, readonly Stage[]> = {
  mayfly: ['nymph', 'emerger', 'dun', 'spinner'],
  caddis: ['larva', 'emerger', 'adult'],
  midge: ['larva', 'emerger', 'adult'],
  stonefly: ['nymph', 'adult'],
  damselfly: ['nymph', 'adult'],
  dragonfly: ['nymph', 'adult'],
  scud: ['any'],
  sowbug: ['any'],
  annelid: ['any'],
  water_boatman: ['any'],
  egg: ['any'],
  ant: ['any'],
  beetle: ['any'],
  grasshopper: ['any'],
};

/** One insect at one of its stages. */
export const specimenSchema = z
  .object({ insectId: insectIdSchema, stage: stageSchema })
  .refine(({ insectId, stage }) => STAGES_BY_INSECT[insectId].includes(stage), {
    error: 'stage is not a stage of insectId',
    path: ['stage'],
  });
export type Specimen = z.infer<typeof specimenSchema>;

export const ALL_SPECIMENS: readonly Specimen[] =
  insectIdSchema.options.flatMap((insectId) =>
    STAGES_BY_INSECT[insectId].map((stage) => ({ insectId, stage }))
  );

/** Returns a key such as `mayfly-dun`, for maps, lists and asset file names. */
export function getSpecimenKey({ insectId, stage }: Specimen): string {
  return `${insectId}-${stage}`;
}

export function isSameSpecimen(left: Specimen, right: Specimen): boolean {
  return left.insectId === right.insectId && left.stage === right.stage;
}

export const candidateSchema = specimenSchema.safeExtend({
  confidence: z.number().min(0).max(1),
});
export type Candidate = z.infer<typeof candidateSchema>;
