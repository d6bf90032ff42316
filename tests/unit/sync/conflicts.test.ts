import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import {
  createDevice,
  createSecondDevice,
  syncInOrder,
} from '@/tests/helpers/sync/createDevice';

let first;
let second;
beforeEach(async () => {
  first = await createDevice();
  second = await createSecondDevice(first);
  await first.saveCatch();
  await syncInOrder(first, second);
});

function expectBothDevicesToHave(note) {
  expect(first.getCatch()).toMatchObject({ note, syncState: 'synced' });
  expect(second.getCatch()).toEqual(first.getCatch());
}

it('keeps the later edit even when the earlier one syncs last', async () => {
  await first.saveCatch({ note: 'Earlier' });
  second.clock.advanceTime(millisecondsInMinute);
  await second.saveCatch({ note: 'Later' });

  await syncInOrder(second, first);

  expectBothDevicesToHave('Later');
});

it("keeps the server's copy in a tie", async () => {
  await first.saveCatch({ note: 'Pushed first' });
  await second.saveCatch({ note: 'Pushed second' });

  await syncInOrder(first, second);

  expectBothDevicesToHave('Pushed first');
});

it('keeps an edit from a device whose clock is an hour slow', async () => {
  second.clock.advanceTime(-millisecondsInHour);
  await second.saveCatch({ note: 'Slow clock' });

  await syncInOrder(second, first);

  expectBothDevicesToHave('Slow clock');
});

it('prefers an edit from a slow clock to automatic writes', async () => {
  second.clock.advanceTime(-millisecondsInHour);
  await second.saveCatch({ note: 'Slow clock' });
  await first.fillCatch({ flowCfs: 900 });
  await first.fillCatch({ airTempC: 4 });

  await syncInOrder(first, second, first);

  expectBothDevicesToHave('Slow clock');
});

it('prefers a deletion to a later automatic write', async () => {
  await second.deleteCatch();
  first.clock.advanceTime(millisecondsInHour);
  await first.fillCatch({ flowCfs: 900 });

  await syncInOrder(first, second, first);

  expect(first.listCatches()).toEqual([]);
  expect(second.listCatches()).toEqual([]);
});

it('restores a deleted record that was edited later', async () => {
  await first.deleteCatch();
  second.clock.advanceTime(millisecondsInMinute);
  await second.saveCatch({ note: 'Later' });

  await syncInOrder(first, second, first);

  expectBothDevicesToHave('Later');
});

it('does not fail a record that became stale between the pull and the push', async () => {
  await first.saveCatch({ note: 'Earlier' });
  second.clock.advanceTime(millisecondsInMinute);
  await second.saveCatch({ note: 'Later' });
  await second.syncNow();
  jest.spyOn(first.remoteRecords, 'readChanges').mockResolvedValue([]);

  await first.syncNow();

  expectBothDevicesToHave('Later');
});
