import { router } from 'expo-router';

import type { Specimen } from '@/lib/domain/specimen';

export function openInsectPage({ insectId, stage }: Specimen): void {
  router.push(`/insects/${insectId}?stage=${stage}`);
}
