import { getDraftKey, LOCAL_OWNER_ID } from '@/lib/storage/storageKeys';
import {
  createDevice,
  PHOTO_BYTES,
  USER_ID,
} from '@/tests/helpers/sync/createDevice';

const OTHER_USER_ID = 'angler-10';

let device;
const openOwner = (ownerId) => device.records.getState().openOwner(ownerId);
const wipeOwner = (ownerId) => device.records.getState().wipeOwner(ownerId);

describe('records saved before sign-in', () => {
  beforeEach(async () => {
    device = await createDevice({ ownerId: LOCAL_OWNER_ID });
    await device.saveCatchWithPhoto('photo-1');
  });

  it('stay local and count as pending', async () => {
    await device.syncNow();

    expect(device.listPendingItems()).toMatchObject([
      { record: { syncState: 'local' } },
    ]);
  });

  it('leave the queue when deleted', async () => {
    await device.deleteCatch();

    expect(device.listPendingItems()).toEqual([]);
  });

  it('join the first account and sync with their photos', async () => {
    await openOwner(USER_ID);
    await device.syncNow();

    expect(device.getCatch()).toMatchObject({
      userId: USER_ID,
      syncState: 'synced',
    });
    expect(await device.mediaStore.get('photo-1')).toEqual(PHOTO_BYTES);
  });

  it('do not join a second account', async () => {
    await openOwner(USER_ID);
    await openOwner(OTHER_USER_ID);

    expect(device.listCatches()).toEqual([]);
  });

  it.each(['multiSet', 'multiRemove'])(
    'join exactly once when %s fails during sign-in',
    async (method) => {
      jest
        .spyOn(device.storage, method)
        .mockRejectedValueOnce(new Error('disk I/O error'));
      await openOwner(USER_ID);

      device = await device.restartApp();

      expect(device.listCatches()).toHaveLength(1);
      await openOwner(LOCAL_OWNER_ID);
      expect(device.listCatches()).toEqual([]);
    }
  );
});

describe('switching owner', () => {
  beforeEach(async () => {
    device = await createDevice();
    await device.saveCatch();
  });

  it("hides the previous owner's records before the load completes", () => {
    void openOwner(OTHER_USER_ID);

    expect(device.listCatches()).toEqual([]);
  });

  it('keeps pending records until their owner signs in again', async () => {
    await openOwner(LOCAL_OWNER_ID);
    await openOwner(USER_ID);

    expect(device.getCatch().syncState).toBe('pending');
  });

  it('commits a save in progress to the owner who made it', async () => {
    await Promise.all([
      device.saveCatch({ id: 'catch-2' }),
      openOwner(OTHER_USER_ID),
    ]);
    expect(device.listCatches()).toEqual([]);

    await openOwner(USER_ID);
    expect(device.listCatches()).toHaveLength(2);
  });

  it('applies a save made during the load on top of the stored records', async () => {
    await openOwner(LOCAL_OWNER_ID);

    await Promise.all([
      openOwner(USER_ID),
      device.saveCatch({ id: 'catch-2' }),
    ]);

    expect(device.listCatches()).toHaveLength(2);
  });
});

describe('wipeOwner', () => {
  beforeEach(async () => {
    device = await createDevice();
    await device.saveCatchWithPhoto('photo-1');
  });

  it('deletes every key and photo of the owner', async () => {
    await device.storage.setItem(getDraftKey(USER_ID, 'catch'), '{}');

    await wipeOwner(USER_ID);

    expect(device.listCatches()).toEqual([]);
    expect(await device.storage.getAllKeys()).toEqual(['formatVersion']);
    expect(await device.files.listFiles('photos')).toEqual([]);
  });

  it("keeps another owner's records and photos", async () => {
    await openOwner(OTHER_USER_ID);
    await device.saveCatchWithPhoto('photo-2');

    await wipeOwner(USER_ID);

    expect((await device.restartApp()).listCatches()).toHaveLength(1);
    expect(await device.files.listFiles('photos')).toEqual([
      'photos/photo-2.jpg',
    ]);
  });

  it('discards a response that arrives after the wipe', async () => {
    const { writeRecords } = device.remoteRecords;
    jest
      .spyOn(device.remoteRecords, 'writeRecords')
      .mockImplementation(async (userId, entries) => {
        await writeRecords(userId, entries);
        await wipeOwner(USER_ID);
      });

    await device.syncNow();

    expect(await device.storage.getAllKeys()).toEqual(['formatVersion']);
  });
});

describe('a draft written before sign-in', () => {
  const getDraft = (ownerId) =>
    device.storage.getItem(getDraftKey(ownerId, 'catch'));

  beforeEach(async () => {
    device = await createDevice({ ownerId: LOCAL_OWNER_ID });
    await device.storage.setItem(
      getDraftKey(LOCAL_OWNER_ID, 'catch'),
      '{"note":"Tailout"}'
    );
    await openOwner(USER_ID);
  });

  it('joins the account', async () => {
    expect(await getDraft(USER_ID)).toBe('{"note":"Tailout"}');
  });

  it('is not left for the next signed-out user', async () => {
    expect(await getDraft(LOCAL_OWNER_ID)).toBeNull();
  });
});
