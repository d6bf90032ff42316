import { z } from 'zod';

import type { Period } from '@/lib/domain/subscription/grants';

export const STORE_TIMEOUT_MS = 8000;

/** The settings that both stores share. */
export const productSettingsSchema = z.object({
  STORE_APPLICATION_ID: z.string().default('com.riseform.app'),
  STORE_PRODUCT_ID: z.string().default('riseform.yearly'),
});

/** The current state of one subscription, as its store reports it. */
export interface StoreSubscription {
  /** The same for every renewal. */
  purchaseId: string;
  replacedPurchaseId: string | null;
  accountToken: string | null;
  period: Period;
  isInBillingGrace: boolean;
  willRenew: boolean;
  /** Present while the store waits for an acknowledgement. */
  acknowledgePurchase?: () => Promise<void>;
}
