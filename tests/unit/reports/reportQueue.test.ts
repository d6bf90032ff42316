import fc from 'fast-check';

import { getDistanceKm } from '@/lib/domain/position';
import {
  REPORT_LIFETIME_MS,
  roundReportPosition,
} from '@/lib/domain/reports/guideReport';
import {
  addPost,
  addWithdrawal,
  EMPTY_REPORT_QUEUE,
  hasUnsentChanges,
  listReports,
  refusePost,
} from '@/lib/domain/reports/reportQueue';
import {
  createPostedReport,
  createReportRequest,
} from '@/tests/helpers/factories/guideReport';

const ACCOUNT = { userId: 'guide-1', displayName: 'Test Guide', email: null };
const REQUEST = createReportRequest({ id: 'report-1' });
const QUEUE = addPost(EMPTY_REPORT_QUEUE, REQUEST);
const HALF_MILE_KM = 0.8047;

test('rounding moves a position by less than half a mile', () => {
  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(positions, (position) => {
      const rounded = roundReportPosition({ ...REQUEST, ...position });
      expect(getDistanceKm(position, rounded)).toBeLessThan(HALF_MILE_KM);
    }),
    { seed: 1 }
  );
});

test('a report that is both queued and posted is listed once', () => {
  expect(
    listReports([createPostedReport(REQUEST)], QUEUE, ACCOUNT)
  ).toMatchObject([{ isPosted: true }]);
});

test('a queued withdrawal hides a posted report', () => {
  const queue = addWithdrawal(EMPTY_REPORT_QUEUE, REQUEST.id);

  expect(listReports([createPostedReport(REQUEST)], queue, ACCOUNT)).toEqual(
    []
  );
});

test('the newest report is listed first', () => {
  const olderReport = createPostedReport({
    id: 'older',
    observedAt: REQUEST.observedAt - 1,
  });

  expect(listReports([olderReport], QUEUE, ACCOUNT)).toMatchObject([
    { id: 'report-1' },
    { id: 'older' },
  ]);
});

test('a post that is added twice is queued once', () => {
  expect(addPost(QUEUE, REQUEST)).toEqual(QUEUE);
});

test('a refused post is not sent again', () => {
  expect(hasUnsentChanges(refusePost(QUEUE, REQUEST.id, 'not_guide'))).toBe(
    false
  );
});

test('a new post drops a refused post that has expired', () => {
  const laterRequest = createReportRequest({
    observedAt: REQUEST.observedAt + REPORT_LIFETIME_MS,
  });

  const queue = addPost(
    refusePost(QUEUE, REQUEST.id, 'not_guide'),
    laterRequest
  );

  expect(queue.posts).toEqual([{ request: laterRequest, refusal: null }]);
});
