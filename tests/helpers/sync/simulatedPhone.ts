import { createDevice } from './createDevice';
import { createSimulatedNetwork } from './simulatedNetwork';

const flushMicrotasks = () => new Promise(setImmediate);

/** A device behind a simulated network. `writes` logs each version that it creates. */
export async function createSimulatedPhone(server, ownerId, clockOffsetMs) {
  const network = createSimulatedNetwork(server);
  const writes = [];
  let device = await createDevice({
    ownerId,
    remoteRecords: network.openConnection(),
  });
  device.clock.advanceTime(clockOffsetMs);

  const getVersion = (id) =>
    device.getPartition().getVersion({ collection: 'catches', id });

  async function logWrite(id, write) {
    const previous = getVersion(id);
    await write();
    if (getVersion(id) !== previous)
      writes.push({ previous, version: getVersion(id) });
  }

  async function deliverMessages(count) {
    await flushMicrotasks();
    for (let index = 0; index < count && network.hasMessages(); index += 1) {
      await network.deliverMessage();
      await flushMicrotasks();
    }
  }

  const commands = {
    editRecord: ({ id, value }) =>
      logWrite(id, () => device.saveCatch({ id, note: `Edit ${value}` })),
    fillRecord: ({ id, value }) =>
      logWrite(id, () => device.fillCatch({ flowCfs: value }, id)),
    deleteRecord: ({ id }) => logWrite(id, () => device.deleteCatch(id)),
    /** Starts a sync if none is running, and advances it by `messageCount` messages. */
    advanceSync({ messageCount }) {
      device.setOnline(true);
      if (!device.sync.getState().isSyncing) void device.syncNow();
      return deliverMessages(messageCount);
    },
    dropMessage: network.dropMessage,
    timeOutMessage: network.timeOutMessage,
    reorderMessages: network.reorderMessages,
    loseConnection() {
      device.setOnline(false);
      while (network.hasMessages()) network.dropMessage();
    },
    async restartApp() {
      const { clock, storage, remoteRecords } = device;
      remoteRecords.isOpen = false;
      device = await createDevice({
        ownerId,
        clock,
        storage,
        remoteRecords: network.openConnection(),
      });
    },
  };

  return {
    writes,
    getVersion,
    getDevice: () => device,
    async runCommand(command) {
      await commands[command.name](command);
      await flushMicrotasks();
    },
  };
}
