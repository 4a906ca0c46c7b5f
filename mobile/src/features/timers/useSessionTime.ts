import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/RuntimeContext';
import type { Occurrence } from '@/features/items/occurrence';
import { useRecords } from '@/hooks/useStore';
import { SECOND_MS } from '@/lib/time/localDate';

import { getActiveTimer, getElapsedMs, getTrackedIntervals } from './timerState';

/** An occurrence's tracked time in whole seconds. The component re-renders each second while the timer runs. */
export function useSessionTime(occurrence: Occurrence): { elapsedMs: number; isPaused: boolean } {
  const { clock } = useServices();
  const records = useRecords();
  const intervals = useMemo(() => getTrackedIntervals(records, occurrence), [records, occurrence]);
  const elapsedMs = useSyncExternalStore(
    clock.subscribe,
    () => Math.floor(getElapsedMs(intervals, clock.getNow()) / SECOND_MS) * SECOND_MS,
  );
  return { elapsedMs, isPaused: getActiveTimer(records, occurrence)?.isPaused ?? false };
}
