import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { millisecondsInDay } from 'date-fns/constants';

import { DEFAULT_PROFILE } from '@/lib/domain/user';
import { setUpRulesEnvironment } from '@/tests/helpers/rulesEnvironment';

const { connectAs, connectSignedOut, seedDocuments } = setUpRulesEnvironment(
  'demo-rules-shared-collections'
);

const CLIENTS = {
  signedOut: connectSignedOut,
  withoutProfile: () => connectAs('withoutProfile'),
  free: () => connectAs('free'),
  subscriber: () => connectAs('subscriber'),
  expired: () => connectAs('expired'),
  guide: () => connectAs('guide', { guide: true }),
  guideWithoutClaim: () => connectAs('guide'),
  revokedGuide: () => connectAs('free', { guide: true }),
  deleted: () => connectAs('deleted', { guide: true }),
};
const EVERYONE = Object.keys(CLIENTS);
const SIGNED_IN = EVERYONE.filter(
  (name) => name !== 'signedOut' && name !== 'deleted'
);

/** Each document, and the clients that can read it. */
const READERS_BY_PATH = {
  'catalog/version': EVERYONE,
  'insects/mayfly': EVERYONE,
  'flies/adams': EVERYONE,
  'kitLayouts/riseform-200': EVERYONE,
  'tutorials/davy': EVERYONE,
  'assets/paid': EVERYONE,
  'assets/free/chunks/0': EVERYONE,
  'assets/paid/chunks/0': ['subscriber'],
  'flowStations/station': SIGNED_IN,
  'guideReports/report': ['subscriber', 'guide'],
  'deletedAccounts/deleted': EVERYONE,
  'kitCodes/hash': [],
  'media/subscriber:photo': [],
  'subscriptions/subscriber': [],
  'unlistedCollection/document': [],
};

const clients = {};
beforeAll(async () => {
  for (const name of EVERYONE) clients[name] = CLIENTS[name]();
  const subscriber = {
    ...DEFAULT_PROFILE,
    subStatus: 'active',
    subExpiresAt: Date.now() + millisecondsInDay,
  };
  await seedDocuments({
    ...Object.fromEntries(
      Object.keys(READERS_BY_PATH).map((path) => [path, {}])
    ),
    'users/free': DEFAULT_PROFILE,
    'users/subscriber': subscriber,
    'users/expired': { ...subscriber, subExpiresAt: Date.now() - 1 },
    'users/guide': { ...DEFAULT_PROFILE, role: 'guide' },
    'users/deleted': { ...subscriber, role: 'guide' },
    'assets/free': { isPaid: false },
    'assets/paid': { isPaid: true },
    'guideReports/report': {
      reporterId: 'guide',
      expiresAt: Date.now() + millisecondsInDay,
    },
  });
});

/** Resolves to the names of the clients whose request is not denied. */
async function listAllowedClients(sendRequest) {
  const results = await Promise.allSettled(
    EVERYONE.map((name) => sendRequest(clients[name]))
  );
  return EVERYONE.filter(
    (_, index) => results[index].reason?.code !== 'permission-denied'
  );
}

describe.each(Object.entries(READERS_BY_PATH))(
  '%s',
  (path, expectedReaders) => {
    it('is readable by exactly the expected clients', async () => {
      expect(
        await listAllowedClients((client) => client.doc(path).get())
      ).toEqual(expectedReaders);
    });

    it.each([
      ['create', (reference) => reference.parent.add({ value: 1 })],
      ['update', (reference) => reference.update({ value: 1 })],
      ['delete', (reference) => reference.delete()],
    ])('denies %s to every client', async (_, write) => {
      expect(
        await listAllowedClients((client) => write(client.doc(path)))
      ).toEqual([]);
    });
  }
);

describe('queries', () => {
  it('list current guide reports only for subscribers and guides', async () => {
    const queryReports = (client) =>
      client
        .collection('guideReports')
        .where('expiresAt', '>', Date.now())
        .get();

    expect(await listAllowedClients(queryReports)).toEqual([
      'subscriber',
      'guide',
    ]);
  });

  it('list the flow stations of a cell for signed-in users', async () => {
    const queryStations = (client) =>
      client.collection('flowStations').where('cellId', 'in', ['cell']).get();

    expect(await listAllowedClients(queryStations)).toEqual(SIGNED_IN);
  });

  it('list the catalog for a signed-out client', () =>
    assertSucceeds(clients.signedOut.collection('flies').get()));

  it("cannot reach users' flies through the public collection of the same name", () =>
    assertFails(clients.subscriber.collectionGroup('flies').get()));

  it('cannot list deleted accounts', async () => {
    expect(
      await listAllowedClients((client) =>
        client.collection('deletedAccounts').get()
      )
    ).toEqual([]);
  });
});
