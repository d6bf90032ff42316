import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
} from 'idb-keyval';

import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

const store = createStore('riseform-storage', 'values');

/** Uses IndexedDB, because AsyncStorage's localStorage backend holds only 5 MB. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys<string>(store),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      store
    ),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
};
