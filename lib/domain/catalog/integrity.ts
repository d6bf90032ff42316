import { presentationSchema, riseTypeSchema } from '../angling';
import { getRowLetter } from '../flyBox/slot';
import { isEligibleFly } from '../matching/eligibility';
import {
  ALL_SPECIMENS,
  getSpecimenKey,
  insectIdSchema,
  STAGES_BY_INSECT,
} from '../specimen';
import type { Advice } from './advice';
import type { Catalog } from './catalog';
import { expandPattern } from './flyPattern';
import { checkExactKeys, checkKnownKeys, checkUniqueKeys } from './keyChecks';
import type { KitLayout } from './kitLayout';

function getIds(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

function getAdviceKey(advice: Pick<Advice, 'specimen' | 'riseType'>): string {
  return `${getSpecimenKey(advice.specimen)}-${advice.riseType}`;
}

function getKitSlotKey({ box, row, col }: KitLayout['slots'][number]): string {
  return `${box}-${row}-${col}`;
}

function checkIds(catalog: Catalog): string[] {
  return [
    ...checkExactKeys(
      'insect',
      getIds(catalog.insects),
      insectIdSchema.options
    ),
    ...checkExactKeys(
      'presentation',
      getIds(catalog.presentations),
      presentationSchema.options
    ),
    ...checkUniqueKeys('group', getIds(catalog.insectGroups)),
    ...checkUniqueKeys('pattern', getIds(catalog.flyPatterns)),
    ...checkUniqueKeys('hatch', getIds(catalog.hatches)),
    ...checkUniqueKeys('tutorial', getIds(catalog.tutorials)),
    ...checkUniqueKeys(
      'kit',
      catalog.kitLayouts.map(({ kitId }) => kitId)
    ),
  ];
}

function checkInsects({ insects, insectGroups }: Catalog): string[] {
  return insects.flatMap(({ id, group, stages, stageGuides }) => [
    ...checkKnownKeys('group', [group], getIds(insectGroups)),
    ...checkExactKeys(`${id} stage`, stages, STAGES_BY_INSECT[id]),
    ...checkExactKeys(
      `${id} stage guide`,
      stageGuides.map(({ stage }) => stage),
      STAGES_BY_INSECT[id]
    ),
  ]);
}

function checkKitGrid({ boxes, slots }: KitLayout): string[] {
  const outOfBoundsSlots = slots.filter(
    (slot) =>
      !boxes.some(
        ({ box, rowCount, columnCount }) =>
          slot.box === box &&
          slot.row <= getRowLetter(rowCount - 1) &&
          slot.col <= columnCount
      )
  );
  return [
    ...checkUniqueKeys(
      'box',
      boxes.map(({ box }) => String(box))
    ),
    ...checkUniqueKeys('slot', slots.map(getKitSlotKey)),
    ...outOfBoundsSlots.map(
      (slot) => `slot "${getKitSlotKey(slot)}" is out of bounds`
    ),
  ];
}

function checkFlyReferences({ flyPatterns, kitLayouts }: Catalog): string[] {
  const flyIds = getIds(flyPatterns.flatMap(expandPattern));
  const slotFlyIds = kitLayouts.flatMap(({ slots }) =>
    slots.map(({ flyId }) => flyId)
  );
  return [
    ...checkUniqueKeys('fly', flyIds),
    ...checkKnownKeys('fly', slotFlyIds, flyIds),
  ];
}

function checkAdvice({ advice, flyPatterns }: Catalog): string[] {
  const expectedKeys = ALL_SPECIMENS.flatMap((specimen) =>
    riseTypeSchema.options.map((riseType) =>
      getAdviceKey({ specimen, riseType })
    )
  );
  const patternIds = advice.flatMap((entry) => entry.preferredPatternIds);
  return [
    ...checkExactKeys('advice', advice.map(getAdviceKey), expectedKeys),
    ...checkKnownKeys('pattern', patternIds, getIds(flyPatterns)),
    ...advice
      .filter((entry) => !flyPatterns.some((fly) => isEligibleFly(fly, entry)))
      .map((entry) => `advice "${getAdviceKey(entry)}" matches no pattern`),
  ];
}

function checkTutorialReferences(catalog: Catalog): string[] {
  const tutorialIds = [
    ...catalog.flyPatterns.map((pattern) => pattern.knotTutorialId),
    ...catalog.presentations.map((guide) => guide.tutorialId),
    ...catalog.presentations
      .flatMap((guide) => guide.noTakeSteps)
      .filter((step) => step.kind === 'tutorial')
      .map((step) => step.tutorialId),
  ];
  return checkKnownKeys('tutorial', tutorialIds, getIds(catalog.tutorials));
}

/** Returns one message for each duplicate, missing entry or broken reference. */
export function checkCatalogIntegrity(catalog: Catalog): string[] {
  return [
    ...checkIds(catalog),
    ...checkInsects(catalog),
    ...catalog.kitLayouts.flatMap(checkKitGrid),
    ...checkFlyReferences(catalog),
    ...checkAdvice(catalog),
    ...checkTutorialReferences(catalog),
  ];
}
