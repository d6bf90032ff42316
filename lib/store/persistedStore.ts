import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

export interface PersistedStore<State> extends Omit<
  StoreApi<State>,
  'setState'
> {
  /** Applies `changes` at once, and resolves when the state is written. */
  saveState(changes: Partial<State>): Promise<void>;
}

function parseState<State>(json: string, schema: z.ZodType<State>): State {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // A corrupt setting must not prevent the app from launching.
    return schema.parse({});
  }
}

/**
 * Loads a small state object from `storageKey`. Each field of `schema` needs a
 * default. The store exists only after the read, so no write can precede it.
 */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  storageKey: string,
  schema: z.ZodType<State>
): Promise<PersistedStore<State>> {
  const json = (await storage.getItem(storageKey)) ?? '{}';
  const { setState, ...store } = createStore(() => parseState(json, schema));
  return {
    ...store,
    saveState(changes) {
      setState(changes);
      return storage.setItem(storageKey, JSON.stringify(store.getState()));
    },
  };
}
