import { randomUUID } from 'node:crypto';

import {
  createGuideReport,
  type GuideReport,
  type ReportRequest,
} from '@/lib/domain/reports/guideReport';

/** The default is a heavy mayfly dun hatch, seen now, in New Zealand: far from every area that a test displays. */
export function createReportRequest(
  changes: Partial<ReportRequest> = {}
): ReportRequest {
  return {
    id: randomUUID(),
    insectId: 'mayfly',
    stage: 'dun',
    intensity: 'heavy',
    lat: -38.98765,
    lon: 175.81234,
    isExactPosition: false,
    observedAt: Date.now(),
    note: 'Olives from noon on',
    ...changes,
  };
}

export function createPostedReport(
  changes: Partial<ReportRequest> = {}
): GuideReport {
  return createGuideReport(createReportRequest(changes), {
    userId: 'guide-1',
    displayName: 'Test Guide',
  });
}
