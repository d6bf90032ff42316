import { createHash } from 'node:crypto';

import { getFunctionsUrl } from '@/dev/config';
import { computeSha256 } from '@/functions/src/shared/computeSha256';
import { APP_REDIRECT_URI } from '@/lib/domain/signIn';

import { submitSignInPage } from './signInPage';

export const CODE_VERIFIER = 'v'.repeat(64);

/** The query that the app sends to `startSignIn`. */
export function createSignInQuery(provider) {
  return {
    provider,
    redirect_uri: APP_REDIRECT_URI,
    state: 'appState',
    code_challenge: createHash('sha256')
      .update(CODE_VERIFIER)
      .digest('base64url'),
    nonce: computeSha256('rawNonce'),
  };
}

/** Signs in at the mock `provider` without the app, and resolves to the parameters of the redirect. */
export async function authorizeAtProvider(provider, email) {
  const query = new URLSearchParams(createSignInQuery(provider));
  const redirectUrl = await submitSignInPage(
    `${getFunctionsUrl()}/startSignIn?${query}`,
    { email }
  );
  return Object.fromEntries(new URL(redirectUrl).searchParams);
}
