import { addDaysToNow } from '@/tests/helpers/addDaysToNow';
import { connectUser, savePurchase } from '@/tests/helpers/subscriptions';

const NOT_FOUND = { code: 'functions/not-found' };
const OTHER_OWNER = { code: 'functions/already-exists' };

let api;
beforeEach(async () => {
  ({ api } = await connectUser());
});

describe.each(['appStore', 'googlePlay'])('%s', (store) => {
  test('a purchase is active until the expiry that the store reports', async () => {
    const purchase = await savePurchase({ store });

    const { profile } = await api.verifyPurchase({
      ...purchase,
      expiresAt: addDaysToNow(9999),
    });

    expect(profile).toMatchObject({
      subStatus: 'active',
      subSource: 'store',
      subExpiresAt: purchase.expiresAt,
      subWillRenew: true,
    });
  });

  test('a receipt that the store does not know is refused', async () => {
    await expect(
      api.verifyPurchase({ store, purchaseId: '404' })
    ).rejects.toMatchObject(NOT_FOUND);
  });

  test.each([{ state: 'pending' }, { productId: 'another.product' }])(
    'a purchase with %j grants nothing',
    async (fields) => {
      const purchase = await savePurchase({ store, ...fields });

      await expect(api.verifyPurchase(purchase)).rejects.toMatchObject(
        NOT_FOUND
      );
    }
  );

  test('a malformed purchaseId is refused', async () => {
    await expect(
      api.verifyPurchase({ store, purchaseId: '1/2' })
    ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });

  test('a purchase with an account token serves only that account', async () => {
    const buyer = await connectUser();
    const { storeAccountToken } = await buyer.api.getStatus();
    const purchase = await savePurchase({
      store,
      accountToken: storeAccountToken,
    });

    await expect(api.verifyPurchase(purchase)).rejects.toMatchObject(
      OTHER_OWNER
    );
    expect((await buyer.api.verifyPurchase(purchase)).profile.subStatus).toBe(
      'active'
    );
  });

  describe('after verification', () => {
    let purchase;
    beforeEach(async () => {
      purchase = await savePurchase({
        store,
        startsAt: addDaysToNow(-360),
        expiresAt: addDaysToNow(5),
      });
      await api.verifyPurchase(purchase);
    });

    test('the receipt cannot serve a second account', async () => {
      const otherUser = await connectUser();

      await expect(
        otherUser.api.verifyPurchase(purchase)
      ).rejects.toMatchObject(OTHER_OWNER);
    });

    test.each([
      ['a renewal', 'active', 370, { subStatus: 'active', subWillRenew: true }],
      [
        'a cancellation',
        'canceled',
        5,
        { subStatus: 'active', subWillRenew: false },
      ],
      ['billing grace', 'grace', 16, { subStatus: 'grace' }],
      ['a billing hold', 'onHold', -1, { subStatus: 'expired' }],
      ['an expiry', 'expired', -1, { subStatus: 'expired' }],
    ])(
      'a status request reads %s',
      async (_, state, remainingDayCount, expectedFields) => {
        const expiresAt = addDaysToNow(remainingDayCount);
        await savePurchase({ ...purchase, state, expiresAt });

        const { profile } = await api.getStatus();

        expect(profile).toMatchObject({
          ...expectedFields,
          subExpiresAt: expiresAt,
        });
      }
    );

    test('a refund ends the subscription at once', async () => {
      await savePurchase({ ...purchase, state: 'refunded' });

      const { profile, serverNow } = await api.getStatus();

      expect(profile.subStatus).toBe('expired');
      expect(profile.subExpiresAt).toBeLessThanOrEqual(serverNow);
    });

    test('a status request fails during a store outage', async () => {
      await savePurchase({ ...purchase, hasOutage: true });

      await expect(api.getStatus()).rejects.toMatchObject({
        code: 'functions/internal',
      });
    });
  });
});

test('an App Store sandbox purchase is found after production reports none', async () => {
  const purchase = await savePurchase({ store: 'appStore', isSandbox: true });

  expect((await api.verifyPurchase(purchase)).profile.subStatus).toBe('active');
});

test('the renewal transaction of an App Store subscription cannot serve a second account', async () => {
  const buyer = await connectUser();
  const original = await savePurchase({ store: 'appStore' });
  await buyer.api.verifyPurchase(original);

  const renewal = await savePurchase({
    store: 'appStore',
    originalPurchaseId: original.purchaseId,
  });

  await expect(api.verifyPurchase(renewal)).rejects.toMatchObject(OTHER_OWNER);
});

test('a Google Play purchase is acknowledged', async () => {
  const purchase = await savePurchase({ store: 'googlePlay' });

  await api.verifyPurchase(purchase);

  expect(await savePurchase({ purchaseId: purchase.purchaseId })).toMatchObject(
    { isAcknowledged: true }
  );
});

test('a replaced Google Play purchase token grants nothing more', async () => {
  const replaced = await savePurchase({ store: 'googlePlay' });
  await api.verifyPurchase(replaced);
  const replacement = await savePurchase({
    store: 'googlePlay',
    replacedPurchaseId: replaced.purchaseId,
    expiresAt: addDaysToNow(30),
  });
  await api.verifyPurchase(replacement);

  const { profile } = await api.verifyPurchase(replaced);

  expect(profile.subExpiresAt).toBe(replacement.expiresAt);
});
