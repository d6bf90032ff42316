import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

/** Metro caches inlined settings, so a real build must not share this cache. */
const TEMPORARY_DIRECTORY = path.resolve('.cache/release/tmp');

export const BUILD_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-test-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-test',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'release-test-app',
  EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: 'release-test-ios-maps-key',
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: 'release-test-android-maps-key',
};

/** Runs the Expo CLI as a release build does, outside Jest's environment. */
export function runExpo(commandArguments, settings = BUILD_SETTINGS) {
  mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
  const env = {
    ...process.env,
    ...settings,
    NODE_ENV: 'production',
    EXPO_NO_DOTENV: '1',
    CI: '1',
    TMPDIR: TEMPORARY_DIRECTORY,
    JEST_WORKER_ID: undefined,
  };
  execFileSync('npx', ['expo', ...commandArguments], {
    env,
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
