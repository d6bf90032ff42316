import { useQuery } from '@tanstack/react-query';

import { deleteUnreferencedPhotos } from '@/lib/photos/deleteUnreferencedPhotos';

import { useServices, useStores } from './useAppContext';
import { useRecordsStatus } from './useRecords';

/** Once per launch, deletes the photos that were removed from a form or left in a discarded draft. */
export function usePhotoCleanup(): void {
  const services = useServices();
  const { records } = useStores();

  useQuery({
    queryKey: ['photoCleanup'],
    async queryFn() {
      await deleteUnreferencedPhotos(services, records.getState().partition);
      return null;
    },
    enabled: useRecordsStatus().status === 'ready',
    staleTime: 'static',
  });
}
