import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { defineCallable } from '../shared/callable';
import { assertRole } from './assertRole';
import { assignRole, getUser } from './assignRole';

const requestSchema = z.object({
  /** An email address or a user ID. */
  user: z.string().trim().min(1).max(128),
  isGuide: z.boolean(),
});

export const setGuideRole = defineCallable(
  requestSchema,
  async ({ user, isGuide }, caller) => {
    assertRole(caller, 'admin');
    const { uid, customClaims } = await getUser(user);
    if (customClaims?.admin) {
      throw new HttpsError(
        'failed-precondition',
        `User ${uid} is an admin; only admin:role changes that role`
      );
    }
    await assignRole(uid, isGuide ? 'guide' : 'angler');
    return null;
  }
);
