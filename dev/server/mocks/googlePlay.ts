import { generateKeyPairSync } from 'node:crypto';

import { Router, urlencoded } from 'express';
import jwt from 'jsonwebtoken';

import appConfig from '@/app.json';

import { getMockServerUrl } from '../../config';
import type { MockService } from './mockService';
import { findMockPurchase, type MockPurchase } from './storePurchases';

const CLIENT_EMAIL = 'play@example.com';
const ACCESS_TOKEN = 'mock-access-token';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${appConfig.expo.android.package}/purchases`;
const STATE_NAMES = {
  pending: 'PENDING',
  active: 'ACTIVE',
  canceled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

function generatePrivateKey(): string {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

function createPurchaseResource(purchase: MockPurchase): object {
  const { state, accountToken } = purchase;
  const expiresAt = state === 'refunded' ? Date.now() : purchase.expiresAt;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${STATE_NAMES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    startTime: state === 'pending' ? undefined : new Date(purchase.startsAt),
    linkedPurchaseToken: purchase.replacedPurchaseId,
    externalAccountIdentifiers: accountToken && {
      obfuscatedExternalAccountId: accountToken,
    },
    lineItems: [
      {
        productId: purchase.productId,
        expiryTime: new Date(expiresAt),
        autoRenewingPlan: {
          autoRenewEnabled: ['active', 'grace', 'onHold'].includes(state),
        },
      },
    ],
  };
}

const purchasesRouter = Router()
  .use((request, response, next) => {
    if (request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`) next();
    else response.sendStatus(401);
  })
  .get('/subscriptionsv2/tokens/:token', ({ params }, response) => {
    const purchase = findMockPurchase('googlePlay', params.token);
    if (!purchase) response.sendStatus(404);
    else if (purchase.hasOutage) response.sendStatus(503);
    else response.json(createPurchaseResource(purchase));
  })
  .post<{ productId: string; token: string }>(
    '/subscriptions/:productId/tokens/:token\\:acknowledge',
    ({ params }, response) => {
      const purchase = findMockPurchase('googlePlay', params.token);
      const isFound = purchase?.productId === params.productId;
      if (isFound) purchase.isAcknowledged = true;
      response.sendStatus(isFound ? 204 : 404);
    }
  );

/** The service account's token exchange, and the subscription calls of the Google Play Developer API. */
export const googlePlayMock: MockService = {
  path: '/google-play',
  router: Router()
    .post('/token', urlencoded(), ({ body }, response) => {
      const claims = jwt.decode(body.assertion, { json: true });
      if (
        claims?.iss === CLIENT_EMAIL &&
        claims.scope === 'https://www.googleapis.com/auth/androidpublisher'
      ) {
        response.json({
          access_token: ACCESS_TOKEN,
          token_type: 'Bearer',
          expires_in: 3599,
        });
      } else {
        response.status(400).json({ error: 'invalid_grant' });
      }
    })
    .use(PURCHASES_PATH, purchasesRouter),
  getEnvironment: () => ({
    GOOGLE_PLAY_URL: `${getMockServerUrl()}/google-play`,
    GOOGLE_PLAY_TOKEN_URL: `${getMockServerUrl()}/google-play/token`,
    GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
  }),
  secrets: { GOOGLE_PLAY_PRIVATE_KEY: generatePrivateKey() },
};
