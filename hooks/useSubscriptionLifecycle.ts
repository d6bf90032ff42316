import { useEffect } from 'react';

import { applyDeviceTime } from '@/lib/domain/subscription/usage';
import { updateUsage } from '@/lib/store/usageStore';

import { useServices, useStores } from './useAppContext';
import { useNow } from './useNow';
import { useStatusRefresh } from './useSubscriptionStatus';

/** Keeps the inputs of the entitlement current: the trusted time and the cached status. */
export function useSubscriptionLifecycle(): void {
  const { clock } = useServices();
  const { usage } = useStores();
  const lastTickAt = useNow();

  useEffect(() => {
    void updateUsage(usage, (state) => applyDeviceTime(state, clock.getNow()));
  }, [clock, usage, lastTickAt]);
  useStatusRefresh();
}
