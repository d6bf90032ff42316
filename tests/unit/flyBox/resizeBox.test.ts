import fc from 'fast-check';

import { createBoxFormSchema } from '@/lib/domain/flyBox/boxForm';
import { relocateDisplacedFlies } from '@/lib/domain/flyBox/resizeBox';
import { getRowLetter } from '@/lib/domain/flyBox/slot';
import { createSlotInput } from '@/lib/domain/flyBox/slotChanges';

import {
  createCustomBox,
  createCustomFly,
  createInventory,
  createInventoryEntry,
} from './inventoryFactories';

const INITIAL_SIZE = { rowCount: 4, columnCount: 4 };

/** The count of each entry is unique, and identifies it after a move. */
function createEntries(slotIndexes) {
  return slotIndexes.map((index) =>
    createInventoryEntry({
      row: getRowLetter(Math.floor(index / 4)),
      col: (index % 4) + 1,
      count: index,
    })
  );
}

function buildBox(size, inventoryEntries) {
  return createInventory({
    kitId: null,
    customBoxes: [createCustomBox(size)],
    customFlies: [createCustomFly()],
    inventoryEntries,
  }).boxes[0];
}

function resizeEntries(entries, size) {
  const changedSlots = relocateDisplacedFlies(
    buildBox(INITIAL_SIZE, entries).slots,
    size
  );
  return [
    ...entries,
    ...changedSlots.map((slot) => createSlotInput(slot).fields),
  ];
}

function listCounts({ slots }) {
  return slots
    .filter(({ fly }) => fly)
    .map(({ count }) => count)
    .sort();
}

test('a resize to a grid with enough slots keeps every fly and count', () => {
  const length = fc.integer({ min: 1, max: 6 });
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(15)),
      fc.record({ rowCount: length, columnCount: length }),
      (slotIndexes, size) => {
        fc.pre(size.rowCount * size.columnCount >= slotIndexes.length);

        const box = buildBox(
          size,
          resizeEntries(createEntries(slotIndexes), size)
        );

        expect(listCounts(box)).toEqual([...slotIndexes].sort());
      }
    ),
    { seed: 1 }
  );
});

test('a fly inside the new grid does not move', () => {
  const { slots } = buildBox(INITIAL_SIZE, createEntries([5]));

  expect(
    relocateDisplacedFlies(slots, { rowCount: 2, columnCount: 2 })
  ).toEqual([]);
});

test('growing a box again does not duplicate a relocated fly', () => {
  const entries = resizeEntries(createEntries([15]), {
    rowCount: 1,
    columnCount: 1,
  });

  expect(listCounts(buildBox(INITIAL_SIZE, entries))).toEqual([15]);
});

test('the form schema rejects a grid with fewer slots than flies', () => {
  const box = buildBox(INITIAL_SIZE, createEntries([0, 1, 2]));

  const { error } = createBoxFormSchema([box], box.id).safeParse({
    name: box.name,
    rowCount: 1,
    columnCount: 2,
  });

  expect(error.issues).toMatchObject([{ path: ['rowCount'] }]);
});
