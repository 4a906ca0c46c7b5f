import type { Occurrence } from '@/features/items/occurrence';
import type { TimerPhase } from '@/features/timers/timerPhases';
import type { ActiveTimer } from '@/features/timers/timerState';
import { i18n } from '@/lib/i18n/i18n';
import type { Records } from '@/lib/records/types';

import { getExercise } from './exercises';
import { findEntry, findNextSet, getSetNumber } from './setOrder';
import { describeSetPosition } from './labels';
import { getRestSpan, getWorkout } from './workoutSession';

/** "Next: Bench Press, Set 3", or null if no set is pending. */
export function describeNextSet(records: Records, occurrence: Occurrence): string | null {
  const workout = getWorkout(records, occurrence);
  const set = findNextSet(workout);
  const entry = set && findEntry(workout, set.id);
  if (!set || !entry) return null;
  return i18n.t('gym.rest.next', {
    exercise: getExercise(records, entry.exerciseId).name,
    set: describeSetPosition(set, getSetNumber(entry.sets, set)),
  });
}

export function listRestPhases(records: Records, { occurrence }: ActiveTimer): TimerPhase[] {
  const span = occurrence.kind === 'gym' ? getRestSpan(records, occurrence.key) : null;
  if (!span) return [];
  return [
    {
      ...span,
      id: `rest-${occurrence.key}-${span.startMs}`,
      occurrenceKey: occurrence.key,
      label: i18n.t('gym.rest.label'),
      alertTitle: i18n.t('gym.rest.alertTitle'),
      alertBody: describeNextSet(records, occurrence) ?? occurrence.title,
    },
  ];
}
