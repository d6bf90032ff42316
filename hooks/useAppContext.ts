import { createContext, useContext } from 'react';

import type { Services } from '@/lib/services/services';
import type { Stores } from '@/lib/store/createStores';

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no provider');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
