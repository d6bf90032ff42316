import { readFileSync, statSync } from 'node:fs';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = '.cache/release/export';
const BYTES_PER_MB = 1_000_000;

function readJson(path) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

function getSizeMb(path) {
  return statSync(`${OUTPUT_DIRECTORY}/${path}`).size / BYTES_PER_MB;
}

beforeAll(() => {
  runExpo([
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    'true',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ]);
}, 1_800_000);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let metadata;
  let sourcePaths;

  beforeAll(() => {
    metadata = readJson('metadata.json').fileMetadata[platform];
    sourcePaths = readJson(`${metadata.bundle}.map`).sources;
  });

  test('has the device services', () => {
    expect(sourcePaths).toContain(
      '/lib/services/device/createDeviceServices.ts'
    );
  });

  test('has no development, test or server code', () => {
    expect(
      sourcePaths.filter((path) =>
        /^\/(dev|tests|tools|functions)\/|@litertjs/.test(path)
      )
    ).toEqual([]);
  });

  test('has one copy of @firebase/app', () => {
    expect(
      sourcePaths.filter((path) => path.includes('/@firebase/app/'))
    ).toHaveLength(1);
  });

  test('is at most 8 MB of Hermes bytecode', () => {
    expect(metadata.bundle).toMatch(/\.hbc$/);
    expect(getSizeMb(metadata.bundle)).toBeLessThanOrEqual(8);
  });

  test('has the model', () => {
    expect(metadata.assets.filter(({ ext }) => ext === 'tflite')).toHaveLength(
      1
    );
  });

  test('has at most 45 MB of assets', () => {
    expect(
      metadata.assets.reduce((sum, { path }) => sum + getSizeMb(path), 0)
    ).toBeLessThanOrEqual(45);
  });
});
