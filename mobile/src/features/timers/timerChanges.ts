import {
  getOccurrenceKey,
  isUnfinished,
  pickReference,
  type Occurrence,
  type OccurrenceReference,
} from '@/features/items/occurrence';
import type { RecordChange, RecordData, Records } from '@/lib/records/types';
import { getLocalDate, toIsoInstant } from '@/lib/time/localDate';

import {
  fitIntervals,
  getActiveTimer,
  getStoredIntervals,
  getTrackedIntervals,
  type Interval,
} from './timerState';

type StatusFields = Pick<RecordData<'occurrenceStatus'>, 'status'> & Partial<RecordData<'occurrenceStatus'>>;

function putStatus(reference: OccurrenceReference, fields: StatusFields): RecordChange {
  const emptyFields = { actualStart: null, actualEnd: null, completedDate: null, isEstimated: false };
  return {
    collection: 'occurrenceStatus',
    id: getOccurrenceKey(reference),
    data: { ...pickReference(reference), ...emptyFields, ...fields },
  };
}

function putTimer(reference: OccurrenceReference, intervals: Interval[]): RecordChange {
  const storedIntervals = intervals.map(({ startMs, endMs }) => ({
    startedAt: toIsoInstant(startMs),
    endedAt: endMs === null ? null : toIsoInstant(endMs),
  }));
  return {
    collection: 'timer',
    id: getOccurrenceKey(reference),
    data: { ...pickReference(reference), intervals: storedIntervals },
  };
}

/** If the clock has gone back, the interval gets no length instead of a negative one. */
function closeIntervals(intervals: Interval[], nowMs: number): Interval[] {
  return intervals.map(({ startMs, endMs }) => ({ startMs, endMs: endMs ?? Math.max(startMs, nowMs) }));
}

/** The occurrence's time so far, including what a reopened one had before. */
function getKnownIntervals(records: Records, occurrence: Occurrence): Interval[] {
  const trackedIntervals = getTrackedIntervals(records, occurrence);
  if (trackedIntervals.length > 0) return trackedIntervals;
  // Without a running status, an open interval is left over from a sync conflict and has no known end.
  return getStoredIntervals(records, occurrence.key).filter(({ endMs }) => endMs !== null);
}

/** Stores `intervals` as a running or paused timer. */
export function buildRunningChanges(reference: OccurrenceReference, intervals: Interval[]): RecordChange[] {
  const actualStart = intervals[0] ? toIsoInstant(intervals[0].startMs) : null;
  return [putTimer(reference, intervals), putStatus(reference, { status: 'running', actualStart })];
}

/** Stores closed `intervals` as the actual time of a done occurrence. */
export function buildDoneChanges(reference: OccurrenceReference, intervals: Interval[]): RecordChange[] {
  const startMs = Math.min(...intervals.map((interval) => interval.startMs));
  const endMs = Math.max(...intervals.map((interval) => interval.endMs ?? interval.startMs));
  const times = {
    actualStart: toIsoInstant(startMs),
    actualEnd: toIsoInstant(endMs),
    completedDate: getLocalDate(endMs),
  };
  return [putTimer(reference, intervals), putStatus(reference, { status: 'done', ...times })];
}

/** Starts or resumes. The caller checks the timer limit. */
export function buildStartChanges(records: Records, occurrence: Occurrence, nowMs: number): RecordChange[] {
  const timer = getActiveTimer(records, occurrence);
  if (timer && !timer.isPaused) return [];
  const earlierIntervals = getKnownIntervals(records, occurrence);
  const intervals = [
    ...earlierIntervals,
    { startMs: Math.max(nowMs, earlierIntervals.at(-1)?.endMs ?? 0), endMs: null },
  ];
  return timer ? [putTimer(occurrence, intervals)] : buildRunningChanges(occurrence, intervals);
}

export function buildPauseChanges(records: Records, occurrence: Occurrence, nowMs: number): RecordChange[] {
  const timer = getActiveTimer(records, occurrence);
  return timer && !timer.isPaused ? [putTimer(occurrence, closeIntervals(timer.intervals, nowMs))] : [];
}

/** Without any timed interval, the occurrence is done with estimated times. */
export function buildFinishChanges(records: Records, occurrence: Occurrence, nowMs: number): RecordChange[] {
  if (occurrence.status === 'done') return [];
  const intervals = getKnownIntervals(records, occurrence);
  if (intervals.length > 0) return buildDoneChanges(occurrence, closeIntervals(intervals, nowMs));
  const today = getLocalDate(nowMs);
  const isCarriedTodo = occurrence.type === 'todo' && occurrence.occurrenceDate === null;
  const completedDate = !isCarriedTodo && occurrence.startDate < today ? occurrence.startDate : today;
  return [putStatus(occurrence, { status: 'done', completedDate, isEstimated: true })];
}

export function buildSkipChanges(records: Records, occurrence: Occurrence, nowMs: number): RecordChange[] {
  return [...buildPauseChanges(records, occurrence, nowMs), putStatus(occurrence, { status: 'skipped' })];
}

/** Makes the occurrence planned again. Its timer and logs stay. */
export function buildReopenChanges(_records: Records, occurrence: Occurrence): RecordChange[] {
  return isUnfinished(occurrence) ? [] : [{ collection: 'occurrenceStatus', id: occurrence.key, data: null }];
}

/** Sets the actual times. Null `endMs` corrects only the start of an active timer, which stays active. */
export function buildCorrectionChanges(
  records: Records,
  occurrence: Occurrence,
  startMs: number,
  endMs: number | null,
): RecordChange[] {
  const intervals = getKnownIntervals(records, occurrence);
  if (endMs !== null) return buildDoneChanges(occurrence, fitIntervals(intervals, startMs, endMs));
  const pausedAtMs = intervals.at(-1)?.endMs ?? null;
  return buildRunningChanges(
    occurrence,
    fitIntervals(intervals, startMs, pausedAtMs && Math.max(startMs, pausedAtMs)),
  );
}
