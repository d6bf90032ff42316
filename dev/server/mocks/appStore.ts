import { createPublicKey } from 'node:crypto';

import { Router, type RequestHandler } from 'express';
import jwt from 'jsonwebtoken';

import appConfig from '@/app.json';

import { getMockServerUrl } from '../../config';
import {
  CERTIFICATE_CHAIN,
  derivePrivateKey,
  ROOT_CERTIFICATE,
  SIGNER_KEY,
} from './appStoreCertificates';
import type { MockService } from './mockService';
import { findMockPurchase, type MockPurchase } from './storePurchases';

const API_KEY = derivePrivateKey('Mock API key');
const ISSUER_ID = 'mock-issuer';
const TRANSACTION_NOT_FOUND = 4040010;
const STATUS_CODES = {
  active: 1,
  canceled: 1,
  expired: 2,
  onHold: 3,
  grace: 4,
  refunded: 5,
};

const requireBearerToken: RequestHandler = (request, response, next) => {
  const token = request.get('Authorization')?.replace('Bearer ', '') ?? '';
  jwt.verify(
    token,
    createPublicKey(API_KEY),
    { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' },
    (error) => (error ? response.sendStatus(401) : next())
  );
};

function getEnvironmentName({ isSandbox }: MockPurchase): string {
  return isSandbox ? 'Sandbox' : 'Production';
}

function signPayload(purchase: MockPurchase, fields: object): string {
  const payload = {
    originalTransactionId: purchase.originalPurchaseId ?? purchase.purchaseId,
    productId: purchase.productId,
    environment: getEnvironmentName(purchase),
    signedDate: Date.now(),
    ...fields,
  };
  return jwt.sign(payload, SIGNER_KEY, {
    header: { alg: 'ES256', x5c: CERTIFICATE_CHAIN },
  });
}

function createSignedFields(purchase: MockPurchase): object {
  const { state, expiresAt } = purchase;
  return {
    signedTransactionInfo: signPayload(purchase, {
      transactionId: purchase.purchaseId,
      bundleId: appConfig.expo.ios.bundleIdentifier,
      appAccountToken: purchase.accountToken,
      purchaseDate: purchase.startsAt,
      expiresDate: state === 'grace' ? Date.now() : expiresAt,
      revocationDate: state === 'refunded' ? Date.now() : undefined,
    }),
    signedRenewalInfo: signPayload(purchase, {
      autoRenewStatus: ['active', 'grace', 'onHold'].includes(state) ? 1 : 0,
      gracePeriodExpiresDate: state === 'grace' ? expiresAt : undefined,
    }),
  };
}

/** "Get All Subscription Statuses" of the App Store Server API, in both environments. */
export const appStoreMock: MockService = {
  path: '/app-store',
  router: Router()
    .use(requireBearerToken)
    .get(
      '/:environment/inApps/v1/subscriptions/:transactionId',
      ({ params }, response) => {
        const purchase = findMockPurchase('appStore', params.transactionId);
        // A pending purchase has no transaction yet.
        if (
          !purchase ||
          purchase.state === 'pending' ||
          getEnvironmentName(purchase) !== params.environment
        ) {
          response.status(404).json({ errorCode: TRANSACTION_NOT_FOUND });
        } else if (purchase.hasOutage) {
          response.sendStatus(503);
        } else {
          const lastTransaction = {
            status: STATUS_CODES[purchase.state],
            ...createSignedFields(purchase),
          };
          response.json({ data: [{ lastTransactions: [lastTransaction] }] });
        }
      }
    ),
  getEnvironment: () => ({
    APP_STORE_URL: `${getMockServerUrl()}/app-store/Production`,
    APP_STORE_SANDBOX_URL: `${getMockServerUrl()}/app-store/Sandbox`,
    APP_STORE_APP_ID: '1',
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: 'mock-key',
    APP_STORE_ROOT_CERTIFICATE: ROOT_CERTIFICATE,
  }),
  secrets: { APP_STORE_PRIVATE_KEY: API_KEY },
};
