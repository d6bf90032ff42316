import Constants from 'expo-constants';

import { systemClock } from '@/lib/services/clock';
import { createDeviceServices } from '@/lib/services/device/createDeviceServices';
import { deviceAuthPersistence } from '@/lib/services/device/deviceAuthPersistence';
import type { Services } from '@/lib/services/services';

import { getMockServerUrl, LOOPBACK_HOST } from '../config';
import { connectEmulators } from '../connectEmulators';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { createFakeMediaStore } from '../fakes/createFakeMediaStore';

/** The real device services, connected to the computer that runs Metro. */
export function createPhoneServices(): Services {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  const firebase = connectEmulators(host, deviceAuthPersistence);
  return {
    ...createDeviceServices(firebase),
    billing: createFakeBilling(
      firebase.functions,
      systemClock,
      getMockServerUrl(host)
    ),
    mediaStore: createFakeMediaStore(getMockServerUrl(host)),
  };
}
