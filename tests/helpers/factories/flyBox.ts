import { getSlotId } from '@/lib/domain/flyBox/slot';
import { NO_PHOTO } from '@/lib/domain/records/fields';
import {
  bodyColorSchema,
  flyTypeSchema,
  HOOK_SIZES,
} from '@/lib/domain/angling';
import { ALL_SPECIMENS } from '@/lib/domain/specimen';
import type { RecordFields, RecordInput } from '@/lib/storage/recordChanges';

export function createFlyInput(
  changes: Partial<RecordFields<'flies'>> = {}
): RecordInput<'flies'> {
  return {
    collection: 'flies',
    fields: {
      ...NO_PHOTO,
      id: 'custom-fly',
      owner: 'user',
      name: 'CDC Olive',
      type: 'dry',
      hookSize: 18,
      color: 'olive',
      patternDescription: '',
      presentation: '',
      presentationTypes: ['dry'],
      conditions: '',
      rigging: '',
      matchesInsect: [{ insectId: 'mayfly', stage: 'dun' }],
      patternId: null,
      illustrationId: null,
      ...changes,
    },
  };
}

/** Returns `count` flies that vary in name, type, size, color and insects. */
export function createFlyInputs(count: number): RecordInput<'flies'>[] {
  const pickOption = <Option>(
    options: readonly Option[],
    index: number
  ): Option => options[index % options.length];
  return Array.from({ length: count }, (_, index) =>
    createFlyInput({
      id: `custom-fly-${index}`,
      name: `Bench-tied Special No.${index}`,
      type: pickOption(flyTypeSchema.options, index),
      hookSize: pickOption(HOOK_SIZES, index),
      color: pickOption(bodyColorSchema.options, Math.floor(index / 7)),
      matchesInsect: [
        pickOption(ALL_SPECIMENS, index),
        pickOption(ALL_SPECIMENS, index + 1),
      ],
    })
  );
}

export function createBoxInput(
  changes: Partial<RecordFields<'flyBoxes'>> = {}
): RecordInput<'flyBoxes'> {
  return {
    collection: 'flyBoxes',
    fields: {
      id: 'custom-box',
      name: 'Chest pack',
      rowCount: 2,
      columnCount: 3,
      createdAt: 1,
      ...changes,
    },
  };
}

/** The default entry puts the default fly in the first slot of the default box. */
export function createEntryInput(
  changes: Partial<RecordFields<'flyInventory'>> = {}
): RecordInput<'flyInventory'> {
  const entry = {
    boxId: 'custom-box',
    row: 'A',
    col: 1,
    flyId: 'custom-fly',
    count: 1,
    ...changes,
  };
  return {
    collection: 'flyInventory',
    fields: { ...entry, id: getSlotId(entry) },
  };
}

/** Sets the count of the kit's olive Sparkle Dun #18, in box 2, row C, slot 4. */
export function createSparkleDunInput(
  count: number
): RecordInput<'flyInventory'> {
  return createEntryInput({
    boxId: 'kit-2',
    row: 'C',
    col: 4,
    flyId: 'sparkle-dun-olive-18',
    count,
  });
}

/** Returns the default box with one of the default fly in its first slot. */
export function createStockedBoxInputs(): RecordInput[] {
  return [createBoxInput(), createFlyInput(), createEntryInput()];
}
