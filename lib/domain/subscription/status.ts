import { z } from 'zod';

import { instantSchema, utcOffsetMinutesSchema } from '../time';
import { userProfileSchema } from '../user';

/** Names a purchase. The server reads every fact about it from the store. */
export const receiptSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('appStore'),
    /** The ID of any transaction of the subscription. */
    purchaseId: z.string().regex(/^\d{1,32}$/),
  }),
  z.object({
    store: z.literal('googlePlay'),
    /** The purchase token. */
    purchaseId: z.string().regex(/^\w[\w.-]{0,2047}$/),
  }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

/** `utcOffsetMinutes` selects the calendar month of the free identification count. */
export const statusRequestSchema = z.object({
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

/** The response of each subscription endpoint. */
export const subscriptionStatusSchema = z.object({
  userId: z.string(),
  profile: userProfileSchema.omit({ role: true, displayUnits: true }),
  /** The UUID to attach to this user's store purchases. */
  storeAccountToken: z.uuid(),
  serverNow: instantSchema,
});
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;
