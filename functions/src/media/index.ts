import { addDays } from 'date-fns/addDays';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema } from '@/lib/domain/records/fields';

import { defineCallable } from '../shared/callable';
import { firestore } from '../shared/firebase';
import { removeExif } from './removeExif';
import { validatePhoto } from './validatePhoto';

/** An edit from a device that was offline can restore a deleted record, which then needs its photo. */
const RETENTION_DAY_COUNT = 30;

const keyRequestSchema = z.object({ key: idSchema });
const putRequestSchema = keyRequestSchema.extend({
  jpegBase64: z.base64().min(1),
});

/** The document ID starts with the caller's ID, so no `key` addresses another user's photo. */
function getMediaReference(userId: string, key: string): DocumentReference {
  return firestore.collection('media').doc(`${userId}:${key}`);
}

/** Firestore's TTL policy deletes the document at `deleteAt`. Does nothing for an unknown `key`. */
async function setDeleteAt(
  userId: string,
  key: string,
  deleteAt: Date | null
): Promise<void> {
  const snapshot = await getMediaReference(userId, key).get();
  if (snapshot.exists) await snapshot.ref.update({ deleteAt });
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
    if (!snapshot.exists || snapshot.get('deleteAt'))
      return { jpegBase64: null };
    const jpeg: Buffer = snapshot.get('jpeg');
    return { jpegBase64: jpeg.toString('base64') };
  }
);

export const removeMedia = defineCallable(
  keyRequestSchema,
  async ({ key }, { userId }) => {
    await setDeleteAt(userId, key, addDays(Date.now(), RETENTION_DAY_COUNT));
    return null;
  }
);

export const restoreMedia = defineCallable(
  keyRequestSchema,
  async ({ key }, { userId }) => {
    await setDeleteAt(userId, key, null);
    return null;
  }
);
