import { Asset } from 'expo-asset';
import { browserLocalPersistence } from 'firebase/auth';

import { INSECT_ILLUSTRATIONS } from '@/assets/illustrations/insects';
import bundledModel from '@/assets/model/classifier.tflite';
import type { Services } from '@/lib/services/services';

import { getMockServerUrl } from '../config';
import { connectEmulators } from '../connectEmulators';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { createFakeCamera } from '../fakes/createFakeCamera';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeConnectivity } from '../fakes/createFakeConnectivity';
import { createFakeLocation } from '../fakes/createFakeLocation';
import { createFakeMediaStore } from '../fakes/createFakeMediaStore';
import { seedScenario, type Scenario } from '../scenario';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileStore } from './browserFileStore';
import { browserGallery } from './browserGallery';
import { browserImageEditor } from './browserImageEditor';
import { browserModelRuntime } from './browserModelRuntime';
import { browserSharing } from './browserSharing';
import { browserSignInProvider } from './browserSignInProvider';
import { browserStorage } from './browserStorage';
import { cacheBundledAssets } from './cacheBundledAssets';
import { browserMap } from './map/browserMap';

declare global {
  interface Window {
    /** Set by a browser test before the page loads. */
    scenario?: Scenario;
    /** Set for browser tests. */
    preview: { services: Services; cacheBundledAssets(): Promise<void> };
  }
}

function createBrowserServices(scenario: Scenario): Services {
  const firebase = connectEmulators(location.hostname, browserLocalPersistence);
  const mockServerUrl = getMockServerUrl(location.hostname);
  const clock = createFakeClock(scenario.now);
  const connectivity = createFakeConnectivity(
    scenario.isOnline ?? navigator.onLine
  );
  addEventListener('online', () =>
    connectivity.setConnection({ isOnline: true })
  );
  addEventListener('offline', () =>
    connectivity.setConnection({ isOnline: false })
  );
  const cameraPhoto = Asset.fromModule(INSECT_ILLUSTRATIONS['mayfly-nymph']);

  return {
    billing: createFakeBilling(
      firebase.functions,
      clock,
      mockServerUrl,
      scenario.purchaseOutcome
    ),
    camera: createFakeCamera(cameraPhoto.uri, scenario.camera),
    clock,
    connectivity,
    DateTimePicker: BrowserDateTimePicker,
    files: browserFileStore,
    firebase,
    gallery: browserGallery,
    getBundledModelUri: async () => Asset.fromModule(bundledModel).uri,
    imageEditor: browserImageEditor,
    location: createFakeLocation(clock, scenario.location),
    map: scenario.hasMapsKey === false ? null : browserMap,
    mediaStore: createFakeMediaStore(mockServerUrl),
    modelRuntime: browserModelRuntime,
    sharing: browserSharing,
    signInProvider: browserSignInProvider,
    storage: browserStorage,
  };
}

export async function loadBrowserServices(): Promise<Services> {
  const { scenario } = window;
  const services = createBrowserServices(scenario ?? {});
  window.preview = { services, cacheBundledAssets };

  if (!scenario) {
    // A browser has no Cache API on a plain HTTP address other than loopback.
    if (isSecureContext) void cacheBundledAssets();
  } else if ((await browserStorage.getAllKeys()).length === 0) {
    await seedScenario(services, scenario);
  }
  return services;
}
