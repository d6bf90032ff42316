import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';

import { adminFirestore } from '@/dev/server/emulatorAdmin';
import { getMonthKey } from '@/lib/domain/subscription/usage';
import { connectUser } from '@/tests/helpers/subscriptions';

function addIdentification({ userId }, fields = { createdAt: Date.now() }) {
  return adminFirestore
    .collection(`users/${userId}/identifications`)
    .add({ ...fields, syncedAt: FieldValue.serverTimestamp() });
}

async function fetchUsedCount({ api }) {
  return (await api.getStatus()).profile.freeIdsUsedMonth;
}

test('a status request writes the count of synced identifications', async () => {
  const user = await connectUser();
  await addIdentification(user);
  await addIdentification(user);

  await user.api.getStatus();

  const document = await adminFirestore.doc(`users/${user.userId}`).get();
  expect(document.data()).toMatchObject({
    freeIdsUsedMonth: 2,
    freeIdsMonth: getMonthKey(Date.now()),
  });
});

test('a deleted identification counts', async () => {
  const user = await connectUser();
  await addIdentification(user, { deletedAt: Date.now() });

  expect(await fetchUsedCount(user)).toBe(1);
});

test('an identification dated in the future counts in the month of its sync', async () => {
  const user = await connectUser();
  await addIdentification(user, {
    createdAt: Date.now() + 60 * millisecondsInDay,
  });

  expect(await fetchUsedCount(user)).toBe(1);
});

test('an identification of an earlier month does not count when it syncs late', async () => {
  const user = await connectUser();
  await addIdentification(user, {
    createdAt: Date.now() - 32 * millisecondsInDay,
  });

  expect(await fetchUsedCount(user)).toBe(0);
});

test('an identification made as a subscriber does not count after the expiry', async () => {
  const subExpiresAt = Date.now();
  const user = await connectUser('expired', { subExpiresAt });
  await addIdentification(user, { createdAt: subExpiresAt - 1 });

  expect(await fetchUsedCount(user)).toBe(0);
});

test('the count never decreases within a month', async () => {
  const user = await connectUser('free', {
    freeIdsMonth: getMonthKey(Date.now()),
    freeIdsUsedMonth: 3,
  });

  expect(await fetchUsedCount(user)).toBe(3);
});

test('the count of an earlier month is reset', async () => {
  const user = await connectUser('free', {
    freeIdsMonth: '2020-01',
    freeIdsUsedMonth: 3,
  });

  expect(await fetchUsedCount(user)).toBe(0);
});
