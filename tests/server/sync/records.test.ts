import { createTestUser } from '@/dev/server/createTestUser';
import { adminFirestore } from '@/dev/server/emulatorAdmin';
import { createRemoteRecords } from '@/lib/api/records';
import { COLLECTION_NAMES } from '@/lib/domain/records/collections';
import { connectTestUser } from '@/tests/helpers/sync/connectTestUser';
import { assertConvergence } from '@/tests/helpers/sync/convergenceProperty';
import { createDevice, syncInOrder } from '@/tests/helpers/sync/createDevice';
import {
  createCatchInputs,
  SAMPLE_RECORDS,
} from '@/tests/helpers/sync/sampleRecords';

async function createBackend() {
  const user = await createTestUser('free');
  const { firestore } = await connectTestUser(user);
  return {
    server: createRemoteRecords(firestore),
    userId: user.account.userId,
  };
}

describe('two devices and Firestore', () => {
  let userId;
  let first;
  let second;
  beforeEach(async () => {
    const backend = await createBackend();
    userId = backend.userId;
    first = await createDevice({
      ownerId: userId,
      remoteRecords: backend.server,
    });
    second = await createDevice({
      ownerId: userId,
      remoteRecords: backend.server,
    });
  });

  it('exchange a record of every collection unchanged', async () => {
    const inputs = COLLECTION_NAMES.map((collection) => ({
      collection,
      fields: SAMPLE_RECORDS[collection],
    }));
    await first.records.getState().saveRecords(inputs);

    await syncInOrder(first, second);

    for (const { collection, fields } of inputs) {
      expect(second.getPartition().listRecords(collection)).toMatchObject([
        { ...fields, syncState: 'synced' },
      ]);
    }
  });

  it('skip no record where a page ends inside a batch with one syncedAt', async () => {
    await first.saveCatch({ id: 'earlier-catch' });
    await first.syncNow();
    await first.records.getState().saveRecords(createCatchInputs(200));

    await syncInOrder(first, second);

    expect(second.listCatches()).toHaveLength(201);
  });

  it('read no record when nothing has changed', async () => {
    await first.saveCatch();
    await first.syncNow();
    const readChanges = jest.spyOn(first.remoteRecords, 'readChanges');

    await first.syncNow();

    const pages = await Promise.all(
      readChanges.mock.results.map(({ value }) => value)
    );
    expect(pages).toEqual(COLLECTION_NAMES.map(() => []));
  });

  it('fail only the record that the rules refuse', async () => {
    await first.saveCatch();
    const record = { ...first.getCatch(), id: 'catch-2', lengthMm: 5000 };
    await first.records
      .getState()
      .runTransaction(() => [
        { type: 'setRecord', collection: 'catches', record },
      ]);

    await first.syncNow();

    expect(first.listCatches().map(({ syncState }) => syncState)).toEqual([
      'synced',
      'failed',
    ]);
  });

  it('report a refusal for a deleted account', async () => {
    await adminFirestore.doc(`deletedAccounts/${userId}`).set({});

    await first.syncNow();

    expect(first.sync.getState().failure).toBe('refused');
  });
});

it('converges on the last write in 10 random fault schedules', () =>
  assertConvergence(createBackend, 10));
