import { useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { SubscriptionStatus } from '@/lib/domain/subscription/status';
import {
  applyServerCount,
  applyServerTime,
} from '@/lib/domain/subscription/usage';
import type { Stores } from '@/lib/store/createStores';
import { updateUsage } from '@/lib/store/usageStore';

import { useServices, useStores } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useEntitlement } from './useEntitlement';
import { useForeground } from './useForeground';
import { useRecords } from './useRecords';
import { useAccount, useProfile } from './useSession';

const STATUS_QUERY_KEY = ['subscription', 'status'];

async function cacheStatus(
  { session, usage }: Stores,
  status: SubscriptionStatus,
  deviceNow: number
): Promise<void> {
  const { account, profile } = session.getState();
  // The user can sign out while the request is in flight.
  if (account?.userId !== status.userId) return;

  // A failed write must not report a completed purchase as failed: the server has it.
  await Promise.allSettled([
    session.saveState({ profile: { ...profile, ...status.profile } }),
    updateUsage(usage, (state) =>
      applyServerCount(
        applyServerTime(state, status.serverNow, deviceNow),
        status.profile
      )
    ),
  ]);
}

/** Returns a function that caches the status that a purchase, restore or redemption returned. */
export function useCacheStatus(): (
  status: SubscriptionStatus
) => Promise<void> {
  const { clock } = useServices();
  const stores = useStores();
  const queryClient = useQueryClient();

  return async (status) => {
    // The response of an earlier status request must not overwrite `status`.
    await queryClient.cancelQueries({ queryKey: STATUS_QUERY_KEY });
    await cacheStatus(stores, status, clock.getNow());
  };
}

/** Returns the values whose change gives the server a new status to report. */
function useRefreshTriggers(): {
  isPastExpiry: boolean;
  syncedFreeCount: number;
} {
  const { subExpiresAt } = useProfile();
  const { isSubscriber } = useEntitlement();
  const identifications = useRecords('identifications');

  const isPastExpiry = useStore(
    useStores().usage,
    (usage) => usage.trustedNow >= (subExpiresAt ?? Infinity)
  );
  const syncedFreeCount = useMemo(
    () =>
      isSubscriber
        ? 0
        : identifications.filter((record) => record.syncState === 'synced')
            .length,
    [isSubscriber, identifications]
  );
  return { isPastExpiry, syncedFreeCount };
}

/** Requests the status at launch, sign-in, reconnect and foreground, and hourly. */
export function useStatusRefresh(): void {
  const { billing, clock } = useServices();
  const stores = useStores();
  const userId = useAccount()?.userId;
  const isEnabled = useIsOnline() && userId !== undefined;
  const refreshTriggers = useRefreshTriggers();

  const { refetch } = useQuery({
    queryKey: [...STATUS_QUERY_KEY, userId, refreshTriggers],
    async queryFn({ signal }) {
      const status = await billing.getStatus();
      if (!signal.aborted) await cacheStatus(stores, status, clock.getNow());
      return status;
    },
    enabled: isEnabled,
    refetchInterval: ({ state }) =>
      state.status === 'error' ? millisecondsInMinute : millisecondsInHour,
  });

  useForeground(() => {
    if (isEnabled) void refetch();
  });
}
