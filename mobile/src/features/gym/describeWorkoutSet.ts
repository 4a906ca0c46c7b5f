import { i18n } from '@/lib/i18n/i18n';
import type { Records } from '@/lib/records/types';

import { getExercise } from './exercises';
import { describeSetPosition } from './labels';
import { findEntry, findNextSet, getSetNumber } from './setOrder';
import type { Workout } from './workout';

/** "Bench Press, Set 3". Empty if `workout` has no set with `setId`. */
export function describeWorkoutSet(records: Records, workout: Workout, setId: string): string {
  const entry = findEntry(workout, setId);
  const set = entry?.sets.find(({ id }) => id === setId);
  if (!entry || !set) return '';
  const position = describeSetPosition(set, getSetNumber(entry.sets, set));
  return `${getExercise(records, entry.exerciseId).name}, ${position}`;
}

/** "Next: Bench Press, Set 3", or null if no set is pending. */
export function describeNextSet(records: Records, workout: Workout): string | null {
  const set = findNextSet(workout);
  return set ? i18n.t('gym.rest.next', { set: describeWorkoutSet(records, workout, set.id) }) : null;
}
