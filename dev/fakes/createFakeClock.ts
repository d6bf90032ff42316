import type { Clock } from '@/lib/services/clock';

interface FakeClock extends Clock {
  setNow(now: number): void;
}

/** A running clock that starts at `initialNow`. */
export function createFakeClock(initialNow: number = Date.now()): FakeClock {
  let offsetMs = initialNow - Date.now();
  return {
    getNow: () => Date.now() + offsetMs,
    setNow(now) {
      offsetMs = now - Date.now();
    },
  };
}
