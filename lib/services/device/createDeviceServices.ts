import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMediaStore } from '@/lib/api/media';

import { systemClock } from '../clock';
import { createBilling } from '../createBilling';
import type { FirebaseConnection } from '../firebase';
import type { Services } from '../services';
import { deviceCamera } from './deviceCamera';
import { deviceConnectivity } from './deviceConnectivity';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFileStore } from './deviceFileStore';
import { deviceGallery } from './deviceGallery';
import { deviceImageEditor } from './deviceImageEditor';
import { deviceLocation } from './deviceLocation';
import { deviceModelRuntime } from './deviceModelRuntime';
import { deviceSharing } from './deviceSharing';
import { deviceSignInProvider } from './deviceSignInProvider';
import { deviceStorefront } from './deviceStorefront';
import { getBundledModelUri } from './getBundledModelUri';
import { createDeviceMap } from './map/createDeviceMap';

export function createDeviceServices(firebase: FirebaseConnection): Services {
  return {
    billing: createBilling(firebase.functions, systemClock, deviceStorefront),
    camera: deviceCamera,
    clock: systemClock,
    connectivity: deviceConnectivity,
    DateTimePicker: DeviceDateTimePicker,
    files: deviceFileStore,
    firebase,
    gallery: deviceGallery,
    getBundledModelUri,
    imageEditor: deviceImageEditor,
    location: deviceLocation,
    map: createDeviceMap(),
    mediaStore: createMediaStore(firebase.functions),
    modelRuntime: deviceModelRuntime,
    sharing: deviceSharing,
    signInProvider: deviceSignInProvider,
    storage: AsyncStorage,
  };
}
