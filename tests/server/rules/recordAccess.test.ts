import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { COLLECTION_NAMES } from '@/lib/domain/records/collections';
import { setUpRulesEnvironment } from '@/tests/helpers/rulesEnvironment';
import {
  createRecordDocument,
  createTombstoneDocument,
  OWNER_ID,
} from '@/tests/helpers/sync/createRecordDocument';
import { SAMPLE_TIME } from '@/tests/helpers/sync/sampleRecords';

const { connectAs, connectSignedOut, seedDocuments } = setUpRulesEnvironment(
  'demo-rules-record-access'
);

let id;
beforeEach(() => {
  id = randomUUID();
});

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const getReference = (firestore) =>
    firestore.doc(`users/${OWNER_ID}/${collection}/${id}`);
  const createEdit = () => ({
    ...createRecordDocument(collection, id),
    updatedAt: SAMPLE_TIME + 1,
  });

  let reference;
  beforeEach(() => {
    reference = getReference(connectAs(OWNER_ID));
    return reference.set(createRecordDocument(collection, id));
  });

  it('allows the owner to read', async () => {
    await assertSucceeds(reference.get());
    await assertSucceeds(reference.parent.orderBy('syncedAt').get());
  });

  it('allows the owner to write a newer version', () =>
    assertSucceeds(reference.set(createEdit())));

  it('allows the owner to write a tombstone', () =>
    assertSucceeds(reference.set(createTombstoneDocument(id))));

  it('denies deleting the document', () => assertFails(reference.delete()));

  describe.each([
    ['another user', () => connectAs('other-user')],
    ['a signed-out client', connectSignedOut],
  ])('%s', (_, connect) => {
    it('cannot read', async () => {
      await assertFails(getReference(connect()).get());
      await assertFails(getReference(connect()).parent.get());
    });

    it('cannot write', async () => {
      await assertFails(getReference(connect()).set(createEdit()));
      await assertFails(
        getReference(connect())
          .parent.doc('new')
          .set(createRecordDocument(collection, 'new'))
      );
    });
  });
});

describe('a new version of a record', () => {
  let reference;
  beforeEach(() => {
    reference = connectAs(OWNER_ID).doc(`users/${OWNER_ID}/hatches/${id}`);
    return reference.set(createRecordDocument('hatches', id));
  });

  it.each([
    ['an older updatedAt', { updatedAt: SAMPLE_TIME - 1 }],
    ['the same updatedAt', { updatedAt: SAMPLE_TIME }],
    ['a client time in syncedAt', { syncedAt: new Date(SAMPLE_TIME) }],
    ["another user's userId", { userId: 'other-user' }],
    ["an id other than the document's", { id: 'other' }],
    ['content beside deletedAt', { deletedAt: SAMPLE_TIME }],
  ])('is denied with %s', (_, changes) =>
    assertFails(
      reference.set({
        ...createRecordDocument('hatches', id),
        updatedAt: SAMPLE_TIME + 1,
        ...changes,
      })
    )
  );
});

describe('the state of the account', () => {
  const writeCatch = (userId) =>
    connectAs(userId)
      .doc(`users/${userId}/catches/${id}`)
      .set({ ...createRecordDocument('catches', id), userId });
  const readCatches = (userId) =>
    connectAs(userId).collection(`users/${userId}/catches`).get();

  it('does not restrict an expired subscriber', async () => {
    await seedDocuments({
      'users/expired': { subStatus: 'expired', subExpiresAt: 1 },
    });

    await assertSucceeds(writeCatch('expired'));
    await assertSucceeds(readCatches('expired'));
  });

  it('denies a deleted user', async () => {
    await seedDocuments({ 'deletedAccounts/deleted': {} });

    await assertFails(writeCatch('deleted'));
    await assertFails(readCatches('deleted'));
  });
});

it.each(['kitGrants', 'rateLimits'])(
  'denies the owner the server-only subcollection %s',
  async (collection) => {
    const reference = connectAs(OWNER_ID).doc(
      `users/${OWNER_ID}/${collection}/${id}`
    );

    await assertFails(reference.get());
    await assertFails(reference.set(createTombstoneDocument(id)));
  }
);
