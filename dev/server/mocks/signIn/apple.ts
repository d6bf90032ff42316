import { randomUUID } from 'node:crypto';

import { Router, type Request, type Response } from 'express';
import { z } from 'zod';

import { CLIENT_SETTINGS } from './client';
import { createIdToken, getFullName } from './identity';
import { renderFormPost, renderLoginPage } from './pages';

const authorizationRequestSchema = z.object({
  client_id: z.literal(CLIENT_SETTINGS.APPLE_SERVICES_ID),
  redirect_uri: z.url(),
  response_type: z.literal('code id_token'),
  response_mode: z.literal('form_post'),
  state: z.string(),
  nonce: z.string(),
});

const clientSchema = z.object({
  client_id: z.literal(CLIENT_SETTINGS.APPLE_SERVICES_ID),
  client_secret: z.jwt({ alg: 'ES256' }),
});
const tokenRequestSchema = clientSchema.extend({
  grant_type: z.literal('authorization_code'),
  redirect_uri: z.url(),
  code: z.string(),
});
const revocationRequestSchema = clientSchema.extend({ token: z.string() });

const authorizedEmails = new Set<string>();
const emailsByCode = new Map<string, string>();
const emailsByRefreshToken = new Map<string, string>();

/** The ID token has no name. The result has `user` on the first authorization only. */
function authorizeUser(email: string, nonce: string): Record<string, string> {
  const code = randomUUID();
  emailsByCode.set(code, email);
  const claims = { aud: CLIENT_SETTINGS.APPLE_SERVICES_ID, nonce };
  const result = { code, id_token: createIdToken(email, claims) };
  if (authorizedEmails.has(email)) return result;

  authorizedEmails.add(email);
  const [firstName, lastName] = getFullName(email).split(' ');
  return {
    ...result,
    user: JSON.stringify({ name: { firstName, lastName }, email }),
  };
}

function sendLoginPage({ query }: Request, response: Response): void {
  authorizationRequestSchema.parse(query);
  response.send(renderLoginPage('Apple'));
}

function postToClient({ query, body }: Request, response: Response): void {
  const request = authorizationRequestSchema.parse(query);
  const result = body.error
    ? { error: body.error }
    : authorizeUser(body.email, request.nonce);
  response.send(
    renderFormPost(request.redirect_uri, { ...result, state: request.state })
  );
}

function exchangeCode({ body }: Request, response: Response): void {
  const { code } = tokenRequestSchema.parse(body);
  const email = emailsByCode.get(code);
  emailsByCode.delete(code);
  if (!email) {
    response.status(400).json({ error: 'invalid_grant' });
    return;
  }
  const refreshToken = randomUUID();
  emailsByRefreshToken.set(refreshToken, email);
  response.json({ refresh_token: refreshToken });
}

function revokeToken({ body }: Request, response: Response): void {
  const { token } = revocationRequestSchema.parse(body);
  const email = emailsByRefreshToken.get(token);
  if (email) authorizedEmails.delete(email);
  response.end();
}

export const appleRouter: Router = Router()
  .get('/authorize', sendLoginPage)
  .post('/authorize', postToClient)
  .post('/token', exchangeCode)
  .post('/revoke', revokeToken);
