import { shallowEqual } from 'react-redux';

import { pickReference, type Occurrence } from '@/features/items/occurrence';
import { getData, listSessionRecords } from '@/lib/records/queries';
import { definitions } from '@/lib/records/schemas';
import type { RecordChange, RecordData, Records } from '@/lib/records/types';
import { SECOND_MS, toInstantMs, toIsoInstant } from '@/lib/time/localDate';
import type { TimeSpan } from '@/lib/time/timeSpan';

import { getExerciseHistory, type ExerciseHistory } from './exerciseHistory';
import { findEntry, isRoundCompleted } from './setOrder';
import { getElapsedSec, getSetTimer } from './setTimer';
import { buildTemplateWorkout } from './templates/templates';
import { flattenWorkout, groupSets, type Workout } from './workout';
import { updateSets } from './workoutEdits';

type WorkoutSession = RecordData<'workoutSession'>;

const MAX_REST_MS = definitions.TemplateSet.properties.restSec.maximum * SECOND_MS;

function getStartMs({ actualStartMs, startDate, startTime }: Occurrence): number {
  return actualStartMs ?? toInstantMs(startDate, startTime ?? undefined);
}

/** The workouts before `occurrence`. */
export function getEarlierHistory(records: Records, occurrence: Occurrence): ExerciseHistory {
  return getExerciseHistory(records, occurrence.key, getStartMs(occurrence));
}

export function getTemplateId(records: Records, occurrence: Occurrence): string | null {
  return (getData(records, 'workoutSession', occurrence.key) ?? occurrence).templateId;
}

/** Until its first edit a workout has no records and shows the attached template, wherever it was started. */
export function getWorkout(records: Records, occurrence: Occurrence): Workout {
  const { key, templateId } = occurrence;
  if (templateId !== null && !getData(records, 'workoutSession', key))
    return buildTemplateWorkout(records, getEarlierHistory(records, occurrence), templateId, key);
  const setRecords = listSessionRecords(records, 'workoutSet', key);
  return groupSets(setRecords.map(({ id, data: { sessionId, ...set } }) => ({ ...set, id })));
}

/** The latest rest period, which may have ended. */
export function getRestSpan(records: Records, sessionId: string): TimeSpan | null {
  const rest = getData(records, 'workoutSession', sessionId)?.rest;
  return rest ? { startMs: Date.parse(rest.startedAt), endMs: Date.parse(rest.endsAt) } : null;
}

function toRestPeriod(startMs: number, endMs: number): WorkoutSession['rest'] {
  return endMs > startMs ? { startedAt: toIsoInstant(startMs), endsAt: toIsoInstant(endMs) } : null;
}

function buildSessionChanges(
  records: Records,
  occurrence: Occurrence,
  fields: Partial<WorkoutSession>,
): RecordChange[] {
  const session = getData(records, 'workoutSession', occurrence.key);
  const data = {
    templateId: occurrence.templateId,
    rest: null,
    setTimer: null,
    ...session,
    ...pickReference(occurrence),
    startedAt: toIsoInstant(getStartMs(occurrence)),
    ...fields,
  };
  return shallowEqual(data, session) ? [] : [{ collection: 'workoutSession', id: occurrence.key, data }];
}

export function buildSetDeletions(setIds: string[]): RecordChange[] {
  return setIds.map((id) => ({ collection: 'workoutSet', id, data: null }));
}

/** Stores `workout`. Only the records that differ are written, so that edits on two phones merge. */
export function buildWorkoutChanges(
  records: Records,
  occurrence: Occurrence,
  workout: Workout,
  sessionFields: Partial<WorkoutSession> = {},
): RecordChange[] {
  const flatSets = flattenWorkout(workout);
  const keptIds = new Set(flatSets.map(({ id }) => id));
  const storedIds = listSessionRecords(records, 'workoutSet', occurrence.key).map(({ id }) => id);
  const setChanges = flatSets.flatMap(({ id, ...set }): RecordChange[] => {
    const data = { ...set, sessionId: occurrence.key };
    return shallowEqual(data, getData(records, 'workoutSet', id))
      ? []
      : [{ collection: 'workoutSet', id, data }];
  });
  return [
    ...buildSessionChanges(records, occurrence, sessionFields),
    ...setChanges,
    ...buildSetDeletions(storedIds.filter((id) => !keptIds.has(id))),
  ];
}

/**
 * Completes a set, with the time on its timer if that is running.
 * In a running workout, the rest starts if that completes its round and no other set is being timed.
 */
export function buildCompleteSetChanges(
  records: Records,
  occurrence: Occurrence,
  setId: string,
  nowMs: number,
): RecordChange[] {
  const timer = getSetTimer(records, occurrence);
  const isTimed = timer?.setId === setId;
  const workout = updateSets(getWorkout(records, occurrence), [setId], {
    completedAt: toIsoInstant(nowMs),
    ...(isTimed && { durationSec: Math.max(1, getElapsedSec(timer, nowMs)) }),
  });
  if (timer && !isTimed) return buildWorkoutChanges(records, occurrence, workout);
  const isResting = occurrence.status === 'running' && isRoundCompleted(workout, setId);
  const restSec = isResting ? (findEntry(workout, setId)?.restSec ?? 0) : 0;
  const rest = toRestPeriod(nowMs, nowMs + restSec * SECOND_MS);
  return buildWorkoutChanges(records, occurrence, workout, { rest, setTimer: null });
}

/** Makes a set pending again, and cancels the rest if that set started it. */
export function buildReopenSetChanges(
  records: Records,
  occurrence: Occurrence,
  setId: string,
): RecordChange[] {
  const completedAt = getData(records, 'workoutSet', setId)?.completedAt;
  const hasStartedRest =
    completedAt && Date.parse(completedAt) === getRestSpan(records, occurrence.key)?.startMs;
  const workout = updateSets(getWorkout(records, occurrence), [setId], { completedAt: null });
  return buildWorkoutChanges(records, occurrence, workout, hasStartedRest ? { rest: null } : {});
}

/** Ends the rest, and stores the sets of an unedited template so that `setId` has a record. */
export function buildStartSetTimerChanges(
  records: Records,
  occurrence: Occurrence,
  setId: string,
  nowMs: number,
): RecordChange[] {
  const setTimer = { setId, startedAt: toIsoInstant(nowMs) };
  return buildWorkoutChanges(records, occurrence, getWorkout(records, occurrence), { rest: null, setTimer });
}

export function buildCancelSetTimerChanges(records: Records, occurrence: Occurrence): RecordChange[] {
  return buildSessionChanges(records, occurrence, { setTimer: null });
}

export function buildSkipRestChanges(records: Records, occurrence: Occurrence): RecordChange[] {
  return buildSessionChanges(records, occurrence, { rest: null });
}

/** Moves the end of the rest by `offsetSec`. An end at or before `nowMs` skips the rest. */
export function buildAdjustRestChanges(
  records: Records,
  occurrence: Occurrence,
  offsetSec: number,
  nowMs: number,
): RecordChange[] {
  const span = getRestSpan(records, occurrence.key);
  if (!span) return [];
  const endMs = Math.min(span.endMs + offsetSec * SECOND_MS, span.startMs + MAX_REST_MS);
  const rest = endMs > nowMs ? toRestPeriod(span.startMs, endMs) : null;
  return buildSessionChanges(records, occurrence, { rest });
}
