import { COLLECTION_NAMES } from '@/lib/domain/records/collections';
import formatVersion1 from '@/tests/fixtures/storageFormatVersion1.json';
import { createMemoryStorage } from '@/tests/helpers/memoryStorage';
import { createDevice, USER_ID } from '@/tests/helpers/sync/createDevice';
import { createCatchInputs } from '@/tests/helpers/sync/sampleRecords';

const CORRUPT_KEY = `users/${USER_ID}/records/catches/catch-2`;
const TRUNCATED_JSON = '{"id":"catch-2","spe';

let device;
beforeEach(async () => {
  device = await createDevice();
  await device.records.getState().saveRecords(createCatchInputs(3));
});

describe('a corrupt record', () => {
  it.each([TRUNCATED_JSON, '', 'null', '7', '{"deletedAt":null}'])(
    '%j does not hide the other records',
    async (json) => {
      await device.storage.setItem(CORRUPT_KEY, json);

      const restarted = await device.restartApp();

      expect(restarted.listCatches().map(({ id }) => id)).toEqual([
        'catch-1',
        'catch-3',
      ]);
      expect([...restarted.getPartition().unreadablePaths]).toEqual([
        'catches/catch-2',
      ]);
    }
  );

  it('is moved to quarantine unchanged', async () => {
    await device.storage.setItem(CORRUPT_KEY, TRUNCATED_JSON);

    await device.restartApp();

    expect(await device.storage.getItem(CORRUPT_KEY)).toBeNull();
    expect(
      await device.storage.getItem(
        `users/${USER_ID}/quarantine/catches/catch-2`
      )
    ).toBe(TRUNCATED_JSON);
  });

  it('does not prevent a load on a full disk', async () => {
    await device.storage.setItem(CORRUPT_KEY, TRUNCATED_JSON);
    jest
      .spyOn(device.storage, 'setItem')
      .mockRejectedValue(new Error('database or disk is full'));

    const restarted = await device.restartApp();

    expect(restarted.listCatches()).toHaveLength(2);
  });

  it('is restored from the server by the next sync', async () => {
    await device.syncNow();
    await device.storage.setItem(CORRUPT_KEY, TRUNCATED_JSON);
    const restarted = await device.restartApp();

    await restarted.syncNow();

    expect(restarted.listCatches()).toHaveLength(3);
    expect(restarted.getPartition().unreadablePaths.size).toBe(0);
  });
});

describe('a failed read', () => {
  let restarted;
  beforeEach(async () => {
    jest
      .spyOn(device.storage, 'multiGet')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    restarted = await device.restartApp();
  });

  it('is reported as an error, not as an empty journal', () => {
    expect(restarted.records.getState().status).toBe('error');
  });

  it('can be retried', async () => {
    await restarted.records.getState().openOwner(USER_ID);

    expect(restarted.listCatches()).toHaveLength(3);
  });
});

describe('the format version', () => {
  it('blocks writes to data from a newer app', async () => {
    await device.storage.setItem('formatVersion', '2');

    const restarted = await device.restartApp();

    await expect(restarted.saveCatch()).rejects.toThrow(
      'Unsupported formatVersion 2'
    );
  });
});

describe('stored data of format version 1', () => {
  let partition;
  beforeEach(async () => {
    const storage = createMemoryStorage();
    await storage.multiSet(
      Object.entries(formatVersion1).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ])
    );
    partition = (await createDevice({ storage })).getPartition();
  });

  it.each(COLLECTION_NAMES)('opens %s with every field', (collection) => {
    const [record] = partition.listRecords(collection);

    expect(record).toMatchObject(
      formatVersion1[`users/${USER_ID}/records/${collection}/${record.id}`]
    );
  });

  it('keeps its pending edit, deletion and photo upload', () => {
    const pendingIds = partition.pendingQueue
      .listItems()
      .map(({ record }) => record.id);

    expect(pendingIds.sort()).toEqual(['catch-1', 'catch-2', 'hatch-1']);
  });

  it('keeps its pull cursors', () => {
    expect([...partition.cursors.keys()].sort()).toEqual(
      [...COLLECTION_NAMES].sort()
    );
  });
});

describe('a pulled version that an earlier release quarantined', () => {
  async function restartWithQuarantinedVersion(updatedAtOffsetMs) {
    const { syncState, ...fields } = device.getCatch();
    await device.storage.setItem(
      `users/${USER_ID}/quarantine/catches/catch-1`,
      JSON.stringify({
        ...fields,
        note: 'Pulled',
        updatedAt: fields.updatedAt + updatedAtOffsetMs,
      })
    );
    return device.restartApp();
  }

  it('opens once it is readable', async () => {
    const restarted = await restartWithQuarantinedVersion(1);

    expect(restarted.getCatch().note).toBe('Pulled');
  });

  it('does not replace a later version', async () => {
    const restarted = await restartWithQuarantinedVersion(-1);

    expect(restarted.getCatch()).toEqual(device.getCatch());
  });
});
