import type { Tutorial } from '@/lib/domain/catalog/tutorial';

import { useCatalog } from './useCatalog';

export function useTutorial(tutorialId: string): Tutorial | undefined {
  return useCatalog().tutorials.find(({ id }) => id === tutorialId);
}
