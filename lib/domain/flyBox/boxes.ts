import type { KitLayout } from '../catalog/kitLayout';
import type { CustomBox, Fly, InventoryEntry } from '../records/flyBox';
import { getRowLetter, getSlotId, type Slot } from './slot';

const INITIAL_KIT_FLY_COUNT = 1;

export interface FlyBox {
  id: string;
  name: string;
  /** Null for a custom box. */
  kitBoxNumber: number | null;
  rowCount: number;
  columnCount: number;
  /** Every slot of the grid, in row-major order. */
  slots: Slot[];
}

interface BoxSources {
  kitLayout: KitLayout | null;
  customBoxes: readonly CustomBox[];
  inventoryEntries: readonly InventoryEntry[];
  fliesById: ReadonlyMap<string, Fly>;
}

type BoxGrid = Omit<FlyBox, 'slots'>;
type SlotContent = Pick<Slot, 'fly' | 'count'>;

const EMPTY_SLOT_CONTENT: SlotContent = { fly: null, count: 0 };

function getKitBoxId(boxNumber: number): string {
  return `kit-${boxNumber}`;
}

function listGrids({ kitLayout, customBoxes }: BoxSources): BoxGrid[] {
  const kitGrids = (kitLayout?.boxes ?? []).map(({ box, ...grid }) => ({
    ...grid,
    id: getKitBoxId(box),
    kitBoxNumber: box,
  }));
  const customGrids = [...customBoxes]
    .sort((left, right) => left.createdAt - right.createdAt)
    .map(({ id, name, rowCount, columnCount }) => ({
      id,
      name,
      rowCount,
      columnCount,
      kitBoxNumber: null,
    }));
  return [...kitGrids, ...customGrids];
}

/** An inventory entry overrides the kit layout. A deleted fly leaves its slot empty. */
function getContentsBySlotId({
  kitLayout,
  inventoryEntries,
  fliesById,
}: BoxSources): Map<string, SlotContent> {
  const kitEntries = (kitLayout?.slots ?? []).map((slot) => ({
    ...slot,
    boxId: getKitBoxId(slot.box),
    count: INITIAL_KIT_FLY_COUNT,
  }));
  const contentsBySlotId = new Map<string, SlotContent>();
  for (const entry of [...kitEntries, ...inventoryEntries]) {
    const fly = entry.flyId === null ? null : fliesById.get(entry.flyId);
    contentsBySlotId.set(
      getSlotId(entry),
      fly ? { fly, count: entry.count } : EMPTY_SLOT_CONTENT
    );
  }
  return contentsBySlotId;
}

function buildSlots(
  grid: BoxGrid,
  contentsBySlotId: ReadonlyMap<string, SlotContent>
): Slot[] {
  const boxId = grid.id;
  const boxLabel =
    grid.kitBoxNumber === null ? grid.name : `Box ${grid.kitBoxNumber}`;
  return Array.from(
    { length: grid.rowCount * grid.columnCount },
    (_, index) => {
      const row = getRowLetter(Math.floor(index / grid.columnCount));
      const col = (index % grid.columnCount) + 1;
      const id = getSlotId({ boxId, row, col });
      const { fly, count } = contentsBySlotId.get(id) ?? EMPTY_SLOT_CONTENT;
      return { id, boxId, boxLabel, row, col, fly, count };
    }
  );
}

/** Returns the kit's boxes, then the custom boxes in order of creation. */
export function buildBoxes(sources: BoxSources): FlyBox[] {
  const contentsBySlotId = getContentsBySlotId(sources);
  return listGrids(sources).map((grid) => ({
    ...grid,
    slots: buildSlots(grid, contentsBySlotId),
  }));
}
