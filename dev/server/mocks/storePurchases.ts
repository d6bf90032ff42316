import { randomInt } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { json, Router } from 'express';
import { z } from 'zod';

import type { MockService } from './mockService';

const purchaseSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  purchaseId: z.string().default(() => String(randomInt(1e14))),
  /** An App Store renewal has its own `purchaseId`, and names the first transaction here. */
  originalPurchaseId: z.string().optional(),
  replacedPurchaseId: z.string().optional(),
  accountToken: z.string().optional(),
  productId: z.string().default('riseform.yearly'),
  state: z
    .enum([
      'pending',
      'active',
      'canceled',
      'grace',
      'onHold',
      'expired',
      'refunded',
    ])
    .default('active'),
  startsAt: z.int().default(() => Date.now()),
  /** In the `grace` state, the end of the grace period. */
  expiresAt: z.int().default(() => Date.now() + 365 * millisecondsInDay),
  isAcknowledged: z.boolean().default(false),
  isSandbox: z.boolean().default(false),
  /** Makes the store return HTTP 503 for a read of this purchase. */
  hasOutage: z.boolean().default(false),
});
export type MockPurchase = z.infer<typeof purchaseSchema>;

const purchasesById = new Map<string, MockPurchase>();

export function findMockPurchase(
  store: MockPurchase['store'],
  purchaseId: string
): MockPurchase | null {
  const purchase = purchasesById.get(purchaseId);
  return purchase?.store === store ? purchase : null;
}

/** Creates a purchase in either mock store, or changes the one that `purchaseId` names. */
export const storePurchasesMock: MockService = {
  path: '/store-purchases',
  router: Router().post('/', json(), ({ body }, response) => {
    const purchase = purchaseSchema.parse({
      ...purchasesById.get(body.purchaseId),
      ...body,
    });
    purchasesById.set(purchase.purchaseId, purchase);
    response.json(purchase);
  }),
};
