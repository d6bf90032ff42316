import { router } from 'expo-router';

import {
  attachLocationFix,
  type LocatedCollection,
} from '@/lib/location/attachLocationFix';
import type { LocationResult } from '@/lib/location/getLocationFix';
import { showToast } from '@/lib/toast';

import { useServices, useStores } from './useAppContext';

export function showMissingPinToast(
  collection: LocatedCollection,
  id: string
): void {
  showToast({
    tone: 'primary',
    title: 'Saved without a pin',
    message: "GPS couldn't place you.",
    action: {
      label: 'Set pin',
      onPress: () => router.navigate(`/${collection}/${id}`),
    },
  });
}

type MissingPinHandler = (id: string, result: LocationResult | null) => void;

/**
 * Returns a function that locates a saved record, and continues after the screen closes.
 * It calls `onMissingPin` when the record still has no pin, and never rejects.
 */
export function useLocationFollowUp(
  collection: LocatedCollection,
  onMissingPin: MissingPinHandler = (id) => showMissingPinToast(collection, id)
): (id: string) => Promise<void> {
  const services = useServices();
  const { records } = useStores();

  return async (id) => {
    const result = await attachLocationFix(services, records, {
      collection,
      id,
    }).catch(() => null);
    if (records.getState().partition.getRecord(collection, id)?.lat === null)
      onMissingPin(id, result);
  };
}
