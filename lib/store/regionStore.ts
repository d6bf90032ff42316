import { z } from 'zod';

import { regionSchema } from '@/lib/domain/hatches/region';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

import { loadPersistedStore, type PersistedStore } from './persistedStore';

const regionStateSchema = z.object({
  /** Overrides `locatedRegion` until the angler asks to use the position again. */
  chosenRegion: regionSchema.nullable().default(null),
  /** The region of the latest fix. The position itself is never stored. */
  locatedRegion: regionSchema.nullable().default(null),
  /** True when the latest fix was in no region. */
  isOutsideRegions: z.boolean().default(false),
});

export type RegionStore = PersistedStore<z.infer<typeof regionStateSchema>>;

export function loadRegionStore(
  storage: KeyValueStorage
): Promise<RegionStore> {
  return loadPersistedStore(storage, 'region', regionStateSchema);
}
