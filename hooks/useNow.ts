import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from './useAppContext';
import { useForeground } from './useForeground';

/** Returns the current time for display, refreshed every `intervalMs` and on foreground. */
export function useNow(intervalMs: number = millisecondsInMinute): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useForeground(() => setNow(clock.getNow()));
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}
