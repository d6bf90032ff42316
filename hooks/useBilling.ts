import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getErrorCode } from '@/lib/api/client';
import { isPaidStatus } from '@/lib/domain/subscription/entitlement';
import type { SubscriptionStatus } from '@/lib/domain/subscription/status';
import type { Offer, PurchaseResult } from '@/lib/services/billing';
import { showToast } from '@/lib/toast';

import { useServices } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useCacheStatus } from './useSubscriptionStatus';

export type BillingAction = 'purchase' | 'restore';
export type BillingOutcome =
  PurchaseResult['outcome'] | 'notFound' | 'otherAccount' | 'failed';

export function useOffer(): UseQueryResult<Offer | null> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['subscription', 'offer'],
    queryFn: () => billing.getOffer(),
    enabled: useIsOnline(),
  });
}

function getFailureOutcome(error: unknown): BillingOutcome {
  switch (getErrorCode(error)) {
    case 'functions/already-exists':
      return 'otherAccount';
    case 'functions/not-found':
      return 'notFound';
    default:
      return 'failed';
  }
}

/** The mutation reports every result, including a failure, as its `data`. */
export function useBillingAction(): UseMutationResult<
  BillingOutcome,
  Error,
  BillingAction
> {
  const { billing } = useServices();
  const cacheStatus = useCacheStatus();

  async function applyStatus(
    status: SubscriptionStatus
  ): Promise<BillingOutcome> {
    await cacheStatus(status);
    if (!isPaidStatus(status.profile.subStatus)) return 'notFound';
    showToast({
      title: 'Everything is unlocked',
      message: 'Tight lines!',
      tone: 'success',
    });
    return 'purchased';
  }

  async function runAction(action: BillingAction): Promise<BillingOutcome> {
    if (action === 'restore')
      return applyStatus(await billing.restorePurchases());
    const result = await billing.purchaseSubscription();
    return result.outcome === 'purchased'
      ? applyStatus(result.status)
      : result.outcome;
  }

  return useMutation({
    mutationFn: (action) => runAction(action).catch(getFailureOutcome),
  });
}
