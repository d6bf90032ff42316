import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import {
  createClient,
  fetchLastTransaction,
  settingsSchema,
  type Settings,
} from './appStoreClient';
import type { StoreSubscription } from './storeClient';

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.int(),
  expiresDate: z.int(),
  revocationDate: z.int().optional(),
  appAccountToken: z.string().optional(),
});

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
