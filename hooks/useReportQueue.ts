import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  EMPTY_REPORT_QUEUE,
  type ReportQueue,
} from '@/lib/domain/reports/reportQueue';
import { reportKeys } from '@/lib/reports/queryKeys';
import {
  readReportQueue,
  updateReportQueue,
  type QueueUpdate,
} from '@/lib/reports/storedReportQueue';

import { useServices } from './useAppContext';
import { useOwnerId } from './useSession';

export function useReportQueue(): ReportQueue {
  const { storage } = useServices();
  const ownerId = useOwnerId();
  const { data = EMPTY_REPORT_QUEUE } = useQuery({
    queryKey: reportKeys.getQueueKey(ownerId),
    queryFn: () => readReportQueue(storage, ownerId),
    staleTime: Infinity,
  });
  return data;
}

/** The returned function resolves on the local write. `useReportSender` sends the change. */
export function useUpdateReportQueue(): (
  applyUpdate: QueueUpdate
) => Promise<void> {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const ownerId = useOwnerId();

  return async (applyUpdate) => {
    await updateReportQueue(storage, ownerId, applyUpdate);
    await queryClient.invalidateQueries({
      queryKey: reportKeys.getQueueKey(ownerId),
    });
  };
}
