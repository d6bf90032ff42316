import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../config';

// Importing this module directs the Admin SDK and the CLIs, in this process and
// its children, to the emulators and away from every outside service.
Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
});
