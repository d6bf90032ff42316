import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createGuideReport } from '@/lib/domain/reports/guideReport';
import {
  hasUnsentChanges,
  REFUSAL_MESSAGES,
  type ReportRefusal,
} from '@/lib/domain/reports/reportQueue';
import type { Account } from '@/lib/domain/user';
import {
  cachePostedReport,
  evictPostedReport,
} from '@/lib/reports/postedReportCache';
import { reportKeys } from '@/lib/reports/queryKeys';
import { sendReportQueue } from '@/lib/reports/sendReportQueue';
import { showToast } from '@/lib/toast';

import { useServices } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useReportQueue } from './useReportQueue';
import { useAccount, useAuthenticatedUserId } from './useSession';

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
  const account = useAccount();
  const authenticatedUserId = useAuthenticatedUserId();
  const queue = useReportQueue();

  const { mutate: sendQueue } = useMutation({
    mutationFn: (reporter: Account) =>
      sendReportQueue(services, reporter.userId, {
        onPosted: (request) =>
          cachePostedReport(queryClient, createGuideReport(request, reporter)),
        onWithdrawn: (id) =>
          evictPostedReport(queryClient, reporter.userId, id),
        onRefused: showRefusal,
      }),
    onSettled: (_result, _error, { userId }) =>
      queryClient.invalidateQueries({
        queryKey: reportKeys.getOwnerKey(userId),
      }),
  });

  useEffect(() => {
    if (!isOnline || !hasUnsentChanges(queue)) return;
    if (!account || account.userId !== authenticatedUserId) return;
    sendQueue(account);
    const timer = setInterval(() => sendQueue(account), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [account, authenticatedUserId, isOnline, queue, sendQueue]);
}
