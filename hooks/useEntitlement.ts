import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  canUseFeature,
  getEntitlement,
  type Entitlement,
} from '@/lib/domain/subscription/entitlement';
import type { PaidFeature } from '@/lib/domain/subscription/paidFeature';
import { countIdentification } from '@/lib/domain/subscription/usage';
import { updateUsage } from '@/lib/store/usageStore';

import { useStores } from './useAppContext';
import { useProfile } from './useSession';

interface EntitlementGate extends Entitlement {
  canUse: (feature: PaidFeature) => boolean;
}

export function useEntitlement(): EntitlementGate {
  const profile = useProfile();
  const entitlement = useStore(
    useStores().usage,
    useShallow((usage) => getEntitlement(profile, usage))
  );

  return useMemo(
    () => ({
      ...entitlement,
      canUse: (feature) => canUseFeature(entitlement, feature),
    }),
    [entitlement]
  );
}

/** Returns a function that uses one free identification per ID, and none for a subscriber. */
export function useCountIdentification(): (
  identificationId: string
) => Promise<void> {
  const stores = useStores();

  return useCallback(
    async (identificationId) => {
      const { profile } = stores.session.getState();
      if (getEntitlement(profile, stores.usage.getState()).isSubscriber) return;
      await updateUsage(stores.usage, (usage) =>
        countIdentification(usage, profile, identificationId)
      );
    },
    [stores]
  );
}

/** Returns the time that the entitlement is computed for. */
export function useTrustedNow(): number {
  return useStore(useStores().usage, (usage) => usage.trustedNow);
}
