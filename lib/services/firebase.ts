import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  getFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

// Firestore logs each failed request whole, with its positions and notes.
setLogLevel('silent');

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The base URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string;
}

export function createFirebaseConnection(
  app: FirebaseApp,
  persistence: Persistence
): FirebaseConnection {
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  return {
    auth,
    firestore: getFirestore(app),
    functions,
    functionsUrl: `https://${functions.region}-${app.options.projectId}.cloudfunctions.net`,
  };
}
