import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import {
  loadPersistedStore,
  type PersistedStore,
} from '@/lib/store/persistedStore';

const learnSettingsSchema = z.object({
  isLeftHanded: z.boolean().default(false),
});

export type LearnSettingsStore = PersistedStore<
  z.infer<typeof learnSettingsSchema>
>;

export function loadLearnSettingsStore(
  storage: KeyValueStorage
): Promise<LearnSettingsStore> {
  return loadPersistedStore(storage, 'learnSettings', learnSettingsSchema);
}
