// Hermes has no crypto.getRandomValues, which uuid needs, so this import is first.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';

import { AppRoot } from '@/components/root/AppRoot';
import { createDeviceServices } from '@/lib/services/device/createDeviceServices';
import { deviceAuthPersistence } from '@/lib/services/device/deviceAuthPersistence';
import { createFirebaseConnection } from '@/lib/services/firebase';

const firebaseApp = initializeApp({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});
const firebase = createFirebaseConnection(firebaseApp, deviceAuthPersistence);
const services = createDeviceServices(firebase);

registerRootComponent(() => createElement(AppRoot, { services }));
