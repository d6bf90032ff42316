import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  fetchGuideReports,
  refreshGuideClaim,
  type GuideReportList,
} from '@/lib/api/reports';
import {
  listReports,
  type ListedReport,
} from '@/lib/domain/reports/reportQueue';
import { reportKeys } from '@/lib/reports/queryKeys';

import { useServices } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useEntitlement } from './useEntitlement';
import { useNow } from './useNow';
import { useReportQueue } from './useReportQueue';
import { useAccount, useAuthenticatedUserId, useOwnerId } from './useSession';

const POLL_INTERVAL_MS = 15_000;

interface GuideReports {
  reports: ListedReport[];
  isLoading: boolean;
  isError: boolean;
  refetch: () => void;
}

/** Returns the unexpired reports, with this user's queued ones. Polls while the screen is focused. */
export function useGuideReports(isEnabled = true): GuideReports {
  const { clock, firebase } = useServices();
  const { canUse, isGuide } = useEntitlement();
  const account = useAccount();
  const ownerId = useOwnerId();
  const isAuthenticated = useAuthenticatedUserId() === ownerId;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const queue = useReportQueue();
  const now = useNow(POLL_INTERVAL_MS);
  const canRead = canUse('guideLayer');

  const { data, isLoading, isError, refetch } = useQuery({
    queryKey: reportKeys.getPostedKey(ownerId),
    async queryFn({ client, queryKey }): Promise<GuideReportList> {
      if (isGuide) await refreshGuideClaim(firebase.auth);
      return fetchGuideReports(
        firebase.firestore,
        clock.getNow(),
        client.getQueryData(queryKey)
      );
    },
    enabled: isEnabled && canRead && isAuthenticated && isOnline && isFocused,
    refetchInterval: POLL_INTERVAL_MS,
  });

  const allReports = useMemo(() => {
    if (!isEnabled || !account) return [];
    return listReports(canRead && data ? data.reports : [], queue, account);
  }, [account, canRead, data, isEnabled, queue]);

  // The expired reports are last. Depending on the count, not on `now`, keeps the array until one expires.
  const unexpiredCount = allReports.filter(
    ({ expiresAt }) => expiresAt > now
  ).length;
  const reports = useMemo(
    () => allReports.slice(0, unexpiredCount),
    [allReports, unexpiredCount]
  );

  return { reports, isLoading, isError, refetch };
}
