import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  hasUnsentChanges,
  REFUSAL_MESSAGES,
  type ReportRefusal,
} from '@/lib/domain/reports/reportQueue';
import { reportKeys } from '@/lib/reports/queryKeys';
import { sendReportQueue } from '@/lib/reports/sendReportQueue';
import { showToast } from '@/lib/toast';

import { useServices } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useReportQueue } from './useReportQueue';
import { useAuthenticatedUserId } from './useSession';

const RETRY_INTERVAL_MS = 30_000;

function showRefusal(refusal: ReportRefusal): void {
  showToast({
    tone: 'danger',
    title: "Your report wasn't posted",
    message: REFUSAL_MESSAGES[refusal],
  });
}

/** Sends the report queue when it changes or the device reconnects, and retries while online. */
export function useReportSender(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const authenticatedUserId = useAuthenticatedUserId();
  const queue = useReportQueue();

  const { mutate: sendQueue } = useMutation({
    mutationFn: (userId: string) =>
      sendReportQueue(services, userId, showRefusal),
    // In this order, a sent report is always in one of the two queries, so its pin never disappears.
    async onSettled(_result, _error, userId) {
      await queryClient.invalidateQueries({
        queryKey: reportKeys.getPostedKey(userId),
      });
      await queryClient.invalidateQueries({
        queryKey: reportKeys.getQueueKey(userId),
      });
    },
  });

  useEffect(() => {
    if (!isOnline || !authenticatedUserId || !hasUnsentChanges(queue)) return;
    sendQueue(authenticatedUserId);
    const timer = setInterval(
      () => sendQueue(authenticatedUserId),
      RETRY_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, [authenticatedUserId, isOnline, queue, sendQueue]);
}
