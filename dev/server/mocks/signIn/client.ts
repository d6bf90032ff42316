import { generateKeyPairSync } from 'node:crypto';

/** The app's registration with the mock providers, by Cloud Functions setting. */
export const CLIENT_SETTINGS = {
  GOOGLE_CLIENT_ID: 'riseform-development',
  APPLE_SERVICES_ID: 'com.riseform.development',
  APPLE_TEAM_ID: 'MOCKTEAM01',
  APPLE_SIGN_IN_KEY_ID: 'MOCKKEY001',
};

export const CLIENT_SECRETS = {
  GOOGLE_CLIENT_SECRET: 'mock-client-secret',
  APPLE_SIGN_IN_PRIVATE_KEY: generateKeyPairSync('ec', { namedCurve: 'P-256' })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString(),
};
