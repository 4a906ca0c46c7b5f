import { getOccurrence } from '@/features/items/occurrence';
import { startTimer } from '@/features/timers/timerActions';
import { commitChanges } from '@/lib/records/commitChanges';
import type { AppThunk } from '@/shell/store';

import { isCompleted, type SetEntry } from './workout';
import { buildCompleteSetChanges, buildReopenSetChanges, buildStartSetTimerChanges } from './workoutSession';

/** Completing a set of a paused or planned workout also runs its timer, if a timer slot is free. */
export function toggleSet(key: string, set: SetEntry): AppThunk {
  return (dispatch, getState, { services }) => {
    const isDone = getOccurrence(getState().records, key)?.status === 'done';
    if (!isDone && !isCompleted(set)) dispatch(startTimer(key));
    const { records } = getState();
    const occurrence = getOccurrence(records, key);
    if (!occurrence) return;
    const changes = isCompleted(set)
      ? buildReopenSetChanges(records, occurrence, set.id)
      : buildCompleteSetChanges(records, occurrence, set.id, services.clock.getNow());
    dispatch(commitChanges(changes));
  };
}

/** Starts the timer of a timed set in a running workout. */
export function startSetTimer(key: string, setId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const { records } = getState();
    const occurrence = getOccurrence(records, key);
    if (occurrence)
      dispatch(commitChanges(buildStartSetTimerChanges(records, occurrence, setId, services.clock.getNow())));
  };
}
