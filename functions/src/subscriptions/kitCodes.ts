import { randomInt } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import {
  KIT_CODE_ALPHABET,
  KIT_CODE_LENGTH,
} from '@/lib/domain/subscription/kitCode';

import { firestore } from '../shared/firebase';
import { usersCollection } from '../shared/users';
import { getKitCodeReference, getKitGrantsCollection } from './references';

export function generateKitCode(): string {
  return Array.from(
    { length: KIT_CODE_LENGTH },
    () => KIT_CODE_ALPHABET[randomInt(KIT_CODE_ALPHABET.length)]
  ).join('');
}

/** Stores all of `codes`, or none if one of them exists. */
export async function saveKitCodes(
  codes: string[],
  kitId: string
): Promise<void> {
  const batch = firestore.batch();
  for (const code of codes) {
    batch.create(getKitCodeReference(code), {
      kitId,
      createdAt: Date.now(),
      redeemedAt: null,
    });
  }
  await batch.commit();
}

/** Uses `code`, grants its year and links its kit. Repeating a `requestId` changes nothing. */
export function redeemKitCode(
  userId: string,
  code: string,
  requestId: string
): Promise<void> {
  const codeReference = getKitCodeReference(code);
  const grantReference = getKitGrantsCollection(userId).doc(codeReference.id);

  return firestore.runTransaction(async (transaction) => {
    const [kitCode, grant] = await transaction.getAll(
      codeReference,
      grantReference
    );
    if (!kitCode.exists)
      throw new HttpsError('not-found', 'code is not a kit code');
    if (grant.get('requestId') === requestId) return;
    if (kitCode.get('redeemedAt') !== null)
      throw new HttpsError('already-exists', 'code is already redeemed');

    const redeemedAt = Date.now();
    transaction.update(codeReference, { redeemedAt });
    transaction.create(grantReference, { redeemedAt, requestId });
    transaction.set(
      usersCollection.doc(userId),
      { kitId: kitCode.get('kitId') },
      { merge: true }
    );
  });
}
