import { moveSlotContent } from '@/lib/domain/flyBox/slotChanges';

import { createCustomFly } from './inventoryFactories';

const OLIVE = createCustomFly({ id: 'olive' });
const ADAMS = createCustomFly({ id: 'adams' });

test('a move to a free slot takes the whole count', () => {
  const slots = moveSlotContent(
    { id: 'a', fly: OLIVE, count: 3 },
    { id: 'b', fly: null, count: 0 }
  );

  expect(slots).toEqual([
    { id: 'a', fly: null, count: 0 },
    { id: 'b', fly: OLIVE, count: 3 },
  ]);
});

test('a move to a slot with another fly swaps them', () => {
  const slots = moveSlotContent(
    { id: 'a', fly: OLIVE, count: 3 },
    { id: 'b', fly: ADAMS, count: 1 }
  );

  expect(slots).toEqual([
    { id: 'a', fly: ADAMS, count: 1 },
    { id: 'b', fly: OLIVE, count: 3 },
  ]);
});

test('a move to a slot with the same fly adds the counts', () => {
  const slots = moveSlotContent(
    { id: 'a', fly: OLIVE, count: 3 },
    { id: 'b', fly: OLIVE, count: 2 }
  );

  expect(slots.map(({ count }) => count)).toEqual([0, 5]);
});

test('counts whose sum exceeds the maximum stay separate', () => {
  const slots = moveSlotContent(
    { id: 'a', fly: OLIVE, count: 60 },
    { id: 'b', fly: OLIVE, count: 40 }
  );

  expect(slots.map(({ count }) => count)).toEqual([40, 60]);
});
