import { getMockServerUrl } from '@/dev/config';
import type { LoginKind } from '@/dev/logins';
import { postJson } from '@/dev/postJson';
import { requestTestUser } from '@/dev/scenario';
import { createSubscriptionsApi } from '@/lib/api/subscriptions';
import { systemClock } from '@/lib/services/clock';

import { connectTestUser } from './sync/connectTestUser';

async function postToMockServer(path: string, body = {}) {
  const response = await postJson(`${getMockServerUrl()}${path}`, body);
  return response.json();
}

/** Creates a purchase in a mock store, or changes the one that `fields.purchaseId` names. The result is also a receipt. */
export function savePurchase(fields: object) {
  return postToMockServer('/store-purchases', fields);
}

/** Resolves to a new, unused kit code, as it is printed. */
export function requestKitCode() {
  return postToMockServer('/kit-codes');
}

/** Signs a new user in to a new Firebase client. */
export async function connectUser(kind: LoginKind = 'free', profile = {}) {
  const user = await requestTestUser(kind, profile);
  const firebase = await connectTestUser(user);
  return {
    userId: user.account.userId,
    firebase,
    api: createSubscriptionsApi(firebase.functions, systemClock),
  };
}
