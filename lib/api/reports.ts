import type { Auth } from 'firebase/auth';
import {
  collection,
  getAggregate,
  getDocs,
  limit,
  orderBy,
  query,
  sum,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import { z } from 'zod';

import {
  GUIDE_REPORTS_COLLECTION,
  guideReportSchema,
  type GuideReport,
  type ReportRequest,
} from '@/lib/domain/reports/guideReport';

import { callFunction, withTimeout } from './client';

const MAX_REPORT_COUNT = 2000;

export interface GuideReportList {
  reports: GuideReport[];
  /** The sum of `expiresAt`, which each post, withdrawal and expiry changes. Null after a local change. */
  checksum: number | null;
}

/**
 * Reads the newest unexpired reports, or returns `previousList` when the checksum
 * is unchanged. Firestore bills the checksum as one read per 1,000 reports.
 */
export async function fetchGuideReports(
  firestore: Firestore,
  now: number,
  previousList?: GuideReportList
): Promise<GuideReportList> {
  const reportQuery = query(
    collection(firestore, GUIDE_REPORTS_COLLECTION),
    where('expiresAt', '>', now),
    orderBy('expiresAt', 'desc'),
    limit(MAX_REPORT_COUNT)
  );
  const aggregate = await withTimeout(
    getAggregate(reportQuery, { checksum: sum('expiresAt') })
  );
  const { checksum } = aggregate.data();
  if (checksum === previousList?.checksum) return previousList;

  const { docs } = await withTimeout(getDocs(reportQuery));
  // A newer app version can report an insect that this version cannot show.
  const reports = docs.flatMap(
    (document) => guideReportSchema.safeParse(document.data()).data ?? []
  );
  return { reports, checksum };
}

/** Replaces an ID token that was issued before the `guide` claim was granted. */
export async function refreshGuideClaim({ currentUser }: Auth): Promise<void> {
  if (!currentUser) return;
  const { claims } = await withTimeout(currentUser.getIdTokenResult());
  if (!claims.guide) await withTimeout(currentUser.getIdToken(true));
}

export async function postReport(
  functions: Functions,
  request: ReportRequest
): Promise<void> {
  await callFunction(functions, 'postReport', request, z.null());
}

export async function withdrawReport(
  functions: Functions,
  id: string
): Promise<void> {
  await callFunction(functions, 'withdrawReport', { id }, z.null());
}
