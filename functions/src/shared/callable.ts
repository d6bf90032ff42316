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

export interface Caller {
  userId: string;
  token: DecodedIdToken;
  profile: UserProfile;
}

async function getCaller(token: DecodedIdToken | undefined): Promise<Caller> {
  if (!token)
    throw new HttpsError(
      'unauthenticated',
      'The request has no valid ID token'
    );

  const [user, deletionMarker] = await firestore.getAll(
    firestore.collection('users').doc(token.uid),
    firestore.collection('deletedAccounts').doc(token.uid)
  );
  if (deletionMarker.exists)
    throw new HttpsError('permission-denied', `User ${token.uid} is deleted`);
  return {
    userId: token.uid,
    token,
    profile: userProfileSchema.parse(user.data() ?? {}),
  };
}

/** Defines an endpoint for signed-in users whose account is not deleted. */
export function defineCallable<Request, Response>(
  requestSchema: z.ZodType<Request>,
  handleRequest: (request: Request, caller: Caller) => Promise<Response>,
  options: CallableOptions = {}
): CallableFunction<unknown, Promise<Response>> {
  return onCall(options, async ({ auth, data }) => {
    const caller = await getCaller(auth?.token);
    const request = requestSchema.safeParse(data);
    if (!request.success)
      throw new HttpsError('invalid-argument', z.prettifyError(request.error));
    return handleRequest(request.data, caller);
  });
}
