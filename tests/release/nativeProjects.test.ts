import { cpSync, readFileSync, rmSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

import { BUILD_SETTINGS, runExpo } from './runExpo';

/** Prebuild rewrites package.json, so it runs on a copy of its inputs. */
const PROJECT_DIRECTORY = '.cache/release/prebuild';
const INPUT_PATHS = [
  'package.json',
  'app.json',
  'app.config.ts',
  'plugins',
  'assets/branding',
];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Riseform/Info.plist';

function readProjectFile(path) {
  return readFileSync(`${PROJECT_DIRECTORY}/${path}`, 'utf8');
}

beforeAll(() => {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const path of INPUT_PATHS)
    cpSync(path, `${PROJECT_DIRECTORY}/${path}`, { recursive: true });
  runExpo(['prebuild', PROJECT_DIRECTORY, '--no-install']);
}, 600_000);

test('a missing required setting fails the build by name', () => {
  const settings = { ...BUILD_SETTINGS, EXPO_PUBLIC_FIREBASE_APP_ID: '' };

  expect(() =>
    runExpo(['prebuild', PROJECT_DIRECTORY, '--no-install'], settings)
  ).toThrow('Missing environment variables: EXPO_PUBLIC_FIREBASE_APP_ID.');
});

test('Android requests only the permissions in use', async () => {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    `${PROJECT_DIRECTORY}/${MANIFEST_PATH}`
  );

  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) =>
      attributes['android:name'].replace('android.permission.', '')
    );

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('iOS explains each permission in use in its own words', () => {
  const descriptions = readProjectFile(INFO_PLIST_PATH).matchAll(
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>Riseform /g
  );

  expect([...descriptions].map(([, name]) => name)).toEqual([
    'Camera',
    'LocationWhenInUse',
    'PhotoLibrary',
  ]);
});

test('iOS requests neither the microphone nor background location', () => {
  expect(readProjectFile(INFO_PLIST_PATH)).not.toMatch(
    /NSMicrophone|NSLocationAlways/
  );
});

test("Android's AsyncStorage limit is raised", () => {
  expect(readProjectFile('android/gradle.properties')).toContain(
    'AsyncStorage_db_size_in_MB=512'
  );
});

describe.each([
  [MANIFEST_PATH, BUILD_SETTINGS.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY],
  [INFO_PLIST_PATH, BUILD_SETTINGS.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY],
])('%s', (path, mapsKey) => {
  test('has its Maps key', () => {
    expect(readProjectFile(path)).toContain(mapsKey);
  });

  test('registers the link scheme', () => {
    expect(readProjectFile(path)).toMatch(/[">]riseform["<]/);
  });
});
