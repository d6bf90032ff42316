import type { QueryClient } from '@tanstack/react-query';

import type { GuideReportList } from '@/lib/api/reports';
import type { GuideReport } from '@/lib/domain/reports/guideReport';

import { reportKeys } from './queryKeys';

async function replaceCachedReport(
  queryClient: QueryClient,
  ownerId: string,
  id: string,
  replacements: GuideReport[]
): Promise<void> {
  const queryKey = reportKeys.getPostedKey(ownerId);
  // A read that started before the server accepted the change would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  const reports =
    queryClient.getQueryData<GuideReportList>(queryKey)?.reports ?? [];
  queryClient.setQueryData<GuideReportList>(queryKey, {
    reports: [...reports.filter((report) => report.id !== id), ...replacements],
    checksum: null,
  });
}

/** Keeps `report` on its guide's map between its post and the next successful read. */
export function cachePostedReport(
  queryClient: QueryClient,
  report: GuideReport
): Promise<void> {
  return replaceCachedReport(queryClient, report.reporterId, report.id, [
    report,
  ]);
}

export function evictPostedReport(
  queryClient: QueryClient,
  ownerId: string,
  id: string
): Promise<void> {
  return replaceCachedReport(queryClient, ownerId, id, []);
}
