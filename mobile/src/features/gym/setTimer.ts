import type { Occurrence } from '@/features/items/occurrence';
import { getActiveTimer } from '@/features/timers/timerState';
import { getData } from '@/lib/records/queries';
import type { Records } from '@/lib/records/types';
import { SECOND_MS } from '@/lib/time/localDate';

import { MAX_DURATION_SEC } from './workout';

/** The timer of one timed set. It counts down from `targetSec`, or up if that is 0. */
export interface SetTimer {
  setId: string;
  startMs: number;
  targetSec: number;
}

/** Null once the set is completed or deleted, or the workout has been paused. */
export function getSetTimer(records: Records, occurrence: Occurrence): SetTimer | null {
  const storedTimer = getData(records, 'workoutSession', occurrence.key)?.setTimer;
  if (!storedTimer) return null;
  const { setId, startedAt } = storedTimer;
  const startMs = Date.parse(startedAt);
  const set = getData(records, 'workoutSet', setId);
  const interval = getActiveTimer(records, occurrence)?.intervals.at(-1);
  if (interval?.endMs !== null || interval.startMs > startMs) return null;
  if (set?.completedAt !== null || set.durationSec === null) return null;
  return { setId, startMs, targetSec: set.durationSec };
}

/** Stops at the target, so that the time taken to unlock the phone is not logged. */
export function getElapsedSec({ startMs, targetSec }: SetTimer, nowMs: number): number {
  const elapsedSec = Math.max(0, Math.floor((nowMs - startMs) / SECOND_MS));
  return Math.min(elapsedSec, targetSec || MAX_DURATION_SEC);
}
