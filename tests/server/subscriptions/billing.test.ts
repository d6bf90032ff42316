import { getMockServerUrl } from '@/dev/config';
import { createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { systemClock } from '@/lib/services/clock';
import { createBilling } from '@/lib/services/createBilling';
import { deviceStorefront } from '@/lib/services/device/deviceStorefront';
import { connectUser, savePurchase } from '@/tests/helpers/subscriptions';

let user;
beforeEach(async () => {
  user = await connectUser();
});

const createUserBilling = (storefront) =>
  createBilling(user.firebase.functions, systemClock, storefront);

describe('in production', () => {
  test('a purchase reports unavailable', async () => {
    expect(
      await createUserBilling(deviceStorefront).purchaseSubscription()
    ).toEqual({ outcome: 'unavailable' });
  });

  test.each(['getStatus', 'restorePurchases'])(
    '%s returns the subscription that the server holds',
    async (operation) => {
      await user.api.verifyPurchase(
        await savePurchase({ store: 'googlePlay' })
      );

      const { profile } =
        await createUserBilling(deviceStorefront)[operation]();

      expect(profile.subStatus).toBe('active');
    }
  );
});

test('a fake purchase is recorded by the server', async () => {
  await createFakeBilling(
    user.firebase.functions,
    systemClock,
    getMockServerUrl()
  ).purchaseSubscription();

  expect((await user.api.getStatus()).profile).toMatchObject({
    subStatus: 'active',
    subSource: 'store',
  });
});

describe('with a receipt on the device', () => {
  let purchase;
  let billing;
  beforeEach(async () => {
    purchase = await savePurchase({ store: 'googlePlay' });
    billing = createUserBilling({
      ...deviceStorefront,
      findReceipt: async () => purchase,
    });
  });

  test.each(['getStatus', 'restorePurchases'])(
    '%s has the server verify it',
    async (operation) => {
      expect((await billing[operation]()).profile.subStatus).toBe('active');
    }
  );

  test('getStatus ignores the receipt of another account', async () => {
    await (await connectUser()).api.verifyPurchase(purchase);

    expect((await billing.getStatus()).profile.subStatus).toBe('none');
  });
});
