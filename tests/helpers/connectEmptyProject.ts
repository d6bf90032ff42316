import { randomUUID } from 'node:crypto';

import { initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
} from 'firebase/firestore/lite';

import { LOOPBACK_HOST, PORTS } from '@/dev/config';

/** Returns an Admin SDK client and an app client of a new emulator project, which no other test uses. */
export function connectEmptyProject() {
  const projectId = `demo-${randomUUID()}`;
  const adminFirestore = getAdminFirestore(
    initializeAdminApp({ projectId }, projectId)
  );
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore);
  return { adminFirestore, firestore };
}
