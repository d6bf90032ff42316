import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import type { Tutorial } from '@/lib/domain/catalog/tutorial';

/** By default, its video is missing from the server. */
export function createTutorial(overrides: Partial<Tutorial> = {}): Tutorial {
  return {
    id: 'tippet-ring',
    title: 'Adding a tippet ring to the end of a tapered leader',
    category: 'knot',
    summary: 'Change tippet without shortening the leader.',
    mediaUrl: `asset:${'0'.repeat(64)}`,
    steps: [
      'Leave the ring on its clip while you tie.',
      'Tie the leader to the ring with an improved clinch.',
      'Slide the ring off the clip, and tie on the tippet.',
    ],
    stepDurationSeconds: 5,
    free: true,
    ...overrides,
  };
}

/** Returns the `storedValues` of a device whose refreshed catalog adds `tutorials`. */
export function createStoredCatalog(tutorials: Tutorial[]) {
  return {
    catalog: {
      ...bundledCatalog,
      version: bundledCatalog.version + 1,
      tutorials: [...tutorials, ...bundledCatalog.tutorials],
    },
  };
}
