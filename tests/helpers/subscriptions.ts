import { randomUUID } from 'node:crypto';

import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { getMockServerUrl, LOOPBACK_HOST } from '@/dev/config';
import { connectEmulators } from '@/dev/connectEmulators';
import { requestTestUser } from '@/dev/scenario';
import { createSubscriptionsApi } from '@/lib/api/subscriptions';
import { systemClock } from '@/lib/services/clock';

async function postToMockServer(path, body = {}) {
  const response = await fetch(`${getMockServerUrl()}${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Creates a purchase in a mock store, or changes the one that `fields.purchaseId` names. The result is also a receipt. */
export function savePurchase(fields) {
  return postToMockServer('/store-purchases', fields);
}

/** Resolves to a new, unused kit code, as it is printed. */
export function requestKitCode() {
  return postToMockServer('/kit-codes');
}

/** Signs a new user in to a new Firebase client. */
export async function connectUser(kind = 'free', profile = {}) {
  const { account, customToken } = await requestTestUser(kind, profile);
  const firebase = connectEmulators(
    LOOPBACK_HOST,
    inMemoryPersistence,
    randomUUID()
  );
  await signInWithCustomToken(firebase.auth, customToken);
  return {
    userId: account.userId,
    firebase,
    api: createSubscriptionsApi(firebase.functions, systemClock),
  };
}
