import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { findKitFly } from '@/lib/domain/catalog/flyLookup';
import {
  applyPattern,
  createFlyFormSchema,
  getFlyFormValues,
} from '@/lib/domain/flyBox/flyForm';

import {
  createCustomFly,
  createInventoryWithCustomFly,
} from './inventoryFactories';

const SPARKLE_DUN = findKitFly(bundledCatalog, 'sparkle-dun-olive-18');
const PHEASANT_TAIL = findKitFly(bundledCatalog, 'pheasant-tail-brown-16');

test('a pattern replaces the values of the previous pattern', () => {
  const values = applyPattern(
    bundledCatalog,
    getFlyFormValues(SPARKLE_DUN),
    PHEASANT_TAIL
  );

  expect(values).toEqual(getFlyFormValues(PHEASANT_TAIL));
});

test('a pattern does not replace typed text', () => {
  const values = { ...getFlyFormValues(SPARKLE_DUN), name: 'Creek Special' };

  expect(applyPattern(bundledCatalog, values, PHEASANT_TAIL).name).toBe(
    'Creek Special'
  );
});

test.each([
  ['custom-box_A_2', true],
  ['custom-box_A_1', false],
  ['deleted-box_A_1', false],
])('the validity of the slot %s is %s', (slotId, isValid) => {
  const schema = createFlyFormSchema(createInventoryWithCustomFly());

  const { success } = schema.safeParse({
    ...getFlyFormValues(createCustomFly()),
    slotId,
  });

  expect(success).toBe(isValid);
});
