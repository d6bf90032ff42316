import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const MODEL_PATH = path.join(
  ROOT_DIRECTORY,
  'assets/model/classifier.tflite'
);
export const MANIFEST_PATH = path.join(
  ROOT_DIRECTORY,
  'assets/model/manifest.json'
);
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/classifier');
export const DEFAULT_PHOTO_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  '../shared/photos'
);
