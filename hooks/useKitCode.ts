import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { createSubscriptionsApi } from '@/lib/api/subscriptions';

import { useServices } from './useAppContext';
import { useCacheStatus } from './useSubscriptionStatus';

export function useRedeemKit(): UseMutationResult<void, Error, string> {
  const { firebase, clock } = useServices();
  const cacheStatus = useCacheStatus();
  // A retry after a lost response repeats the ID, so the server does not refuse it as a reuse.
  const [requestId] = useState(() => createUuid());

  return useMutation({
    async mutationFn(code) {
      const api = createSubscriptionsApi(firebase.functions, clock);
      await cacheStatus(await api.redeemKit(code, requestId));
    },
  });
}
