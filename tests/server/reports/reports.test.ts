import { millisecondsInHour } from 'date-fns/constants';

import { adminFirestore } from '@/dev/server/emulatorAdmin';
import { fetchGuideReports } from '@/lib/api/reports';
import {
  createPostedReport,
  createReportRequest,
} from '@/tests/helpers/factories/guideReport';
import { connectReportClient } from '@/tests/helpers/reports';

const LIFETIME_MS = 72 * millisecondsInHour;
const DENIED = { code: 'functions/permission-denied' };

let guide;
beforeEach(async () => {
  guide = await connectReportClient();
});

describe('postReport', () => {
  test('a report expires 72 hours after observedAt', async () => {
    const observedAt = Date.now() - 5 * millisecondsInHour;

    await guide.postReport({ observedAt });

    expect(await guide.readOwnReports()).toMatchObject([
      { observedAt, expiresAt: observedAt + LIFETIME_MS },
    ]);
  });

  test('an observedAt in the future does not extend the lifetime', async () => {
    await guide.postReport({ observedAt: Date.now() + LIFETIME_MS });

    const [{ expiresAt }] = await guide.readOwnReports();
    expect(expiresAt).toBeLessThanOrEqual(Date.now() + LIFETIME_MS);
  });

  test('an expired report is refused', async () => {
    await expect(
      guide.postReport({ observedAt: Date.now() - LIFETIME_MS })
    ).rejects.toMatchObject({
      code: 'functions/out-of-range',
    });
  });

  test('the reporter comes from the ID token', async () => {
    await guide.postReport({
      reporterId: 'other-guide',
      reporterName: 'Other Guide',
    });

    expect(await guide.readOwnReports()).toMatchObject([
      { reporterName: 'Test Guide' },
    ]);
  });

  test.each([
    [false, { lat: -38.99, lon: 175.81 }],
    [true, { lat: -38.98765, lon: 175.81234 }],
  ])(
    'with isExactPosition %s, the position is %o',
    async (isExactPosition, expectedPosition) => {
      await guide.postReport({
        lat: -38.98765,
        lon: 175.81234,
        isExactPosition,
      });

      expect(await guide.readOwnReports()).toMatchObject([expectedPosition]);
    }
  );

  test('a repeated id keeps the first report', async () => {
    const { id } = await guide.postReport({ note: 'First' });

    await guide.postReport({ id, note: 'Second' });

    expect(await guide.readOwnReports()).toMatchObject([{ note: 'First' }]);
  });

  test("a guide cannot replace another guide's report", async () => {
    const { id } = await guide.postReport();
    const otherGuide = await connectReportClient();

    await expect(otherGuide.postReport({ id })).rejects.toMatchObject(DENIED);
  });

  test('an angler cannot post', async () => {
    const subscriber = await connectReportClient('subscriber');

    await expect(subscriber.postReport()).rejects.toMatchObject(DENIED);
  });

  test.each([
    ['stage', 'larva'],
    ['intensity', 'blizzard'],
    ['lat', 91],
    ['note', 'x'.repeat(501)],
    ['id', 'a/b/c'],
  ])('an invalid %s is refused', async (field, value) => {
    await expect(guide.postReport({ [field]: value })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  test('the 21st report in an hour is refused', async () => {
    for (let index = 0; index < 20; index++) await guide.postReport();

    await expect(guide.postReport()).rejects.toMatchObject({
      code: 'functions/resource-exhausted',
    });
  });
});

describe('withdrawReport', () => {
  test('a withdrawn report keeps no position or note', async () => {
    const { id } = await guide.postReport();

    await guide.withdrawReport(id);

    const snapshot = await adminFirestore.doc(`guideReports/${id}`).get();
    expect(Object.keys(snapshot.data()).sort()).toEqual([
      'deleteAt',
      'reporterId',
    ]);
  });

  test('a post that arrives after its withdrawal is not published', async () => {
    const request = createReportRequest();
    await guide.withdrawReport(request.id);

    await guide.postReport(request);

    expect(await guide.readOwnReports()).toEqual([]);
  });

  test("a guide cannot withdraw another guide's report", async () => {
    const { id } = await guide.postReport();
    const otherGuide = await connectReportClient();

    await expect(otherGuide.withdrawReport(id)).rejects.toMatchObject(DENIED);
  });
});

describe('fetchGuideReports', () => {
  test('a subscriber reads a posted report', async () => {
    const { id } = await guide.postReport();
    const subscriber = await connectReportClient('subscriber');

    expect(await subscriber.readReports()).toContainEqual(
      expect.objectContaining({ id })
    );
  });

  test.each(['free', 'expired'])(
    'the query of a user who is %s is denied',
    async (kind) => {
      const user = await connectReportClient(kind);

      await expect(user.readReports()).rejects.toMatchObject({
        code: 'permission-denied',
      });
    }
  );

  test('an unchanged checksum returns the previous list', async () => {
    // No report of a concurrent test is unexpired at this time.
    const now = Date.now() + 2 * LIFETIME_MS;
    const previousList = await fetchGuideReports(guide.firestore, now);

    expect(await fetchGuideReports(guide.firestore, now, previousList)).toBe(
      previousList
    );
  });

  test('a report of an unknown insect hides no other report', async () => {
    const unknownReport = {
      ...createPostedReport(),
      insectId: 'cicada',
      reporterId: guide.userId,
    };
    await adminFirestore
      .doc(`guideReports/${unknownReport.id}`)
      .set(unknownReport);

    const { id } = await guide.postReport();

    expect(await guide.readOwnReports()).toMatchObject([{ id }]);
  });
});
