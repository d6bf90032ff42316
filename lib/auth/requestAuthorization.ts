import { AuthRequest } from 'expo-auth-session';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import {
  GoogleAuthProvider,
  OAuthProvider,
  type OAuthCredential,
} from 'firebase/auth';
import { z } from 'zod';

import { exchangeGoogleCode } from '@/lib/api/signIn';
import type { ProviderId } from '@/lib/domain/signIn';
import type { Services } from '@/lib/services/services';

import { AuthorizationError } from './signInFailure';

type SignInServices = Pick<Services, 'firebase' | 'signInProvider'>;

export interface Authorization {
  credential: OAuthCredential;
  /** Apple sends the name on the first authorization only, and not in its ID token. */
  fullName?: string;
  appleCode?: string;
}

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string(), lastName: z.string() }),
});

/** The `startSignIn` function replaces `clientId` and `redirectUri` with those that the provider knows. */
async function promptUser(
  { firebase, signInProvider }: SignInServices,
  extraParams: Record<string, string>
): Promise<{ params: Record<string, string>; codeVerifier?: string }> {
  const request = new AuthRequest({
    clientId: 'riseform',
    redirectUri: signInProvider.redirectUri,
    extraParams,
  });
  const url = await request.makeAuthUrlAsync({
    authorizationEndpoint: `${firebase.functionsUrl}/startSignIn`,
  });

  const redirectUrl = await signInProvider.openHostedPage(url);
  if (redirectUrl === null) throw new AuthorizationError('page_closed');

  const result = request.parseReturnUrl(redirectUrl);
  if (!('params' in result)) throw new AuthorizationError(result.type);
  if (result.error) throw new AuthorizationError(result.error.code);
  return { params: result.params, codeVerifier: request.codeVerifier };
}

async function authorizeWithGoogle(
  services: SignInServices
): Promise<Authorization> {
  const { params, codeVerifier } = await promptUser(services, {
    provider: 'google',
  });
  const idToken = await exchangeGoogleCode(
    services.firebase.functions,
    params.code,
    codeVerifier
  );
  return { credential: GoogleAuthProvider.credential(idToken) };
}

function parseAppleName(userJson = '{}'): string | undefined {
  const name = appleUserSchema.safeParse(JSON.parse(userJson)).data?.name;
  return name && `${name.firstName} ${name.lastName}`.trim();
}

/** Firebase accepts Apple's ID token only with `rawNonce`, which no redirect carries. */
async function authorizeWithApple(
  services: SignInServices
): Promise<Authorization> {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const { params } = await promptUser(services, { provider: 'apple', nonce });
  return {
    credential: new OAuthProvider('apple.com').credential({
      idToken: params.id_token,
      rawNonce,
    }),
    fullName: parseAppleName(params.user),
    appleCode: params.code,
  };
}

/** Opens the provider's hosted page, and resolves to a credential for Firebase Authentication. */
export function requestAuthorization(
  services: SignInServices,
  providerId: ProviderId
): Promise<Authorization> {
  return providerId === 'google'
    ? authorizeWithGoogle(services)
    : authorizeWithApple(services);
}
