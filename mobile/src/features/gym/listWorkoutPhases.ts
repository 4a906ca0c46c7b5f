import type { Occurrence } from '@/features/items/occurrence';
import type { TimerPhase } from '@/features/timers/timerPhases';
import type { ActiveTimer } from '@/features/timers/timerState';
import { i18n } from '@/lib/i18n/i18n';
import type { Records } from '@/lib/records/types';
import { SECOND_MS } from '@/lib/time/localDate';

import { describeNextSet, describeWorkoutSet } from './describeWorkoutSet';
import { getSetTimer } from './setTimer';
import { getRestSpan, getWorkout } from './workoutSession';

function getRestPhase(records: Records, occurrence: Occurrence): TimerPhase | null {
  const span = getRestSpan(records, occurrence.key);
  if (!span) return null;
  return {
    ...span,
    id: `rest-${occurrence.key}-${span.startMs}`,
    occurrenceKey: occurrence.key,
    label: i18n.t('gym.rest.label'),
    alertTitle: i18n.t('gym.rest.alertTitle'),
    alertBody: describeNextSet(records, getWorkout(records, occurrence)) ?? occurrence.title,
  };
}

function getTimedSetPhase(records: Records, occurrence: Occurrence): TimerPhase | null {
  const timer = getSetTimer(records, occurrence);
  if (!timer || timer.targetSec === 0) return null;
  const { setId, startMs, targetSec } = timer;
  const description = describeWorkoutSet(records, getWorkout(records, occurrence), setId);
  return {
    id: `set-${occurrence.key}-${startMs}`,
    occurrenceKey: occurrence.key,
    startMs,
    endMs: startMs + targetSec * SECOND_MS,
    label: description,
    alertTitle: i18n.t('gym.timer.ended'),
    alertBody: description,
  };
}

/** The countdown of a workout's timed set or, without one, of its rest. */
export function listWorkoutPhases(records: Records, { occurrence }: ActiveTimer): TimerPhase[] {
  if (occurrence.kind !== 'gym') return [];
  const phase = getTimedSetPhase(records, occurrence) ?? getRestPhase(records, occurrence);
  return phase ? [phase] : [];
}
