import { z } from 'zod';

import { postForm } from './postForm';
import type { SignInSettings } from './settings';

export const googleGrantSchema = z.object({
  code: z.string().max(2048),
  codeVerifier: z.string().min(43).max(128),
});

const tokenResponseSchema = z.object({ id_token: z.string() });

export function createGoogleAuthorizationUrl(
  settings: SignInSettings,
  state: string,
  codeChallenge: string
): string {
  const query = new URLSearchParams({
    client_id: settings.GOOGLE_CLIENT_ID,
    redirect_uri: settings.SIGN_IN_CALLBACK_URL,
    response_type: 'code',
    scope: 'openid email profile',
    prompt: 'select_account',
    state,
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
  });
  return `${settings.GOOGLE_AUTHORIZATION_URL}?${query}`;
}

export async function fetchGoogleIdToken(
  settings: SignInSettings,
  clientSecret: string,
  { code, codeVerifier }: z.infer<typeof googleGrantSchema>
): Promise<string> {
  const response = await postForm(settings.GOOGLE_TOKEN_URL, {
    client_id: settings.GOOGLE_CLIENT_ID,
    client_secret: clientSecret,
    redirect_uri: settings.SIGN_IN_CALLBACK_URL,
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
  });
  return tokenResponseSchema.parse(await response.json()).id_token;
}
