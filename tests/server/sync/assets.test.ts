import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ZodError } from 'zod';

import { createTestUser } from '@/dev/server/createTestUser';
import { adminFirestore } from '@/dev/server/emulatorAdmin';
import { computeSha256 } from '@/functions/src/shared/computeSha256';
import { downloadAsset } from '@/lib/api/assets';
import { getChunkPath } from '@/lib/domain/asset';
import { connectTestUser } from '@/tests/helpers/sync/connectTestUser';
import { publishAsset } from '@/tools/admin/publishAsset';
import { publishCatalogVideos } from '@/tools/admin/publishCatalogVideos';

jest.mock('expo-crypto', () =>
  jest.requireActual('@/tests/helpers/expoCryptoMock')
);

let firestore;
beforeAll(async () => {
  ({ firestore } = await connectTestUser());
});

describe('an asset of two chunks', () => {
  let bytes;
  let sha256;
  beforeEach(async () => {
    bytes = randomBytes(900_100);
    sha256 = await publishAsset(adminFirestore, bytes, { isPaid: false });
  });

  it('downloads unchanged', async () => {
    expect(bytes.equals(await downloadAsset(firestore, sha256))).toBe(true);
  });

  it('is rejected when a chunk is truncated', async () => {
    await adminFirestore
      .doc(getChunkPath(sha256, 1))
      .set({ bytes: bytes.subarray(900_000, -1) });

    await expect(downloadAsset(firestore, sha256)).rejects.toThrow(
      `expected ${sha256}`
    );
  });

  it('is rejected when a chunk is missing', async () => {
    await adminFirestore.doc(getChunkPath(sha256, 0)).delete();

    await expect(downloadAsset(firestore, sha256)).rejects.toThrow(ZodError);
  });
});

describe('the video of a paid tutorial', () => {
  const video = randomBytes(100);
  const sha256 = computeSha256(video);
  const tutorial = { id: 'albright', mediaUrl: `asset:${sha256}`, free: false };

  let videoDirectory;
  beforeAll(async () => {
    videoDirectory = await mkdtemp(path.join(tmpdir(), 'riseform-videos-'));
    await writeFile(path.join(videoDirectory, 'albright.mp4'), video);
    await publishCatalogVideos(adminFirestore, [tutorial], videoDirectory);
  });
  afterAll(() => rm(videoDirectory, { recursive: true }));

  it('downloads for a subscriber', async () => {
    const subscriber = await connectTestUser(
      await createTestUser('subscriber')
    );

    expect(
      video.equals(await downloadAsset(subscriber.firestore, sha256))
    ).toBe(true);
  });

  it('is refused without a subscription', () =>
    expect(downloadAsset(firestore, sha256)).rejects.toMatchObject({
      code: 'permission-denied',
    }));

  it('fails to publish when its file does not match mediaUrl', async () => {
    const tutorials = [{ ...tutorial, mediaUrl: `asset:${'0'.repeat(64)}` }];

    await expect(
      publishCatalogVideos(adminFirestore, tutorials, videoDirectory)
    ).rejects.toThrow(`has SHA-256 ${sha256}`);
  });
});
