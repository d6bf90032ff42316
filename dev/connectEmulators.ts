import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  createFirebaseConnection,
  type FirebaseConnection,
} from '@/lib/services/firebase';

import { getFunctionsUrl, PORTS, PROJECT_ID } from './config';

/** Each `appName` is a separate client with its own signed-in user. */
export function connectEmulators(
  host: string,
  persistence: Persistence,
  appName?: string
): FirebaseConnection {
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    appName
  );
  const connection = createFirebaseConnection(app, persistence);
  connectAuthEmulator(connection.auth, `http://${host}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(connection.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(connection.functions, host, PORTS.functions);
  return { ...connection, functionsUrl: getFunctionsUrl(host) };
}
