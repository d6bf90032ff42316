import type { z } from 'zod';

import { customBoxSchema } from '../records/flyBox';
import { normalizeName } from '../search';
import type { FlyBox } from './boxes';
import { isAssignedSlot } from './slot';

const boxFieldsSchema = customBoxSchema.pick({
  name: true,
  rowCount: true,
  columnCount: true,
});
export type BoxFormValues = z.infer<typeof boxFieldsSchema>;

export const EMPTY_BOX_FORM: BoxFormValues = {
  name: '',
  rowCount: 4,
  columnCount: 5,
};

/** The box `boxId` needs a name that no other of `boxes` has, and a slot for each of its flies. */
export function createBoxFormSchema(
  boxes: readonly FlyBox[],
  boxId: string
): typeof boxFieldsSchema {
  const otherNames = boxes
    .filter(({ id, kitBoxNumber }) => id !== boxId && kitBoxNumber === null)
    .map(({ name }) => normalizeName(name));
  const assignedCount =
    boxes.find(({ id }) => id === boxId)?.slots.filter(isAssignedSlot).length ??
    0;

  return boxFieldsSchema
    .refine(({ name }) => !otherNames.includes(normalizeName(name)), {
      path: ['name'],
      error: 'You already have a box with this name.',
    })
    .refine(
      ({ rowCount, columnCount }) => rowCount * columnCount >= assignedCount,
      {
        path: ['rowCount'],
        error: `The flies in this box need ${assignedCount} slots. Make it bigger, or move some out first.`,
      }
    );
}
