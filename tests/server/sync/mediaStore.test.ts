import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { getMockServerUrl } from '@/dev/config';
import { createFakeMediaStore } from '@/dev/fakes/createFakeMediaStore';
import { createTestUser } from '@/dev/server/createTestUser';
import { createMediaStore } from '@/lib/api/media';
import { MAX_PHOTO_BYTE_COUNT } from '@/lib/domain/records/fields';
import { connectTestUser } from '@/tests/helpers/sync/connectTestUser';

async function connectMediaStore(user) {
  return createMediaStore((await connectTestUser(user)).functions);
}

function createImage(width = 1600) {
  return sharp({
    create: { width, height: 16, channels: 3, background: 'olive' },
  });
}

/** A JPEG decoder ignores the zero bytes after the end marker. */
async function createJpeg(byteCount = 2000) {
  return new Uint8Array(
    Buffer.concat([await createImage().jpeg().toBuffer()], byteCount)
  );
}

let mediaStore;
let key;
beforeAll(async () => {
  mediaStore = await connectMediaStore(await createTestUser('free'));
});
beforeEach(() => {
  key = randomUUID();
});

describe.each([
  ['the Cloud Function store', () => mediaStore],
  ['the development fake', () => createFakeMediaStore(getMockServerUrl())],
])('%s', (_, getStore) => {
  it('returns a photo of the maximum size unchanged', async () => {
    const jpeg = await createJpeg(MAX_PHOTO_BYTE_COUNT);

    await getStore().put(key, jpeg);

    expect(Buffer.compare(await getStore().get(key), jpeg)).toBe(0);
  });

  it('returns null after a removal', async () => {
    await getStore().put(key, await createJpeg());

    await getStore().remove(key);

    expect(await getStore().get(key)).toBeNull();
  });

  it('ignores the removal of an unknown key', () =>
    expect(getStore().remove(key)).resolves.toBeUndefined());

  it('restores a removed photo', async () => {
    const jpeg = await createJpeg();
    await getStore().put(key, jpeg);
    await getStore().remove(key);

    await getStore().restore(key);

    expect(await getStore().get(key)).toEqual(jpeg);
  });

  it('ignores the restoration of an unknown key', () =>
    expect(getStore().restore(key)).resolves.toBeUndefined());
});

it('stores a photo without its EXIF and with the same pixels', async () => {
  const jpeg = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();

  await mediaStore.put(key, jpeg);

  const stored = sharp(await mediaStore.get(key));
  expect((await stored.metadata()).exif).toBeUndefined();
  expect(await stored.raw().toBuffer()).toEqual(
    await sharp(jpeg).raw().toBuffer()
  );
});

describe('access', () => {
  it('requires an ID token', async () => {
    const signedOutStore = await connectMediaStore();

    await expect(signedOutStore.get(key)).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  it("keeps a user from reading, replacing or removing another user's photo", async () => {
    const jpeg = await createJpeg();
    await mediaStore.put(key, jpeg);
    const otherStore = await connectMediaStore(await createTestUser('free'));

    expect(await otherStore.get(key)).toBeNull();
    await otherStore.put(key, await createJpeg(3000));
    await otherStore.remove(key);

    expect(await mediaStore.get(key)).toEqual(jpeg);
  });
});

describe('validation', () => {
  it.each([
    ['text', async () => Buffer.from('not an image'), 'is not a JPEG'],
    ['a PNG', () => createImage().png().toBuffer(), 'is not a JPEG'],
    [
      'one byte too many',
      () => createJpeg(MAX_PHOTO_BYTE_COUNT + 1),
      'more than 900000 bytes',
    ],
    [
      'a side of 1,601 pixels',
      () => createImage(1601).jpeg().toBuffer(),
      'longer than 1600 pixels',
    ],
  ])('refuses %s', async (_, createBytes, expectedMessage) => {
    await expect(
      mediaStore.put(key, await createBytes())
    ).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      message: expect.stringContaining(expectedMessage),
    });
  });

  it('refuses a key that contains a path separator', () =>
    expect(mediaStore.get('a/b')).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    }));
});
