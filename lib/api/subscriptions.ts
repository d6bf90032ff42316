import type { Functions } from 'firebase/functions';

import {
  subscriptionStatusSchema,
  type Receipt,
  type SubscriptionStatus,
} from '@/lib/domain/subscription/status';
import { getDeviceUtcOffsetMinutes } from '@/lib/domain/time';
import type { Clock } from '@/lib/services/clock';

import { callFunction } from './client';

interface SubscriptionsApi {
  getStatus(): Promise<SubscriptionStatus>;
  verifyPurchase(receipt: Receipt): Promise<SubscriptionStatus>;
  redeemKit(code: string, requestId: string): Promise<SubscriptionStatus>;
}

export function createSubscriptionsApi(
  functions: Functions,
  clock: Clock
): SubscriptionsApi {
  function callEndpoint(
    name: string,
    request: object
  ): Promise<SubscriptionStatus> {
    const utcOffsetMinutes = getDeviceUtcOffsetMinutes(clock.getNow());
    return callFunction(
      functions,
      name,
      { ...request, utcOffsetMinutes },
      subscriptionStatusSchema
    );
  }

  return {
    getStatus: () => callEndpoint('getSubscriptionStatus', {}),
    verifyPurchase: (receipt) => callEndpoint('verifyPurchase', { receipt }),
    redeemKit: (code, requestId) =>
      callEndpoint('redeemKit', { code, requestId }),
  };
}
