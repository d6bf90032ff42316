import { router } from 'expo-router';

import type { BodyColor } from '@/lib/domain/angling';
import type { Specimen } from '@/lib/domain/specimen';

export function openRiseReading(
  { insectId, stage }: Specimen,
  traits?: { hatchId: string; hookSize: number; color: BodyColor }
): void {
  router.push({
    pathname: '/identify/rise',
    params: { insectId, stage, ...traits },
  });
}
