import { millisecondsInDay } from 'date-fns/constants';

import { adminFirestore } from '@/dev/server/emulatorAdmin';
import { appStoreMock } from '@/dev/server/mocks/appStore';
import { googlePlayMock } from '@/dev/server/mocks/googlePlay';
import { refreshSubscriptions } from '@/functions/src/subscriptions';
import { connectUser, savePurchase } from '@/tests/helpers/subscriptions';

const consoleError = jest.spyOn(console, 'error').mockImplementation();

const RENEWED_UNTIL = Date.now() + 730 * millisecondsInDay;

async function createChangedSubscriber(store, changes) {
  const { userId, api } = await connectUser();
  const purchase = await savePurchase({ store });
  await api.verifyPurchase(purchase);
  await savePurchase({ ...purchase, ...changes });
  return userId;
}

async function readProfile(userId) {
  return (await adminFirestore.doc(`users/${userId}`).get()).data();
}

let userIds;
beforeAll(async () => {
  // The emulator fires no schedule, so the function runs in this process.
  for (const mock of [appStoreMock, googlePlayMock])
    Object.assign(process.env, mock.getEnvironment(), mock.secrets);
  userIds = {
    renewed: await createChangedSubscriber('appStore', {
      expiresAt: RENEWED_UNTIL,
    }),
    refunded: await createChangedSubscriber('googlePlay', {
      state: 'refunded',
    }),
    unreadable: await createChangedSubscriber('googlePlay', {
      hasOutage: true,
    }),
    kitEnded: (
      await connectUser('subscriber', { subExpiresAt: Date.now() - 1 })
    ).userId,
  };
  await refreshSubscriptions.run({});
});

test('extends a renewed subscription', async () => {
  expect(await readProfile(userIds.renewed)).toMatchObject({
    subExpiresAt: RENEWED_UNTIL,
  });
});

test('expires a refunded subscription', async () => {
  expect(await readProfile(userIds.refunded)).toMatchObject({
    subStatus: 'expired',
  });
});

test('expires an ended kit year and keeps the kit linked', async () => {
  expect(await readProfile(userIds.kitEnded)).toMatchObject({
    subStatus: 'expired',
    kitId: 'riseform-200',
  });
});

test('keeps the status when the store fails', async () => {
  expect(await readProfile(userIds.unreadable)).toMatchObject({
    subStatus: 'active',
  });
});

test('logs the user whose store failed', () => {
  expect(consoleError).toHaveBeenCalledWith(
    expect.stringContaining(userIds.unreadable),
    expect.anything()
  );
});
