import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { DEFAULT_PROFILE } from '@/lib/domain/user';
import { setUpRulesEnvironment } from '@/tests/helpers/rulesEnvironment';

const SERVER_FIELDS = Object.entries({
  role: 'guide',
  kitId: 'riseform-200',
  subStatus: 'active',
  subSource: 'kit',
  subExpiresAt: Date.UTC(2100, 0),
  subWillRenew: true,
  storeAccountToken: 'token',
  freeIdsUsedMonth: 0,
  freeIdsMonth: '2100-01',
});

const { connectAs, connectSignedOut, seedDocuments } = setUpRulesEnvironment(
  'demo-rules-user-profile'
);

let profile;
beforeEach(() => {
  const userId = randomUUID();
  profile = connectAs(userId).doc(`users/${userId}`);
});

const seedProfile = () =>
  seedDocuments({
    [profile.path]: { ...DEFAULT_PROFILE, freeIdsUsedMonth: 3 },
  });
const mergeFields = (reference, fields) =>
  reference.set(fields, { merge: true });

describe.each([
  ['a profile that does not exist yet', async () => undefined],
  ['an existing profile', seedProfile],
])('%s', (_, prepareProfile) => {
  beforeEach(prepareProfile);

  it('can be read by its owner', () => assertSucceeds(profile.get()));

  it('accepts displayUnits from its owner', () =>
    assertSucceeds(mergeFields(profile, { displayUnits: 'metric' })));

  it('denies unknown displayUnits', () =>
    assertFails(mergeFields(profile, { displayUnits: 'nautical' })));

  it.each(SERVER_FIELDS)('denies a client write of %s', (field, value) =>
    assertFails(
      mergeFields(profile, { displayUnits: 'metric', [field]: value })
    )
  );

  it.each([
    ['another user', () => connectAs('other-user')],
    ['a signed-out client', connectSignedOut],
  ])('is closed to %s', async (_client, connect) => {
    await assertFails(connect().doc(profile.path).get());
    await assertFails(
      mergeFields(connect().doc(profile.path), { displayUnits: 'metric' })
    );
  });

  it('is closed to a deleted user', async () => {
    await seedDocuments({ [`deletedAccounts/${profile.id}`]: {} });

    await assertFails(profile.get());
    await assertFails(mergeFields(profile, { displayUnits: 'metric' }));
  });
});

it('denies a write that removes the server fields', async () => {
  await seedProfile();

  await assertFails(profile.set({ displayUnits: 'metric' }));
  await assertFails(profile.delete());
});

it('denies listing users', () => assertFails(profile.parent.get()));
