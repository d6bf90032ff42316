import { formatSlot } from '@/lib/domain/flyBox/slot';

import {
  createCustomBox,
  createCustomFly,
  createInventory,
  createInventoryEntry,
  createInventoryWithCustomFly,
  createInventoryWithoutSparkleDun,
} from './inventoryFactories';

const SPARKLE_DUN_ID = 'sparkle-dun-olive-18';

describe('buildFlyInventory', () => {
  it('builds a box of 120 nymphs and a box of 80 dries from the kit', () => {
    const { boxes } = createInventory();

    expect(
      boxes.map(({ id, name, slots }) => [id, name, slots.length])
    ).toEqual([
      ['kit-1', 'Nymphs', 120],
      ['kit-2', 'Dries', 80],
    ]);
  });

  it('starts every kit slot at a count of 1', () => {
    const slots = createInventory().boxes.flatMap((box) => box.slots);

    expect(slots.filter(({ count }) => count !== 1)).toEqual([]);
  });

  it.each([null, 'unknown-kit'])('has no boxes when kitId is %s', (kitId) => {
    expect(createInventory({ kitId }).boxes).toEqual([]);
  });

  it('lists every catalog fly without a kit', () => {
    expect(createInventory({ kitId: null }).flies).toHaveLength(200);
  });

  it('orders custom boxes by creation time, after the kit boxes', () => {
    const customBoxes = [
      createCustomBox({ id: 'newer', createdAt: 2 }),
      createCustomBox({ id: 'older', createdAt: 1 }),
    ];

    const { boxes } = createInventory({ customBoxes });

    expect(boxes.map(({ id }) => id)).toEqual([
      'kit-1',
      'kit-2',
      'older',
      'newer',
    ]);
  });

  it('lists empty slots in row-major order', () => {
    const { boxes } = createInventory({
      kitId: null,
      customBoxes: [createCustomBox()],
    });

    expect(boxes[0].slots.map(({ row, col }) => `${row}${col}`)).toEqual([
      'A1',
      'A2',
      'A3',
      'B1',
      'B2',
      'B3',
    ]);
  });

  it('keeps the fly of a slot whose count is 0', () => {
    const { slots } = createInventoryWithoutSparkleDun().boxes[1];

    expect(slots.find(({ id }) => id === 'kit-2_C_4')).toMatchObject({
      fly: { id: SPARKLE_DUN_ID },
      count: 0,
    });
  });

  it('treats a fly whose count is 0 as out of stock', () => {
    const { stockedSlotsByFlyId } = createInventoryWithoutSparkleDun();

    expect(stockedSlotsByFlyId.has(SPARKLE_DUN_ID)).toBe(false);
  });

  it('locates a fly in its second slot when the first is depleted', () => {
    const inventory = createInventory({
      customBoxes: [createCustomBox()],
      customFlies: [createCustomFly()],
      inventoryEntries: [
        createInventoryEntry({ col: 1, count: 0 }),
        createInventoryEntry({ col: 2, count: 3 }),
      ],
    });

    expect(inventory.stockedSlotsByFlyId.get('custom-fly').col).toBe(2);
  });

  it('empties the slot of a deleted custom fly', () => {
    const { boxes } = createInventory({
      kitId: null,
      customBoxes: [createCustomBox()],
      inventoryEntries: [createInventoryEntry()],
    });

    expect(boxes[0].slots[0]).toMatchObject({ fly: null, count: 0 });
  });

  it('ignores an entry of a deleted box', () => {
    const inventory = createInventory({
      customFlies: [createCustomFly()],
      inventoryEntries: [createInventoryEntry()],
    });

    expect(inventory.stockedSlotsByFlyId.has('custom-fly')).toBe(false);
  });
});

describe('formatSlot', () => {
  const { stockedSlotsByFlyId } = createInventoryWithCustomFly();

  it('identifies a kit box by number', () => {
    expect(formatSlot(stockedSlotsByFlyId.get(SPARKLE_DUN_ID))).toBe(
      'Box 2, row C, slot 4'
    );
  });

  it('identifies a custom box by name', () => {
    expect(formatSlot(stockedSlotsByFlyId.get('custom-fly'))).toBe(
      'Chest pack, row A, slot 1'
    );
  });
});
