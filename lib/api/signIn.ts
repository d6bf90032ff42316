import type { Functions } from 'firebase/functions';
import { z } from 'zod';

import { callFunction } from './client';

const idTokenResponseSchema = z.object({ idToken: z.string() });

/** Resolves to Google's ID token. The exchange needs a client secret, which only the server has. */
export async function exchangeGoogleCode(
  functions: Functions,
  code: string,
  codeVerifier: string | undefined
): Promise<string> {
  const { idToken } = await callFunction(
    functions,
    'exchangeGoogleCode',
    { code, codeVerifier },
    idTokenResponseSchema
  );
  return idToken;
}

/** Lets the server revoke the Apple authorization when the account is deleted. */
export async function exchangeAppleCode(
  functions: Functions,
  code: string
): Promise<void> {
  await callFunction(functions, 'exchangeAppleCode', { code }, z.null());
}
