import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { createSimulatedPhone } from './simulatedPhone';

const SEED = 20_260_418;

const COMMAND_WEIGHTS = {
  advanceSync: 9,
  editRecord: 5,
  fillRecord: 2,
  deleteRecord: 2,
  dropMessage: 1,
  timeOutMessage: 1,
  reorderMessages: 1,
  loseConnection: 1,
  restartApp: 1,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    }))
  ),
  phoneIndex: fc.constantFrom(0, 1),
  id: fc.constantFrom('catch-1', 'catch-2', 'catch-3'),
  value: fc.nat(100_000),
  messageCount: fc.integer({ min: 1, max: 7 }),
  elapsedMs: fc.constantFrom(0, 1, 1000, millisecondsInHour),
});

const scheduleArbitrary = fc.record({
  clockOffsetMs: fc.constantFrom(0, -millisecondsInHour, millisecondsInHour),
  commands: fc.array(commandArbitrary, {
    minLength: 10,
    maxLength: 60,
    size: 'max',
  }),
});

async function runSchedule({ server, userId }, { clockOffsetMs, commands }) {
  const first = await createSimulatedPhone(server, userId, 0);
  const second = await createSimulatedPhone(server, userId, clockOffsetMs);
  const phones = [first, second];

  for (const command of commands) {
    for (const phone of phones)
      phone.getDevice().clock.advanceTime(command.elapsedMs);
    await phones[command.phoneIndex].runCommand(command);
  }
  // Each phone completes its interrupted sync; then both push, and the first pulls.
  for (const phone of [first, second, first, second, first]) {
    await phone.runCommand({ name: 'advanceSync', messageCount: Infinity });
  }
  return phones;
}

/** Returns the versions of `id` with the greatest `updatedAt`; more than one in a tie. */
function listLastWrites(writes, id) {
  const versions = writes
    .map(({ version }) => version)
    .filter((version) => version.id === id);
  const lastUpdatedAt = Math.max(...versions.map(({ updatedAt }) => updatedAt));
  return versions.filter(({ updatedAt }) => updatedAt === lastUpdatedAt);
}

async function expectConvergence({ server, userId }, phones) {
  const writes = phones.flatMap((phone) => phone.writes);
  const writtenIds = new Set(writes.map(({ version }) => version.id));
  const documents = (await server.readChanges(userId, 'catches')).map(
    ({ fields }) => fields
  );

  expect(documents.map(({ id }) => id).sort()).toEqual([...writtenIds].sort());
  for (const { previous, version } of writes) {
    expect(version.updatedAt).toBeGreaterThan(previous?.updatedAt ?? 0);
  }
  for (const document of documents) {
    expect(listLastWrites(writes, document.id)).toContainEqual({
      ...document,
      syncState: 'pending',
    });
  }
  for (const phone of phones) {
    expect(documents.map(({ id }) => phone.getVersion(id))).toEqual(
      documents.map((document) => ({ ...document, syncState: 'synced' }))
    );
    expect(phone.getDevice().listCatches()).toHaveLength(
      documents.filter(({ deletedAt }) => deletedAt === null).length
    );
  }
}

/**
 * Asserts that two phones and the server converge on the last write of each
 * record. `createBackend` resolves to `{ server, userId }` with no records.
 */
export function assertConvergence(createBackend, scheduleCount) {
  return fc.assert(
    fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const backend = await createBackend();
      await expectConvergence(backend, await runSchedule(backend, schedule));
    }),
    { seed: SEED, numRuns: scheduleCount }
  );
}
