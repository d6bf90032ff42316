import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';
import { View } from 'react-native';

import { getMockServerUrl, LOOPBACK_HOST } from '@/dev/config';
import { connectEmulators } from '@/dev/connectEmulators';
import { createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { createFakeCamera } from '@/dev/fakes/createFakeCamera';
import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { createFakeConnectivity } from '@/dev/fakes/createFakeConnectivity';
import { createFakeLocation } from '@/dev/fakes/createFakeLocation';
import type { Scenario } from '@/dev/scenario';
import { sharpImageEditor } from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { createMediaStore } from '@/lib/api/media';
import { APP_REDIRECT_URI } from '@/lib/domain/signIn';

import { fakeMap } from './fakeMap';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryStorage } from './memoryStorage';
import { NYMPH_ILLUSTRATION_PATH } from './testPhotos';
import { workerModelRuntime } from './workerModelRuntime';

/** The services of one device: fakes for its hardware, the real model, and the emulators. */
export function createTestServices(scenario: Scenario = {}) {
  const firebase = connectEmulators(
    LOOPBACK_HOST,
    inMemoryPersistence,
    randomUUID()
  );
  const clock = createFakeClock(scenario.now);

  return {
    billing: createFakeBilling(
      firebase.functions,
      clock,
      getMockServerUrl(),
      scenario.purchaseOutcome
    ),
    camera: createFakeCamera(NYMPH_ILLUSTRATION_PATH, scenario.camera),
    clock,
    connectivity: createFakeConnectivity(scenario.isOnline),
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    files: createMemoryFileStore(),
    firebase,
    gallery: {
      pickPhoto: jest
        .fn()
        .mockResolvedValue({ uri: NYMPH_ILLUSTRATION_PATH, exif: {} }),
      getPendingPhoto: jest.fn().mockResolvedValue(null),
    },
    getBundledModelUri: async () => 'assets/model/classifier.tflite',
    imageEditor: sharpImageEditor,
    location: createFakeLocation(clock, scenario.location),
    map: scenario.hasMapsKey === false ? null : fakeMap,
    mediaStore: createMediaStore(firebase.functions),
    modelRuntime: workerModelRuntime,
    sharing: {
      shareJsonFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    signInProvider: {
      redirectUri: APP_REDIRECT_URI,
      openHostedPage: jest.fn().mockResolvedValue(null),
    },
    storage: createMemoryStorage(),
  };
}
