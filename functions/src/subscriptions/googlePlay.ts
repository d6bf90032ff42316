import jwt from 'jsonwebtoken';
import { z } from 'zod';

import {
  productSettingsSchema,
  STORE_TIMEOUT_MS,
  type StoreSubscription,
} from './storeClient';

const settingsSchema = productSettingsSchema.extend({
  GOOGLE_PLAY_URL: z.url().default('https://androidpublisher.googleapis.com'),
  GOOGLE_PLAY_TOKEN_URL: z.url().default('https://oauth2.googleapis.com/token'),
  GOOGLE_PLAY_CLIENT_EMAIL: z.string(),
  GOOGLE_PLAY_PRIVATE_KEY: z.string(),
});
type Settings = z.infer<typeof settingsSchema>;

const GRACE_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
/** A canceled subscription gives access until `expiryTime`. */
const ACCESS_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  GRACE_STATE,
];
/** The responses for a malformed, an unknown and a long-expired purchase token. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text));
const accountIdentifiersSchema = z
  .object({ obfuscatedExternalAccountId: z.string().optional() })
  .optional();

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  /** Absent until the first payment completes. */
  startTime: timestampSchema.optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: timestampSchema.optional(),
      autoRenewingPlan: z
        .object({ autoRenewEnabled: z.boolean().optional() })
        .optional(),
    })
  ),
});

async function sendRequest(
  url: string,
  request: RequestInit,
  allowedStatuses: number[] = []
): Promise<Response> {
  const response = await fetch(url, {
    ...request,
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  if (response.ok || allowedStatuses.includes(response.status)) return response;
  throw new Error(
    `Google Play returned status ${response.status}: ${await response.text()}`
  );
}

async function fetchAccessToken(settings: Settings): Promise<string> {
  const assertion = jwt.sign(
    { scope: 'https://www.googleapis.com/auth/androidpublisher' },
    settings.GOOGLE_PLAY_PRIVATE_KEY,
    {
      algorithm: 'RS256',
      issuer: settings.GOOGLE_PLAY_CLIENT_EMAIL,
      audience: settings.GOOGLE_PLAY_TOKEN_URL,
      expiresIn: '5m',
    }
  );
  const response = await sendRequest(settings.GOOGLE_PLAY_TOKEN_URL, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return z.object({ access_token: z.string() }).parse(await response.json())
    .access_token;
}

/** Resolves to null unless `purchaseToken` is a paid purchase of this app's subscription. */
export async function readGooglePlaySubscription(
  purchaseToken: string
): Promise<StoreSubscription | null> {
  const settings = settingsSchema.parse(process.env);
  const purchasesUrl = `${settings.GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${settings.STORE_APPLICATION_ID}/purchases`;
  const headers = {
    Authorization: `Bearer ${await fetchAccessToken(settings)}`,
  };

  const response = await sendRequest(
    `${purchasesUrl}/subscriptionsv2/tokens/${purchaseToken}`,
    { headers },
    UNKNOWN_TOKEN_STATUSES
  );
  if (!response.ok) return null;
  const purchase = purchaseSchema.parse(await response.json());
  const lineItem = purchase.lineItems.find(
    (item) => item.productId === settings.STORE_PRODUCT_ID
  );
  if (!purchase.startTime || !lineItem?.expiryTime) return null;

  async function acknowledgePurchase(): Promise<void> {
    await sendRequest(
      `${purchasesUrl}/subscriptions/${settings.STORE_PRODUCT_ID}/tokens/${purchaseToken}:acknowledge`,
      {
        method: 'POST',
        headers,
      }
    );
  }

  const hasAccess = ACCESS_STATES.includes(purchase.subscriptionState);
  const needsAcknowledgement =
    hasAccess &&
    purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  const accountIdentifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    purchaseId: purchaseToken,
    replacedPurchaseId: purchase.linkedPurchaseToken ?? null,
    accountToken: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    period: {
      startsAt: purchase.startTime,
      endsAt: hasAccess
        ? lineItem.expiryTime
        : Math.min(lineItem.expiryTime, Date.now()),
    },
    isInBillingGrace: purchase.subscriptionState === GRACE_STATE,
    willRenew:
      hasAccess && lineItem.autoRenewingPlan?.autoRenewEnabled === true,
    acknowledgePurchase: needsAcknowledgement ? acknowledgePurchase : undefined,
  };
}
