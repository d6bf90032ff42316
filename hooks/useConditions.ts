import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchConditions } from '@/lib/api/conditions';
import {
  fillConditions,
  getConditionsRequest,
  needsAutoFill,
} from '@/lib/domain/catches/conditions';
import type { FeedConditions } from '@/lib/domain/feeds/conditions';
import type { CatchFields } from '@/lib/domain/records/catch';

import { useServices } from './useAppContext';
import { useIsOnline } from './useConnection';
import { useRecords } from './useRecords';
import { useAccount } from './useSession';

/** `incomplete` means that a request is possible, and that some field still awaits its result. */
export type AutoFillStatus =
  'complete' | 'noPin' | 'signedOut' | 'offline' | 'incomplete';

export interface AutoFill {
  /** The catch with the readings that have arrived. */
  record: CatchFields;
  feed: FeedConditions | undefined;
  status: AutoFillStatus;
  isFetching: boolean;
  retryFetch: () => void;
}

export function useAutoFillStatus(record: CatchFields): AutoFillStatus {
  const isOnline = useIsOnline();
  const account = useAccount();
  if (!needsAutoFill(record)) return 'complete';
  if (record.lat === null) return 'noPin';
  if (!account) return 'signedOut';
  return isOnline ? 'incomplete' : 'offline';
}

/** Fetches the conditions that `record` lacks, and stores nothing. */
export function useConditions(record: CatchFields): AutoFill {
  const { functions } = useServices().firebase;
  const request = getConditionsRequest(record, useRecords('waterBodies'));
  const {
    data: feed,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['conditions', request],
    queryFn: request ? () => fetchConditions(functions, request) : skipToken,
    enabled: useAutoFillStatus(record) === 'incomplete',
  });
  const filledRecord = useMemo(
    () => (feed ? fillConditions(record, feed) : record),
    [feed, record]
  );
  const status = useAutoFillStatus(filledRecord);

  return useMemo(
    () => ({
      record: filledRecord,
      feed,
      status,
      isFetching,
      retryFetch: () => void refetch(),
    }),
    [feed, filledRecord, isFetching, refetch, status]
  );
}
