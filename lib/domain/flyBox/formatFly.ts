import { BODY_COLOR_LABELS, FLY_TYPE_LABELS } from '../angling';
import type { Fly } from '../records/flyBox';
import type { AssignedSlot } from './slot';

const MAX_LISTED_FLY_COUNT = 3;

export function formatFlyName({ name, hookSize }: Fly): string {
  return `${name} #${hookSize}`;
}

/** Returns text such as "Dry · Olive". */
export function formatFlyTraits({ type, color }: Fly): string {
  return `${FLY_TYPE_LABELS[type]} · ${BODY_COLOR_LABELS[color]}`;
}

/** Names the first flies of `slots`, and counts the others. */
export function formatSlotFlies(slots: readonly AssignedSlot[]): string {
  const names = slots
    .slice(0, MAX_LISTED_FLY_COUNT)
    .map(({ fly }) => formatFlyName(fly))
    .join(', ');
  const otherCount = slots.length - MAX_LISTED_FLY_COUNT;
  return otherCount > 0 ? `${names} and ${otherCount} more` : names;
}
