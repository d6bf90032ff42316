const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const ROOT_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };
const IGNORED_DIRECTORIES = [
  '<rootDir>/.cache',
  '<rootDir>/(dev/|functions/)?dist',
];

/** Packages that publish only ES modules. */
const ESM_PACKAGES =
  'p-limit|p-timeout|yocto-queue|d3-|internmap|@litertjs/[^/]+/dist';
/** Packages whose React Native build needs Babel. */
const NATIVE_PACKAGES =
  '@?react-native|@?expo|@react-navigation|@?firebase|@gorhom|@shopify|nativewind|standard-navigation|([^/]+/node_modules/)?uuid';

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    moduleNameMapper: ROOT_ALIAS,
    modulePathIgnorePatterns: IGNORED_DIRECTORIES,
    setupFiles: [
      '<rootDir>/dev/server/emulatorEnvironment.ts',
      '<rootDir>/tests/helpers/disableKeepAlive.ts',
    ],
    transform: { '\\.m?[jt]sx?$': '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
  };
}

function createPhoneProject(
  displayName,
  testMatch,
  { watchPlugins, ...preset }
) {
  return {
    ...preset,
    preset: 'jest-expo',
    displayName,
    testMatch,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'node'],
    moduleNameMapper: ROOT_ALIAS,
    modulePathIgnorePatterns: IGNORED_DIRECTORIES,
    setupFilesAfterEnv: ['<rootDir>/tests/helpers/setupPhoneTests.ts'],
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES}|${NATIVE_PACKAGES})`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
  };
}

const PHONE_TESTS = [
  '<rootDir>/tests/{acceptance,device,screens}/**/*.test.{ts,tsx}',
];

module.exports = {
  testTimeout: 180_000,
  // The Firebase clients and the query cache keep timers running.
  forceExit: true,
  projects: [
    createNodeProject('unit', ['<rootDir>/tests/unit/**/*.test.ts']),
    createNodeProject('server', ['<rootDir>/tests/server/**/*.test.ts']),
    createNodeProject('release', ['<rootDir>/tests/release/**/*.test.ts']),
    createNodeProject('recorded', ['<rootDir>/tests/recorded/**/*.test.ts']),
    createPhoneProject(
      'recorded-screens',
      ['<rootDir>/tests/recorded/**/*.test.tsx'],
      getIOSPreset()
    ),
    createPhoneProject('ios', PHONE_TESTS, getIOSPreset()),
    createPhoneProject('android', PHONE_TESTS, getAndroidPreset()),
  ],
};
