import { waitFor } from '@testing-library/react-native';

/** Reads the records of `collection` from the device's storage, without tombstones. */
export async function readStoredRecords({ storage }, collection) {
  const keys = await storage.getAllKeys();
  const items = await storage.multiGet(
    keys.filter((key) => key.includes(`/records/${collection}/`))
  );
  return items
    .map(([, json]) => JSON.parse(json))
    .filter(({ deletedAt }) => deletedAt === null);
}

/** Makes record writes fail as on a full disk. Returns the spy, whose `mockRestore` frees the disk. */
export function failRecordWrites({ storage }) {
  return jest
    .spyOn(storage, 'multiSet')
    .mockRejectedValue(new Error('database or disk is full'));
}

/** Waits until the device stores exactly one record in `collection`, which matches `expectedFields`. */
export function expectStoredRecord(services, collection, expectedFields) {
  return waitFor(async () =>
    expect(await readStoredRecords(services, collection)).toMatchObject([
      expectedFields,
    ])
  );
}
