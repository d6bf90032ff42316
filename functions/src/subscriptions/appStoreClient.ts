import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import nodeFetch, { type Response } from 'node-fetch';
import { z } from 'zod';

import { productSettingsSchema, STORE_TIMEOUT_MS } from './storeClient';

export const settingsSchema = productSettingsSchema.extend({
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
export type Settings = z.infer<typeof settingsSchema>;

/** The library has no option for the base URL or a timeout, so a subclass supplies both. */
export function createClient(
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
export async function fetchLastTransaction(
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
