import { listFocusPhases } from '@/features/focus/listFocusPhases';
import { listWorkoutPhases } from '@/features/gym/listWorkoutPhases';
import type { Records } from '@/lib/records/types';
import type { TimeSpan } from '@/lib/time/timeSpan';

import { listActiveTimers } from './timerState';

/** A countdown inside a running timer: a rest between sets, or a focus round or break. */
export interface TimerPhase extends TimeSpan {
  id: string;
  occurrenceKey: string;
  /** Shown on the lock screen during the phase. */
  label: string;
  /** The notification at `endMs`. */
  alertTitle: string;
  alertBody: string;
}

/** The current and future phases of all timers that are not paused, by end time. */
export function listTimerPhases(records: Records, nowMs: number): TimerPhase[] {
  return listActiveTimers(records)
    .filter(({ isPaused }) => !isPaused)
    .flatMap((timer) => [...listWorkoutPhases(records, timer), ...listFocusPhases(records, timer, nowMs)])
    .filter(({ endMs }) => endMs > nowMs)
    .sort((first, second) => first.endMs - second.endMs);
}
