import { useMemo } from 'react';

import {
  buildFlyInventory,
  type FlyInventory,
} from '@/lib/domain/flyBox/flyInventory';

import { useCatalog } from './useCatalog';
import { useRecords } from './useRecords';
import { useProfile } from './useSession';

/** Returns the angler's boxes and every known fly. */
export function useFlyInventory(): FlyInventory {
  const catalog = useCatalog();
  const { kitId } = useProfile();
  const customBoxes = useRecords('flyBoxes');
  const customFlies = useRecords('flies');
  const inventoryEntries = useRecords('flyInventory');

  return useMemo(
    () =>
      buildFlyInventory({
        catalog,
        kitId,
        customBoxes,
        customFlies,
        inventoryEntries,
      }),
    [catalog, kitId, customBoxes, customFlies, inventoryEntries]
  );
}
