import type { ConfigContext, ExpoConfig } from 'expo/config';

const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
];

function assertRequiredVariables(environment: NodeJS.ProcessEnv): void {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. See .env.example.`
    );
  }
}

/** Adds the settings from the environment to app.json. */
export default function createConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  assertRequiredVariables(process.env);
  const mapsOptions = {
    iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  };
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', mapsOptions]],
  };
}
