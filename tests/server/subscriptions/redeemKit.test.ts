import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import {
  generateKitCode,
  redeemKitCode,
} from '@/functions/src/subscriptions/kitCodes';
import { getKitCodeReference } from '@/functions/src/subscriptions/references';
import { kitCodeSchema } from '@/lib/domain/subscription/kitCode';
import { runNpmScript } from '@/tests/helpers/runNpmScript';
import {
  connectUser,
  requestKitCode,
  savePurchase,
} from '@/tests/helpers/subscriptions';

const YEAR_MS = 365 * millisecondsInDay;
const ALREADY_USED = { code: 'functions/already-exists' };
const UNKNOWN = { code: 'functions/not-found' };

let user;
let code;
beforeEach(async () => {
  [user, code] = await Promise.all([connectUser(), requestKitCode()]);
});

const redeemCode = ({ api }, text) => api.redeemKit(text, randomUUID());

test('a code links the kit and grants 365 days', async () => {
  const startedAt = Date.now();

  const { profile } = await redeemCode(user, code);

  expect(profile).toMatchObject({
    kitId: 'riseform-200',
    subStatus: 'active',
    subSource: 'kit',
  });
  expect(profile.subExpiresAt).toBeGreaterThanOrEqual(startedAt + YEAR_MS);
  expect(profile.subExpiresAt).toBeLessThanOrEqual(Date.now() + YEAR_MS);
});

test('the server ignores case, spaces and dashes', async () => {
  const { profile } = await redeemCode(
    user,
    code.toLowerCase().replace('-', ' ')
  );

  expect(profile.subStatus).toBe('active');
});

test('an unknown code is refused', async () => {
  await expect(redeemCode(user, generateKitCode())).rejects.toMatchObject(
    UNKNOWN
  );
});

test('a signed-out client is refused', async () => {
  await user.firebase.auth.signOut();

  await expect(redeemCode(user, code)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test('the same user cannot use a code twice', async () => {
  await redeemCode(user, code);

  await expect(redeemCode(user, code)).rejects.toMatchObject(ALREADY_USED);
});

test('a retry with the same requestId succeeds and adds no time', async () => {
  const requestId = randomUUID();
  const first = await user.api.redeemKit(code, requestId);

  const retry = await user.api.redeemKit(code, requestId);

  expect(retry.profile).toEqual(first.profile);
});

test('another user cannot use a code, even with the same requestId', async () => {
  const requestId = randomUUID();
  const otherUser = await connectUser();
  await user.api.redeemKit(code, requestId);

  await expect(otherUser.api.redeemKit(code, requestId)).rejects.toMatchObject(
    ALREADY_USED
  );
});

// The emulator starts a process per concurrent request, so this calls the transaction directly.
test('20 concurrent redemptions of one code give one success', async () => {
  const userIds = Array.from({ length: 20 }, () => randomUUID());

  const results = await Promise.allSettled(
    userIds.map((userId) =>
      redeemKitCode(userId, kitCodeSchema.parse(code), randomUUID())
    )
  );

  const outcomes = results.map((result) => result.reason?.code ?? 'success');
  expect(outcomes.sort()).toEqual([
    ...Array(19).fill('already-exists'),
    'success',
  ]);
});

test('a second kit adds another year', async () => {
  const first = await redeemCode(user, code);

  const second = await redeemCode(user, await requestKitCode());

  expect(second.profile.subExpiresAt).toBe(
    first.profile.subExpiresAt + YEAR_MS
  );
});

describe('with a store subscription', () => {
  let purchase;
  beforeEach(async () => {
    purchase = await savePurchase({ store: 'googlePlay' });
    await user.api.verifyPurchase(purchase);
  });

  test('the kit year is added after it', async () => {
    const { profile } = await redeemCode(user, code);

    expect(profile).toMatchObject({
      subSource: 'kit',
      subExpiresAt: purchase.expiresAt + YEAR_MS,
    });
  });

  test('a renewal does not consume the kit year', async () => {
    await redeemCode(user, code);
    const renewal = await savePurchase({
      ...purchase,
      expiresAt: purchase.expiresAt + YEAR_MS,
    });

    const { profile } = await user.api.getStatus();

    expect(profile.subExpiresAt).toBe(renewal.expiresAt + YEAR_MS);
  });
});

test('after ten failed attempts, a valid code is refused too', async () => {
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
    await expect(redeemCode(user, generateKitCode())).rejects.toMatchObject(
      UNKNOWN
    );
  }

  await expect(redeemCode(user, code)).rejects.toMatchObject({
    code: 'functions/resource-exhausted',
  });
});

test('the stored document holds only a hash of the code', async () => {
  const document = await getKitCodeReference(kitCodeSchema.parse(code)).get();

  expect(document.id).toMatch(/^[0-9a-f]{64}$/);
  expect(document.data()).toEqual({
    kitId: 'riseform-200',
    createdAt: expect.any(Number),
    redeemedAt: null,
  });
});

describe('the admin command', () => {
  test('prints a batch of distinct codes that can be redeemed', async () => {
    const codes = (await runNpmScript('admin:kit-codes', '--count', '5')).stdout
      .trim()
      .split('\n');

    expect(new Set(codes).size).toBe(5);
    expect((await redeemCode(user, codes[4])).profile.subStatus).toBe('active');
  });

  test('names an invalid count', async () => {
    await expect(
      runNpmScript('admin:kit-codes', '--count', '0')
    ).rejects.toThrow('--count must be an integer from 1 to 5000');
  });
});
