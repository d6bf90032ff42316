import { createTestUser } from '@/dev/server/createTestUser';
import { adminAuth, adminFirestore } from '@/dev/server/emulatorAdmin';
import { finishAccountDeletions } from '@/functions/src/account';
import { deleteRemoteAccount, isAccountDeleted } from '@/lib/api/account';
import { exchangeAppleCode } from '@/lib/api/signIn';
import { authorizeAtProvider } from '@/tests/helpers/authorizeAtProvider';
import { connectTestUser } from '@/tests/helpers/sync/connectTestUser';

/** Creates a signed-in user with a document in each location that holds user data. */
async function createUserWithData() {
  const user = await createTestUser('guide');
  const { userId, email } = user.account;
  const documents = {
    [`users/${userId}/catches/catch-1`]: { userId },
    [`users/${userId}/kitGrants/grant-1`]: {},
    [`media/${userId}:photo-1`]: { userId },
    [`guideReports/${userId}`]: { reporterId: userId },
    [`subscriptions/${userId}`]: { userId },
  };
  for (const [path, fields] of Object.entries(documents)) {
    await adminFirestore.doc(path).set(fields);
  }
  const paths = [`users/${userId}`, ...Object.keys(documents)];
  return { userId, email, paths, ...(await connectTestUser(user)) };
}

async function listExistingPaths({ paths }) {
  const snapshots = await adminFirestore.getAll(
    ...paths.map((path) => adminFirestore.doc(path))
  );
  return snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path);
}

let user;
beforeEach(async () => {
  user = await createUserWithData();
});

describe('deleteAccount', () => {
  it('removes the profile, records, photos, reports and subscriptions', async () => {
    await deleteRemoteAccount(user.functions, user.userId);

    expect(await listExistingPaths(user)).toEqual([]);
  });

  it('removes the Auth user', async () => {
    await deleteRemoteAccount(user.functions, user.userId);

    await expect(adminAuth.getUser(user.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('leaves a marker for other devices', async () => {
    await deleteRemoteAccount(user.functions, user.userId);

    expect(await isAccountDeleted(user.firestore, user.userId)).toBe(true);
  });

  it("keeps another user's data", async () => {
    const otherUser = await createUserWithData();

    await deleteRemoteAccount(user.functions, user.userId);

    expect(await listExistingPaths(otherUser)).toEqual(otherUser.paths);
  });

  it('accepts a retry after a lost response', async () => {
    await deleteRemoteAccount(user.functions, user.userId);

    await expect(
      deleteRemoteAccount(user.functions, user.userId)
    ).resolves.toBeUndefined();
  });

  it("refuses another user's ID", async () => {
    const otherUser = await createUserWithData();

    await expect(
      deleteRemoteAccount(user.functions, otherUser.userId)
    ).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  it('refuses a caller who is not signed in', async () => {
    await user.auth.signOut();

    await expect(
      deleteRemoteAccount(user.functions, user.userId)
    ).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });

  it('revokes the Apple authorization', async () => {
    const { code } = await authorizeAtProvider('apple', user.email);
    await exchangeAppleCode(user.functions, code);

    await deleteRemoteAccount(user.functions, user.userId);

    // Apple sends `user` only to an app that is not authorized yet.
    expect(await authorizeAtProvider('apple', user.email)).toHaveProperty(
      'user'
    );
  });
});

describe('finishAccountDeletions', () => {
  let marker;
  beforeEach(async () => {
    marker = adminFirestore.doc(`deletedAccounts/${user.userId}`);
    await marker.set({ cleanupDueAt: 0 });
  });
  afterEach(() => jest.restoreAllMocks());

  it('completes a deletion that stopped after the marker', async () => {
    await finishAccountDeletions.run();

    expect(await listExistingPaths(user)).toEqual([]);
  });

  it('keeps the marker of a completed deletion, with no cleanup due', async () => {
    await finishAccountDeletions.run();

    expect((await marker.get()).data()).toEqual({});
  });

  it('repeats a failed deletion in its next run', async () => {
    jest
      .spyOn(adminAuth, 'deleteUser')
      .mockRejectedValueOnce(new Error('Unavailable'));
    await expect(finishAccountDeletions.run()).rejects.toThrow('Unavailable');

    await finishAccountDeletions.run();

    expect(await listExistingPaths(user)).toEqual([]);
  });
});
