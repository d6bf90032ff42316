import {
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  GUIDE_REPORTS_COLLECTION,
  REPORT_LIFETIME_MS,
  type GuideReport,
} from '@/lib/domain/reports/guideReport';

import { firestore } from '../shared/firebase';

function getReportReference(id: string): DocumentReference {
  return firestore.collection(GUIDE_REPORTS_COLLECTION).doc(id);
}

function assertNoOtherReporter(
  snapshot: DocumentSnapshot,
  reporterId: string
): void {
  if (snapshot.exists && snapshot.get('reporterId') !== reporterId) {
    throw new HttpsError(
      'permission-denied',
      `Report ${snapshot.id} does not belong to user ${reporterId}`
    );
  }
}

/** Resolves to true when `reporterId` has posted or withdrawn the report `id`. */
export async function hasReport(
  id: string,
  reporterId: string
): Promise<boolean> {
  const snapshot = await getReportReference(id).get();
  return snapshot.get('reporterId') === reporterId;
}

/** Leaves an existing report or tombstone unchanged. A TTL policy on `deleteAt` removes the document. */
export function saveReport(report: GuideReport): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getReportReference(report.id));
    assertNoOtherReporter(snapshot, report.reporterId);
    if (snapshot.exists) return;
    transaction.set(snapshot.ref, {
      ...report,
      deleteAt: Timestamp.fromMillis(report.expiresAt),
    });
  });
}

/** The tombstone keeps a delayed post from restoring the report. */
export function saveTombstone(id: string, reporterId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getReportReference(id));
    assertNoOtherReporter(snapshot, reporterId);
    transaction.set(snapshot.ref, {
      reporterId,
      deleteAt: Timestamp.fromMillis(Date.now() + REPORT_LIFETIME_MS),
    });
  });
}
