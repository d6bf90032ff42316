import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
} from '@/lib/domain/records/collections';
import { setUpRulesEnvironment } from '@/tests/helpers/rulesEnvironment';
import {
  createRecordDocument,
  OWNER_ID,
} from '@/tests/helpers/sync/createRecordDocument';
import { createPhotoFields } from '@/tests/helpers/sync/sampleRecords';

import { BOUNDARY_VALUES } from './recordFieldCases';

const VALUES_OF_EACH_TYPE = [null, 7, 'text', []];

const { connectAs } = setUpRulesEnvironment('demo-rules-record-fields');

let firestore;
beforeAll(() => {
  firestore = connectAs(OWNER_ID);
});

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const schema = RECORD_SCHEMAS[collection];
  const fieldNames = Object.keys(schema.omit({ id: true, userId: true }).shape);
  const createDocument = (changes = {}) => ({
    ...createRecordDocument(collection, randomUUID()),
    ...changes,
  });
  const writeDocument = (document) =>
    firestore
      .doc(`users/${OWNER_ID}/${collection}/${document.id}`)
      .set(document);

  it.each(fieldNames)(
    'allows the same values of %s as the schema',
    async (field) => {
      for (const value of [
        ...VALUES_OF_EACH_TYPE,
        ...(BOUNDARY_VALUES[collection][field] ?? []),
      ]) {
        const document = createDocument({ [field]: value });
        const expectedCode = schema.safeParse(document).success
          ? undefined
          : 'permission-denied';

        const code = await writeDocument(document).catch((error) => error.code);

        expect({ value, code }).toEqual({ value, code: expectedCode });
      }
    }
  );

  it.each(fieldNames)('denies a document without %s', (field) => {
    const document = createDocument();
    delete document[field];

    return assertFails(writeDocument(document));
  });

  it('denies an unknown field', () =>
    assertFails(writeDocument(createDocument({ syncState: 'synced' }))));
});

it('stays within the expression limit for a full batch of complete catches', async () => {
  const [fieldStations] = BOUNDARY_VALUES.catches.fieldStations;
  const ids = Array.from({ length: 50 }, () => randomUUID());

  for (const updatedAt of [1, 2]) {
    const batch = firestore.batch();
    for (const id of ids) {
      batch.set(firestore.doc(`users/${OWNER_ID}/catches/${id}`), {
        ...createRecordDocument('catches', id),
        ...createPhotoFields(id),
        fieldStations,
        updatedAt,
      });
    }
    await assertSucceeds(batch.commit());
  }
});
