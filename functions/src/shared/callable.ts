import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import { z } from 'zod';

import { userProfileSchema, type UserProfile } from '@/lib/domain/user';

import { firestore } from './firebase';
import { readUserDocument } from './users';

export interface Caller {
  userId: string;
  token: DecodedIdToken;
  profile: UserProfile;
}

/** Throws `unauthenticated` unless the request has a verified ID `token`. */
export function requireIdToken(
  token: DecodedIdToken | undefined
): DecodedIdToken {
  if (token) return token;
  throw new HttpsError('unauthenticated', 'The request has no valid ID token');
}

/** Throws `invalid-argument` unless `data` matches `requestSchema`. */
export function parseRequest<Request>(
  requestSchema: z.ZodType<Request>,
  data: unknown
): Request {
  const request = requestSchema.safeParse(data);
  if (request.success) return request.data;
  throw new HttpsError('invalid-argument', z.prettifyError(request.error));
}

async function getCaller(token: DecodedIdToken): Promise<Caller> {
  const user = await readUserDocument(firestore, token.uid);
  return { userId: token.uid, token, profile: userProfileSchema.parse(user) };
}

/** Defines an endpoint for signed-in users whose account is not deleted. */
export function defineCallable<Request, Response>(
  requestSchema: z.ZodType<Request>,
  handleRequest: (request: Request, caller: Caller) => Promise<Response>,
  options: CallableOptions = {}
): CallableFunction<unknown, Promise<Response>> {
  return onCall(options, async ({ auth, data }) => {
    const caller = await getCaller(requireIdToken(auth?.token));
    return handleRequest(parseRequest(requestSchema, data), caller);
  });
}
