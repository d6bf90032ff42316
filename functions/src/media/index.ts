import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema } from '@/lib/domain/records/fields';

import { defineCallable } from '../shared/callable';
import { firestore } from '../shared/firebase';
import { removeExif } from './removeExif';
import { validatePhoto } from './validatePhoto';

const keyRequestSchema = z.object({ key: idSchema });
const putRequestSchema = keyRequestSchema.extend({
  jpegBase64: z.base64().min(1),
});

/** The document ID starts with the caller's ID, so no `key` addresses another user's photo. */
function getMediaReference(userId: string, key: string): DocumentReference {
  return firestore.collection('media').doc(`${userId}:${key}`);
}

export const putMedia = defineCallable(
  putRequestSchema,
  async ({ key, jpegBase64 }, { userId }) => {
    const jpeg = Buffer.from(jpegBase64, 'base64');
    await validatePhoto(jpeg);
    await getMediaReference(userId, key).set({
      userId,
      jpeg: removeExif(jpeg),
    });
    return null;
  }
);

export const getMedia = defineCallable(
  keyRequestSchema,
  async ({ key }, { userId }) => {
    const snapshot = await getMediaReference(userId, key).get();
    const jpeg: Buffer | undefined = snapshot.get('jpeg');
    return { jpegBase64: jpeg?.toString('base64') ?? null };
  }
);

export const removeMedia = defineCallable(
  keyRequestSchema,
  async ({ key }, { userId }) => {
    await getMediaReference(userId, key).delete();
    return null;
  }
);
