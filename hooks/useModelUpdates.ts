import { useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useStore } from 'zustand';

import { updateModel } from '@/lib/models/updateModel';

import { useServices, useStores } from './useAppContext';
import { classifierKeys } from './useClassifier';

/** Checks for a newer model when an unmetered connection is available, at most daily while the app runs. */
export function useModelUpdates(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const canDownload = useStore(
    useStores().connection,
    ({ isOnline, isUnmetered }) => isOnline && isUnmetered
  );

  useQuery({
    queryKey: ['modelUpdate'],
    async queryFn() {
      const isUpdated = await updateModel(services);
      if (isUpdated)
        await queryClient.invalidateQueries({ queryKey: classifierKeys.model });
      return isUpdated;
    },
    enabled: canDownload,
    staleTime: millisecondsInDay,
  });
}
