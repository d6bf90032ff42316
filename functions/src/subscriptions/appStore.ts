import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import nodeFetch, { type Response } from 'node-fetch';
import { z } from 'zod';

import {
  productSettingsSchema,
  STORE_TIMEOUT_MS,
  type StoreSubscription,
} from './storeClient';

const settingsSchema = productSettingsSchema.extend({
  APP_STORE_URL: z.url().default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_URL: z
    .url()
    .default('https://api.storekit-sandbox.apple.com'),
  APP_STORE_APP_ID: z.coerce.number(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: z.string(),
  APP_STORE_ROOT_CERTIFICATE: z.base64(),
});
type Settings = z.infer<typeof settingsSchema>;

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.int(),
  expiresDate: z.int(),
  revocationDate: z.int().optional(),
  appAccountToken: z.string().optional(),
});

/** The library has no option for the base URL or a timeout, so a subclass supplies both. */
function createClient(
  settings: Settings,
  environment: Environment
): AppStoreServerAPIClient {
  const baseUrl =
    environment === Environment.PRODUCTION
      ? settings.APP_STORE_URL
      : settings.APP_STORE_SANDBOX_URL;

  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | Buffer | undefined,
      headers: Record<string, string>
    ): Promise<Response> {
      return nodeFetch(`${baseUrl}${path}?${query}`, {
        method,
        body,
        headers,
        timeout: STORE_TIMEOUT_MS,
      });
    }
  }
  return new Client(
    settings.APP_STORE_PRIVATE_KEY,
    settings.APP_STORE_KEY_ID,
    settings.APP_STORE_ISSUER_ID,
    settings.STORE_APPLICATION_ID,
    environment
  );
}

/** The app has one subscription group, in which a customer has one subscription. */
async function fetchLastTransaction(
  client: AppStoreServerAPIClient,
  transactionId: string
): Promise<LastTransactionsItem | null> {
  try {
    const { data } = await client.getAllSubscriptionStatuses(transactionId);
    return data?.[0]?.lastTransactions?.[0] ?? null;
  } catch (error) {
    if (
      error instanceof APIException &&
      [400, 404].includes(error.httpStatusCode)
    )
      return null;
    throw error;
  }
}

async function decodeSubscription(
  settings: Settings,
  environment: Environment,
  {
    status,
    signedTransactionInfo = '',
    signedRenewalInfo = '',
  }: LastTransactionsItem
): Promise<StoreSubscription | null> {
  // The payloads come directly from Apple over TLS, so no online revocation check is needed.
  const enableOnlineChecks = false;
  const verifier = new SignedDataVerifier(
    [Buffer.from(settings.APP_STORE_ROOT_CERTIFICATE, 'base64')],
    enableOnlineChecks,
    environment,
    settings.STORE_APPLICATION_ID,
    settings.APP_STORE_APP_ID
  );
  const transaction = transactionSchema.parse(
    await verifier.verifyAndDecodeTransaction(signedTransactionInfo)
  );
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  if (transaction.productId !== settings.STORE_PRODUCT_ID) return null;

  const isInBillingGrace = status === Status.BILLING_GRACE_PERIOD;
  const hasAccess = status === Status.ACTIVE || isInBillingGrace;
  const graceEndsAt = isInBillingGrace
    ? renewal.gracePeriodExpiresDate
    : undefined;
  const endsAt =
    transaction.revocationDate ?? graceEndsAt ?? transaction.expiresDate;
  return {
    purchaseId: transaction.originalTransactionId,
    replacedPurchaseId: null,
    accountToken: transaction.appAccountToken ?? null,
    period: {
      startsAt: transaction.purchaseDate,
      endsAt: hasAccess ? endsAt : Math.min(endsAt, Date.now()),
    },
    isInBillingGrace,
    willRenew: hasAccess && renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

/** Resolves to null unless `transactionId` belongs to this app's subscription. */
export async function readAppStoreSubscription(
  transactionId: string
): Promise<StoreSubscription | null> {
  const settings = settingsSchema.parse(process.env);

  // App Review and TestFlight buy in the sandbox and call the production server.
  for (const environment of [Environment.PRODUCTION, Environment.SANDBOX]) {
    const lastTransaction = await fetchLastTransaction(
      createClient(settings, environment),
      transactionId
    );
    if (lastTransaction)
      return decodeSubscription(settings, environment, lastTransaction);
  }
  return null;
}
