import { createTestUser } from '@/dev/server/createTestUser';
import { adminFirestore } from '@/dev/server/emulatorAdmin';
import { requestSecondOpinion } from '@/lib/api/model';
import { MAX_PHOTO_BYTE_COUNT } from '@/lib/domain/records/fields';
import { setRequestCount } from '@/tests/helpers/setRequestCount';
import { connectTestUser } from '@/tests/helpers/sync/connectTestUser';
import { loadNymphPhoto } from '@/tests/helpers/testPhotos';

async function sendPhoto(user, jpeg) {
  const { functions } = await connectTestUser(user);
  return requestSecondOpinion(
    functions,
    jpeg ?? (await loadNymphPhoto().toBuffer())
  );
}

describe('for a subscriber', () => {
  let user;
  let result;

  beforeAll(async () => {
    user = await createTestUser('subscriber');
    result = await sendPhoto(user);
  });

  test('identifies the photo', () => {
    expect(result.candidates[0]).toMatchObject({
      insectId: 'mayfly',
      stage: 'nymph',
    });
  });

  test("adds only the request count to the user's data", async () => {
    const { userId } = user.account;
    const collections = await adminFirestore
      .doc(`users/${userId}`)
      .listCollections();
    const media = await adminFirestore
      .collection('media')
      .where('userId', '==', userId)
      .get();

    expect(collections.map(({ id }) => id)).toEqual([
      'kitGrants',
      'rateLimits',
    ]);
    expect(media.size).toBe(0);
  });

  test.each([
    ['not a JPEG', async () => Buffer.from('text')],
    ['too small', () => loadNymphPhoto().resize(8).toBuffer()],
    [
      'too large',
      async () =>
        Buffer.concat([
          await loadNymphPhoto().toBuffer(),
          Buffer.alloc(MAX_PHOTO_BYTE_COUNT),
        ]),
    ],
  ])('refuses a file that is %s', async (_, createFile) => {
    await expect(sendPhoto(user, await createFile())).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });
});

test('refuses a request without a user', async () => {
  await expect(sendPhoto(undefined)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test.each(['free', 'expired'])('refuses a user who is %s', async (kind) => {
  await expect(sendPhoto(await createTestUser(kind))).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
});

test('refuses the 21st request in an hour', async () => {
  const user = await createTestUser('subscriber');
  await setRequestCount(user.account.userId, 'secondOpinion', 20);

  await expect(sendPhoto(user)).rejects.toMatchObject({
    code: 'functions/resource-exhausted',
  });
});
