import { HttpsError } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { kitCodeSchema } from '@/lib/domain/subscription/kitCode';
import {
  receiptSchema,
  statusRequestSchema,
} from '@/lib/domain/subscription/status';

import { defineCallable } from '../shared/callable';
import { enforceRateLimit } from '../shared/rateLimit';
import { checkReceipt, recheckReceipts } from './checkReceipt';
import { redeemKitCode } from './kitCodes';
import { refreshAllSubscriptions } from './refreshAllSubscriptions';
import { updateStatus } from './updateProfile';

const STORE_SECRETS = ['APP_STORE_PRIVATE_KEY', 'GOOGLE_PLAY_PRIVATE_KEY'];
const REDEMPTION_LIMIT = { name: 'redeemKit', maxHourlyCount: 10 };
const VERIFICATION_LIMIT = { name: 'verifyPurchase', maxHourlyCount: 120 };

/** Fails when a store does, so that the device keeps its cached status and its grace. */
export const getSubscriptionStatus = defineCallable(
  statusRequestSchema,
  async ({ utcOffsetMinutes }, { userId }) => {
    await recheckReceipts(userId);
    return updateStatus(userId, utcOffsetMinutes);
  },
  { secrets: STORE_SECRETS }
);

export const verifyPurchase = defineCallable(
  statusRequestSchema.extend({ receipt: receiptSchema }),
  async ({ receipt, utcOffsetMinutes }, { userId }) => {
    await enforceRateLimit(userId, VERIFICATION_LIMIT);
    const result = await checkReceipt(userId, receipt);
    if (result === 'notFound')
      throw new HttpsError(
        'not-found',
        `receipt names no paid subscription in ${receipt.store}`
      );
    if (result === 'otherOwner')
      throw new HttpsError(
        'already-exists',
        'receipt is bound to another user'
      );
    return updateStatus(userId, utcOffsetMinutes);
  },
  { secrets: STORE_SECRETS }
);

export const redeemKit = defineCallable(
  statusRequestSchema.extend({ code: kitCodeSchema, requestId: z.uuid() }),
  async ({ code, requestId, utcOffsetMinutes }, { userId }) => {
    // The attempt counts before the lookup, so a correct guess beyond the limit also fails.
    await enforceRateLimit(userId, REDEMPTION_LIMIT);
    await redeemKitCode(userId, code, requestId);
    return updateStatus(userId, utcOffsetMinutes);
  }
);

export const refreshSubscriptions = onSchedule(
  { schedule: 'every day 09:00', timeoutSeconds: 1800, secrets: STORE_SECRETS },
  refreshAllSubscriptions
);
