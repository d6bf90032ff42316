import type { Functions } from 'firebase/functions';

import { createSubscriptionsApi } from '@/lib/api/subscriptions';

import type { Billing, Storefront } from './billing';
import type { Clock } from './clock';

/** The device only passes receipts on. Every status comes from the server. */
export function createBilling(
  functions: Functions,
  clock: Clock,
  storefront: Storefront
): Billing {
  const api = createSubscriptionsApi(functions, clock);

  return {
    getOffer: () => storefront.getOffer(),

    async purchaseSubscription() {
      const { storeAccountToken } = await api.getStatus();
      const result = await storefront.showPurchaseSheet(storeAccountToken);
      if (result.outcome !== 'purchased') return result;
      return {
        outcome: 'purchased',
        status: await api.verifyPurchase(result.receipt),
      };
    },

    async restorePurchases() {
      const receipt = await storefront.findReceipt();
      return receipt ? api.verifyPurchase(receipt) : api.getStatus();
    },

    async getStatus() {
      const status = await api.getStatus();
      if (status.profile.subStatus === 'active') return status;

      // The server has not seen a purchase that was approved later, or whose
      // verification lost its connection. Only a restore reports a refusal.
      const receipt = await storefront.findReceipt();
      return receipt ? api.verifyPurchase(receipt).catch(() => status) : status;
    },
  };
}
