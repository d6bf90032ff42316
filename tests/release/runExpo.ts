import { execFileSync } from 'node:child_process';

export const BUILD_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-test-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-test',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'release-test-app',
  EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: 'release-test-ios-maps-key',
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: 'release-test-android-maps-key',
};

/** Runs the Expo CLI as a release build does, outside Jest's environment. */
export function runExpo(commandArguments, settings = BUILD_SETTINGS) {
  const env = {
    ...process.env,
    ...settings,
    NODE_ENV: 'production',
    EXPO_NO_DOTENV: '1',
    CI: '1',
    JEST_WORKER_ID: undefined,
  };
  execFileSync('npx', ['expo', ...commandArguments], {
    env,
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
