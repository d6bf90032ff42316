import { z } from 'zod';

import { createAppleAuthorizationUrl } from './apple';
import { createGoogleAuthorizationUrl } from './google';
import type { SignInSettings } from './settings';

// The provider's `state` is `${redirectIndex}.${appState}`. The index selects an
// entry of SIGN_IN_REDIRECT_URIS, so no caller can supply the redirect target.

const appRequestSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().regex(/^[\w-]{1,128}$/),
});

const authorizationRequestSchema = z.discriminatedUnion('provider', [
  appRequestSchema.extend({
    provider: z.literal('google'),
    code_challenge: z.hash('sha256', { enc: 'base64url' }),
  }),
  appRequestSchema.extend({
    provider: z.literal('apple'),
    nonce: z.hash('sha256'),
  }),
]);

const providerResponseSchema = z.object({
  state: z.string().regex(/^\d+\.[\w-]{1,128}$/),
  code: z.string().optional(),
  id_token: z.string().optional(),
  user: z.string().optional(),
  error: z.string().optional(),
});

/** Returns the URL of the provider's page for the app's `query`, or null when `query` is invalid. */
export function getProviderUrl(
  settings: SignInSettings,
  query: unknown
): string | null {
  const request = authorizationRequestSchema.safeParse(query).data;
  if (!request) return null;
  const redirectIndex = settings.SIGN_IN_REDIRECT_URIS.indexOf(
    request.redirect_uri
  );
  if (redirectIndex === -1) return null;

  const state = `${redirectIndex}.${request.state}`;
  return request.provider === 'google'
    ? createGoogleAuthorizationUrl(settings, state, request.code_challenge)
    : createAppleAuthorizationUrl(settings, state, request.nonce);
}

/** Returns the link that delivers the provider's `fields` to the app, or null when they are invalid. */
export function getAppUrl(
  settings: SignInSettings,
  fields: unknown
): string | null {
  const response = providerResponseSchema.safeParse(fields).data;
  if (!response) return null;
  const [redirectIndex, state] = response.state.split('.');
  const redirectUri = settings.SIGN_IN_REDIRECT_URIS.at(Number(redirectIndex));
  if (!redirectUri) return null;

  return `${redirectUri}?${new URLSearchParams({ ...response, state })}`;
}
