import { createHash, randomUUID } from 'node:crypto';

import { Router, type Request, type Response } from 'express';
import { z } from 'zod';

import { CLIENT_SECRETS, CLIENT_SETTINGS } from './client';
import { createIdToken, getFullName } from './identity';
import { renderLoginPage } from './pages';

const authorizationRequestSchema = z.object({
  client_id: z.literal(CLIENT_SETTINGS.GOOGLE_CLIENT_ID),
  redirect_uri: z.url(),
  response_type: z.literal('code'),
  scope: z.string().includes('openid'),
  state: z.string(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
});

const tokenRequestSchema = z.object({
  client_id: z.literal(CLIENT_SETTINGS.GOOGLE_CLIENT_ID),
  client_secret: z.literal(CLIENT_SECRETS.GOOGLE_CLIENT_SECRET),
  redirect_uri: z.url(),
  grant_type: z.literal('authorization_code'),
  code: z.string(),
  code_verifier: z.string(),
});

type Grant = z.infer<typeof authorizationRequestSchema> & { email: string };

const grantsByCode = new Map<string, Grant>();

function issueCode(grant: Grant): string {
  const code = randomUUID();
  grantsByCode.set(code, grant);
  return code;
}

function sendLoginPage({ query }: Request, response: Response): void {
  authorizationRequestSchema.parse(query);
  response.send(renderLoginPage('Google'));
}

function redirectToClient({ query, body }: Request, response: Response): void {
  const request = authorizationRequestSchema.parse(query);
  const result = new URLSearchParams({ state: request.state });
  if (body.error) result.set('error', body.error);
  else result.set('code', issueCode({ ...request, email: body.email }));
  response.redirect(`${request.redirect_uri}?${result}`);
}

function exchangeCode({ body }: Request, response: Response): void {
  const request = tokenRequestSchema.parse(body);
  const grant = grantsByCode.get(request.code);
  grantsByCode.delete(request.code);

  const codeChallenge = createHash('sha256')
    .update(request.code_verifier)
    .digest('base64url');
  if (
    grant?.code_challenge !== codeChallenge ||
    grant.redirect_uri !== request.redirect_uri
  ) {
    response.status(400).json({ error: 'invalid_grant' });
    return;
  }
  response.json({
    id_token: createIdToken(grant.email, {
      aud: grant.client_id,
      name: getFullName(grant.email),
    }),
  });
}

/** The authorization code flow with PKCE. */
export const googleRouter: Router = Router()
  .get('/authorize', sendLoginPage)
  .post('/authorize', redirectToClient)
  .post('/token', exchangeCode);
