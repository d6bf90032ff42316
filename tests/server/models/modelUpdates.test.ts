import { readFileSync } from 'node:fs';

import { loadModelBytes } from '@/functions/src/secondOpinion/inference/nodeModelRuntime';
import { computeSha256 } from '@/functions/src/shared/computeSha256';
import { bundledManifest } from '@/lib/classifier/bundledManifest';
import { getChunkPath } from '@/lib/domain/asset';
import { getModelPath } from '@/lib/models/installedModel';
import { loadClassifier } from '@/lib/models/loadClassifier';
import { updateModel } from '@/lib/models/updateModel';
import { connectEmptyProject } from '@/tests/helpers/connectEmptyProject';
import { createMemoryFileStore } from '@/tests/helpers/memoryFileStore';
import { createMemoryStorage } from '@/tests/helpers/memoryStorage';
import { publishModelFiles } from '@/tools/admin/publishModelFiles';
import { MODEL_PATH } from '@/tools/classifier/paths';

jest.mock('expo-crypto', () =>
  jest.requireActual('@/tests/helpers/expoCryptoMock')
);

const MODEL_BYTES = readFileSync(MODEL_PATH);
const INVALID_BYTES = Buffer.from('not a model');

let adminFirestore;
let services;

// Each test has its own project, so that no other suite downloads its model.
beforeEach(() => {
  const project = connectEmptyProject();
  adminFirestore = project.adminFirestore;

  const files = createMemoryFileStore();
  const readModel = async (uri) =>
    uri === MODEL_PATH
      ? MODEL_BYTES
      : files.readFile(uri.replace('file:///documents/', ''));
  services = {
    files,
    firebase: { firestore: project.firestore },
    getBundledModelUri: async () => MODEL_PATH,
    modelRuntime: {
      loadModel: jest.fn(async (uri) =>
        loadModelBytes(new Uint8Array(await readModel(uri)))
      ),
    },
    storage: createMemoryStorage(),
  };
});

async function publishModel(bytes, changes = {}) {
  const sha256 = computeSha256(bytes);
  const manifest = {
    ...bundledManifest,
    version: bundledManifest.version + 1,
    sha256,
    ...changes,
  };
  await publishModelFiles(adminFirestore, bytes, manifest);
  return manifest;
}

async function getLoadedModelUri() {
  await loadClassifier(services);
  return services.modelRuntime.loadModel.mock.lastCall[0];
}

test('a newer model replaces the bundled one', async () => {
  const manifest = await publishModel(MODEL_BYTES);

  await updateModel(services);

  expect(await getLoadedModelUri()).toContain(getModelPath(manifest));
});

test('a model that is not newer is not downloaded', async () => {
  await publishModel(INVALID_BYTES, { version: bundledManifest.version });

  await updateModel(services);

  expect(services.modelRuntime.loadModel).not.toHaveBeenCalled();
});

test('a truncated download leaves the current model working', async () => {
  const { sha256 } = await publishModel(INVALID_BYTES);
  await adminFirestore
    .doc(getChunkPath(sha256, 0))
    .set({ bytes: INVALID_BYTES.subarray(0, 4) });

  await expect(updateModel(services)).rejects.toThrow('SHA-256');

  expect(await getLoadedModelUri()).toBe(MODEL_PATH);
});

test('a model whose tensors do not match its labels leaves the current model working', async () => {
  await publishModel(MODEL_BYTES, { labels: bundledManifest.labels.slice(1) });

  await updateModel(services);

  expect(await getLoadedModelUri()).toBe(MODEL_PATH);
});

test('a rejected model is deleted and not downloaded again', async () => {
  await publishModel(INVALID_BYTES);

  await updateModel(services);
  await updateModel(services);

  expect(await services.files.listFiles('models')).toEqual([]);
  expect(services.modelRuntime.loadModel).toHaveBeenCalledTimes(1);
});

test('a downloaded model is deleted once the bundled one is as new', async () => {
  const downloadedManifest = { ...bundledManifest, sha256: '0'.repeat(64) };
  await services.files.writeFile(getModelPath(downloadedManifest), MODEL_BYTES);
  await services.storage.setItem(
    'model',
    JSON.stringify({ downloadedManifest })
  );

  await updateModel(services);

  expect(await services.files.listFiles('models')).toEqual([]);
});

test('a missing downloaded file leaves the bundled model working', async () => {
  const downloadedManifest = {
    ...bundledManifest,
    version: bundledManifest.version + 1,
  };
  await services.storage.setItem(
    'model',
    JSON.stringify({ downloadedManifest })
  );

  expect(await getLoadedModelUri()).toBe(MODEL_PATH);
});

test('publishing refuses a file that does not match its manifest', async () => {
  await expect(
    publishModelFiles(adminFirestore, INVALID_BYTES, bundledManifest)
  ).rejects.toThrow('the manifest expects');
});

test('publishing refuses a version that is already published', async () => {
  await publishModel(INVALID_BYTES);

  await expect(publishModel(INVALID_BYTES)).rejects.toThrow('must be greater');
});
