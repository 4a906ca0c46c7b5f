import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/RuntimeContext';
import { getLocalDate, MINUTE_MS, type LocalDate } from '@/lib/time/localDate';

/** The current time, rounded down to `resolutionMs`. The component re-renders only when that value changes. */
export function useNow(resolutionMs = MINUTE_MS): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    clock.subscribe,
    () => Math.floor(clock.getNow() / resolutionMs) * resolutionMs,
  );
}

export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => getLocalDate(clock.getNow()));
}
