import { Platform } from 'react-native';

import type { MapService } from '../../map';
import { GoogleMapMarker } from './GoogleMapMarker';
import { GoogleMapView } from './GoogleMapView';

/** Returns null when the build has no Maps key for this platform, because the native map would crash. */
export function createDeviceMap(): MapService | null {
  const apiKey = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  });
  return apiKey ? { View: GoogleMapView, Marker: GoogleMapMarker } : null;
}
