import type { Functions } from 'firebase/functions';

import { withTimeout } from '@/lib/api/client';
import { receiptSchema, type Receipt } from '@/lib/domain/subscription/status';
import type { Billing, PurchaseResult } from '@/lib/services/billing';
import type { Clock } from '@/lib/services/clock';
import { createBilling } from '@/lib/services/createBilling';

import { postJson } from '../postJson';

export type FakePurchaseOutcome = PurchaseResult['outcome'] | 'failed';

async function createMockPurchase(
  mockServerUrl: string,
  accountToken: string
): Promise<Receipt> {
  const response = await withTimeout(
    postJson(`${mockServerUrl}/store-purchases`, {
      store: 'googlePlay',
      accountToken,
    })
  );
  return receiptSchema.parse(await response.json());
}

/**
 * Replaces only the purchase sheet, which ends with `outcome`. A purchase is
 * made in the mock store, and the real Cloud Functions verify it there.
 */
export function createFakeBilling(
  functions: Functions,
  clock: Clock,
  mockServerUrl: string,
  outcome: FakePurchaseOutcome = 'purchased'
): Billing {
  let receipt: Receipt | null = null;

  return createBilling(functions, clock, {
    getOffer: async () =>
      outcome === 'unavailable' ? null : { price: '$29.99', period: 'year' },
    async showPurchaseSheet(accountToken) {
      if (outcome === 'failed')
        throw new Error('The fake purchase outcome is failed');
      if (outcome !== 'purchased') return { outcome };
      receipt = await createMockPurchase(mockServerUrl, accountToken);
      return { outcome, receipt };
    },
    findReceipt: async () => receipt,
  });
}
