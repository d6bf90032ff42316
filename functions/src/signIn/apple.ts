import { stringify as encodeQuery } from 'node:querystring';

import { sign } from 'jsonwebtoken';
import { z } from 'zod';

import { postForm } from './postForm';
import type { SignInSettings } from './settings';

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** Apple's client secret is a JWT, signed with the team's Sign in with Apple key. */
function createClientFields(
  settings: SignInSettings,
  privateKey: string
): Record<string, string> {
  return {
    client_id: settings.APPLE_SERVICES_ID,
    client_secret: sign({}, privateKey, {
      algorithm: 'ES256',
      keyid: settings.APPLE_SIGN_IN_KEY_ID,
      issuer: settings.APPLE_TEAM_ID,
      subject: settings.APPLE_SERVICES_ID,
      audience: 'https://appleid.apple.com',
      expiresIn: '5m',
    }),
  };
}

export function createAppleAuthorizationUrl(
  settings: SignInSettings,
  state: string,
  hashedNonce: string
): string {
  // Apple requires %20 for a space, which URLSearchParams encodes as a plus sign.
  const query = encodeQuery({
    client_id: settings.APPLE_SERVICES_ID,
    redirect_uri: settings.SIGN_IN_CALLBACK_URL,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'name email',
    state,
    nonce: hashedNonce,
  });
  return `${settings.APPLE_SIGN_IN_BASE_URL}/authorize?${query}`;
}

export async function fetchAppleRefreshToken(
  settings: SignInSettings,
  privateKey: string,
  code: string
): Promise<string> {
  const response = await postForm(`${settings.APPLE_SIGN_IN_BASE_URL}/token`, {
    ...createClientFields(settings, privateKey),
    redirect_uri: settings.SIGN_IN_CALLBACK_URL,
    grant_type: 'authorization_code',
    code,
  });
  return tokenResponseSchema.parse(await response.json()).refresh_token;
}

export async function revokeAppleRefreshToken(
  settings: SignInSettings,
  privateKey: string,
  refreshToken: string
): Promise<void> {
  await postForm(`${settings.APPLE_SIGN_IN_BASE_URL}/revoke`, {
    ...createClientFields(settings, privateKey),
    token: refreshToken,
    token_type_hint: 'refresh_token',
  });
}
