import type { Storefront } from '../billing';

/**
 * The app includes no billing library, so the device has no purchase sheet.
 * Implementing this object is the only change that enables store purchases.
 */
export const deviceStorefront: Storefront = {
  getOffer: async () => null,
  showPurchaseSheet: async () => ({ outcome: 'unavailable' }),
  findReceipt: async () => null,
};
