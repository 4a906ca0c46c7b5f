import { getDayPlan, isTimedEntry, type DayEntry, type TimedEntry } from '@/features/items/dayPlan';
import { buildOccurrenceChanges } from '@/features/items/editChanges';
import { OPEN_PLACEHOLDER_MIN } from '@/features/items/occurrence';
import { findFreeSlots, roundUpMinute, type PlanningContext } from '@/features/quickText/freeSlots';
import { stampChanges } from '@/lib/records/commitChanges';
import { recordsMerged, recordsReducer } from '@/lib/records/recordsSlice';
import type { RecordChange, Records } from '@/lib/records/types';
import {
  addDays,
  getLocalDate,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  toLocalTime,
  type LocalDate,
} from '@/lib/time/localDate';
import type { DaySegment } from '@/lib/time/timeSpan';

export interface ReplanCandidates {
  /** Events and timed to-dos whose planned time is over. */
  missed: TimedEntry[];
  /** Events whose planned end is still ahead. */
  remaining: TimedEntry[];
}

export interface ReplanChoices {
  /** Minutes, or `now` to move the earliest overdue event to the current time. */
  delay: number | 'now';
  /** The keys of the occurrences that keep their time. */
  fixedKeys: string[];
}

export interface ReplanRow {
  entry: TimedEntry;
  /** Null if the occurrence keeps its time. */
  target: { date: LocalDate; startMinute: number } | null;
}

export interface Replan {
  missed: ReplanRow[];
  remaining: ReplanRow[];
  delayMin: number;
  /** One change per moved occurrence. */
  changes: RecordChange[];
  /** Today's plan with `changes` applied. */
  previewEntries: DayEntry[];
}

/** Only occurrences that are planned for today and have not been started can be replanned. */
export function listReplanCandidates(entries: DayEntry[], nowMs: number): ReplanCandidates {
  const today = getLocalDate(nowMs);
  const planned = entries
    .filter(isTimedEntry)
    .filter(({ occurrence }) => occurrence.status === 'planned' && occurrence.startDate === today);
  return {
    missed: planned.filter(({ span }) => span.endMs <= nowMs),
    remaining: planned.filter(({ span, occurrence }) => span.endMs > nowMs && occurrence.type === 'event'),
  };
}

/** The delay that makes the first of `entries` start now; 0 if it is not overdue. */
export function getDelayToNow([firstEntry]: TimedEntry[], nowMs: number): number {
  if (!firstEntry || firstEntry.span.startMs >= nowMs) return 0;
  return roundUpMinute(getMinuteOfDay(nowMs)) - firstEntry.startMinute;
}

function buildMoveChanges(records: Records, { entry, target }: ReplanRow): RecordChange[] {
  if (!target) return [];
  const start = { startDate: target.date, startTime: toLocalTime(target.startMinute) };
  return buildOccurrenceChanges(records, entry.occurrence, start);
}

/** `context` as it would be after committing `changes`. */
function applyChanges(context: PlanningContext, changes: RecordChange[]): PlanningContext {
  const { records, nowMs } = context;
  return {
    ...context,
    records: recordsReducer(records, recordsMerged(stampChanges(records, changes, nowMs, ''))),
  };
}

/** Shifts the remaining events, then gives each missed item the next free slot of the shifted plan. */
export function buildReplan(context: PlanningContext, { delay, fixedKeys }: ReplanChoices): Replan {
  const { records, nowMs } = context;
  const today = getLocalDate(nowMs);
  const candidates = listReplanCandidates(getDayPlan(records, today, nowMs), nowMs);
  const isMovable = ({ occurrence }: TimedEntry) => !fixedKeys.includes(occurrence.key);
  const delayMin = delay === 'now' ? getDelayToNow(candidates.remaining.filter(isMovable), nowMs) : delay;

  const remaining = candidates.remaining.map((entry): ReplanRow => {
    const minute = entry.startMinute + delayMin;
    const target = {
      date: addDays(today, Math.floor(minute / MINUTES_PER_DAY)),
      startMinute: minute % MINUTES_PER_DAY,
    };
    return { entry, target: delayMin > 0 && isMovable(entry) ? target : null };
  });
  const shiftedContext = applyChanges(
    context,
    remaining.flatMap((row) => buildMoveChanges(records, row)),
  );

  const reservedSlots: DaySegment[] = [];
  const missed = candidates.missed.map((entry): ReplanRow => {
    const durationMin = entry.occurrence.durationMin ?? OPEN_PLACEHOLDER_MIN;
    const query = { durationMin, fromDate: today, slotCount: 1, reservedSlots };
    const slots = isMovable(entry) ? findFreeSlots(shiftedContext, query) : [];
    reservedSlots.push(...slots);
    return { entry, target: slots[0] ?? null };
  });

  const changes = [...remaining, ...missed].flatMap((row) => buildMoveChanges(records, row));
  const previewEntries = getDayPlan(applyChanges(context, changes).records, today, nowMs);
  return { missed, remaining, delayMin, changes, previewEntries };
}
