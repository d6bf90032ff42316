import firebaseConfig from '@/firebase.json';

/** The `demo-` prefix keeps the emulators from contacting a real project. */
export const PROJECT_ID = 'demo-riseform';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  mockServer: 8787,
};

export function getMockServerUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.mockServer}`;
}

export function getFunctionsUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}
