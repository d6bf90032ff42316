import type {
  Receipt,
  SubscriptionStatus,
} from '@/lib/domain/subscription/status';

export interface Offer {
  /** Formatted by the store in the user's currency, such as "$29.99". */
  price: string;
  period: 'month' | 'year';
}

interface IncompletePurchase {
  outcome: 'pending' | 'canceled' | 'unavailable';
}

export type PurchaseResult =
  IncompletePurchase | { outcome: 'purchased'; status: SubscriptionStatus };

/** Each operation rejects when the store or the server fails. */
export interface Billing {
  /** Resolves to null when this device cannot buy the subscription. */
  getOffer(): Promise<Offer | null>;
  purchaseSubscription(): Promise<PurchaseResult>;
  restorePurchases(): Promise<SubscriptionStatus>;
  getStatus(): Promise<SubscriptionStatus>;
}

/** The native part of `Billing`: StoreKit on iOS, Play Billing on Android. */
export interface Storefront {
  getOffer(): Promise<Offer | null>;
  /** Attaches `accountToken` as `appAccountToken` or as the obfuscated account ID. */
  showPurchaseSheet(
    accountToken: string
  ): Promise<IncompletePurchase | { outcome: 'purchased'; receipt: Receipt }>;
  /** Finds the store account's current purchase, without prompting the user. */
  findReceipt(): Promise<Receipt | null>;
}
