import {
  createDevice,
  createSecondDevice,
  syncInOrder,
  USER_ID,
} from '@/tests/helpers/sync/createDevice';
import {
  createFakeRemoteRecords,
  createRefusal,
} from '@/tests/helpers/sync/fakeRemoteRecords';
import { createCatchInputs } from '@/tests/helpers/sync/sampleRecords';

let device;
let server;
beforeEach(async () => {
  device = await createDevice();
  server = device.remoteRecords;
  await device.saveCatch();
});

describe('push', () => {
  it('sends pending records in batches of 50', async () => {
    await device.records.getState().saveRecords(createCatchInputs(120));
    const writeRecords = jest.spyOn(server, 'writeRecords');

    await device.syncNow();

    expect(
      writeRecords.mock.calls.map(([, entries]) => entries.length)
    ).toEqual([50, 50, 20]);
    expect(device.listPendingItems()).toEqual([]);
  });

  it('makes no request while offline', async () => {
    const readChanges = jest.spyOn(server, 'readChanges');
    device.setOnline(false);

    await device.syncNow();

    expect(readChanges).not.toHaveBeenCalled();
    expect(device.getCatch().syncState).toBe('pending');
  });

  it('leaves a record pending when the server is unreachable', async () => {
    jest.spyOn(server, 'writeRecords').mockRejectedValue(new Error('timeout'));

    await device.syncNow();

    expect(device.getCatch().syncState).toBe('pending');
    expect(device.sync.getState().failure).toBe('unreachable');
  });

  it('leaves a record pending when it is edited during its push', async () => {
    jest
      .spyOn(server, 'writeRecords')
      .mockImplementationOnce(() => device.saveCatch({ note: 'Edited' }));

    await device.syncNow();

    expect(device.getCatch()).toMatchObject({
      note: 'Edited',
      syncState: 'pending',
    });
  });

  it('fails only the refused record of a batch', async () => {
    await device.records.getState().saveRecords(createCatchInputs(3));
    server.refusedIds.add('catch-2');

    await device.syncNow();

    expect(device.listCatches().map(({ syncState }) => syncState)).toEqual([
      'synced',
      'failed',
      'synced',
    ]);
  });

  it('sends a failed record again on a manual retry', async () => {
    jest.spyOn(server, 'writeRecords').mockRejectedValueOnce(createRefusal());
    await device.syncNow();
    expect(device.getCatch().syncState).toBe('failed');

    await device.sync.getState().retryItems(device.listPendingItems());

    expect(device.getCatch().syncState).toBe('synced');
  });

  it('runs once for concurrent calls', async () => {
    const writeRecords = jest.spyOn(server, 'writeRecords');

    await Promise.all([device.syncNow(), device.syncNow(), device.syncNow()]);

    expect(writeRecords).toHaveBeenCalledTimes(1);
  });
});

describe('pull', () => {
  it('reads a collection that spans several pages', async () => {
    await device.records.getState().saveRecords(createCatchInputs(450));
    const secondDevice = await createSecondDevice(device);

    await syncInOrder(device, secondDevice);

    expect(secondDevice.listCatches()).toHaveLength(450);
  });

  it('reads no record when nothing has changed since before a restart', async () => {
    await device.syncNow();
    const readChanges = jest.spyOn(server, 'readChanges');

    await (await device.restartApp()).syncNow();

    const pages = await Promise.all(
      readChanges.mock.results.map(({ value }) => value)
    );
    expect(pages).toEqual(Array(8).fill([]));
  });

  it('recovers a document that was committed behind the cursor', async () => {
    await device.saveCatch({ id: 'catch-2' });
    await device.syncNow();
    const [, laterDocument] = await server.readChanges(USER_ID, 'catches');
    const secondDevice = await createSecondDevice(device);
    secondDevice.getPartition().cursors.set('catches', laterDocument.cursor);

    await device.saveCatch({ id: 'catch-3' });
    await syncInOrder(device, secondDevice);

    expect(secondDevice.getCatch('catch-1')).toEqual(
      device.getCatch('catch-1')
    );
  });

  it('recovers a document behind the cursor when the overlap spans several pages', async () => {
    const remoteRecords = createFakeRemoteRecords({ writesPerSecond: 100 });
    const writer = await createDevice({ remoteRecords });
    await writer.records.getState().saveRecords(createCatchInputs(300));
    await writer.syncNow();
    const reader = await createSecondDevice(writer);
    const lastCursor = writer.getPartition().cursors.get('catches');
    reader.getPartition().cursors.set('catches', lastCursor);

    await writer.saveCatch({ id: 'latest-catch' });
    await syncInOrder(writer, reader);

    expect(reader.listCatches()).toHaveLength(301);
  });

  it('repeats a page that a full disk could not store', async () => {
    const secondDevice = await createSecondDevice(device);
    jest
      .spyOn(secondDevice.storage, 'multiSet')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await syncInOrder(device, secondDevice);
    expect(secondDevice.sync.getState().failure).toBe('storage');

    await secondDevice.syncNow();

    expect(secondDevice.listCatches()).toHaveLength(1);
  });

  it('quarantines an invalid document and continues', async () => {
    const record = { ...device.getCatch(), id: 'catch-2', moonPhase: 'blue' };
    await server.writeRecords(USER_ID, [{ collection: 'catches', record }]);

    await device.syncNow();

    expect([...device.getPartition().unreadablePaths]).toEqual([
      'catches/catch-2',
    ]);
    expect(device.getCatch().syncState).toBe('synced');
  });
});

describe('sync tasks', () => {
  it('run after the pull has been merged', async () => {
    const secondDevice = await createSecondDevice(device);
    const calls = [];
    secondDevice.sync.getState().addSyncTask('afterPull', async (userId) => {
      calls.push({ userId, catchCount: secondDevice.listCatches().length });
    });

    await syncInOrder(device, secondDevice);

    expect(calls).toEqual([{ userId: USER_ID, catchCount: 1 }]);
  });

  it.each([
    ['beforePull', 1],
    ['afterPull', 0],
  ])(
    'of phase %s run %i times when the pull is refused',
    async (phase, expectedCount) => {
      const task = jest.fn().mockResolvedValue(undefined);
      device.sync.getState().addSyncTask(phase, task);
      jest.spyOn(server, 'readChanges').mockRejectedValue(createRefusal());

      await device.syncNow();

      expect(task).toHaveBeenCalledTimes(expectedCount);
    }
  );

  it('do not stop the sync when they reject', async () => {
    device.sync
      .getState()
      .addSyncTask('beforePull', () => Promise.reject(new Error('timeout')));

    await device.syncNow();

    expect(device.getCatch().syncState).toBe('synced');
  });
});
