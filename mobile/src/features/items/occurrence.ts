import { getData } from '@/lib/records/queries';
import type { Item, PlanFields, RecordData, Records } from '@/lib/records/types';
import { MINUTE_MS, toInstantMs, type LocalDate } from '@/lib/time/localDate';
import type { TimeSpan } from '@/lib/time/timeSpan';

import { isSeriesDate } from './recurrence';

export interface OccurrenceReference {
  itemId: string;
  /** The original date within a series, even after a move. Null for a one-off item. */
  occurrenceDate: LocalDate | null;
}

/** An item on one date, with that date's edits and status applied. */
export interface Occurrence extends OccurrenceReference, PlanFields {
  /** The record id of this occurrence's override, status, timer and activity logs. */
  key: string;
  type: Item['type'];
  status: 'planned' | RecordData<'occurrenceStatus'>['status'];
  actualStartMs: number | null;
  actualEndMs: number | null;
  completedDate: LocalDate | null;
  isEstimated: boolean;
}

/** The length that an Open item takes on the wheel before it is started. */
export const OPEN_PLACEHOLDER_MIN = 30;

export function getOccurrenceKey({ itemId, occurrenceDate }: OccurrenceReference): string {
  return occurrenceDate ? `${itemId}_${occurrenceDate}` : itemId;
}

export function parseOccurrenceKey(key: string): OccurrenceReference {
  const [, itemId = key, occurrenceDate = null] = /^(.+)_(\d{4}-\d\d-\d\d)$/.exec(key) ?? [];
  return { itemId, occurrenceDate };
}

export function pickPlanFields(source: PlanFields): PlanFields {
  const { title, startDate, startTime, durationMin, reminderMin, kind, projectId, templateId, notes } =
    source;
  return { title, startDate, startTime, durationMin, reminderMin, kind, projectId, templateId, notes };
}

export function pickReference({ itemId, occurrenceDate }: OccurrenceReference): OccurrenceReference {
  return { itemId, occurrenceDate };
}

/** Returns null if the occurrence is deleted, or is outside the repeat rule and has no status. */
export function resolveOccurrence(records: Records, reference: OccurrenceReference): Occurrence | null {
  const { itemId, occurrenceDate } = reference;
  const item = getData(records, 'item', itemId);
  if (!item) return null;
  const key = getOccurrenceKey(reference);
  const override = occurrenceDate ? getData(records, 'occurrenceOverride', key) : null;
  const status = getData(records, 'occurrenceStatus', key);
  const isScheduled = occurrenceDate ? isSeriesDate(item, occurrenceDate) : item.repeat === 'none';
  if (!status && (!isScheduled || override?.plan === null)) return null;
  return {
    ...pickPlanFields(override?.plan ?? item),
    startDate: override?.plan?.startDate ?? occurrenceDate ?? item.startDate,
    key,
    itemId,
    occurrenceDate,
    type: item.type,
    status: status?.status ?? 'planned',
    actualStartMs: status?.actualStart ? Date.parse(status.actualStart) : null,
    actualEndMs: status?.actualEnd ? Date.parse(status.actualEnd) : null,
    completedDate: status?.completedDate ?? null,
    isEstimated: status?.isEstimated ?? false,
  };
}

export function getOccurrence(records: Records, key: string): Occurrence | null {
  return resolveOccurrence(records, parseOccurrenceKey(key));
}

/** Null for a to-do without a time. */
export function getPlannedSpan({ startDate, startTime, durationMin }: PlanFields): TimeSpan | null {
  if (startTime === null) return null;
  const startMs = toInstantMs(startDate, startTime);
  return { startMs, endMs: startMs + (durationMin ?? OPEN_PLACEHOLDER_MIN) * MINUTE_MS };
}

/** Null unless the occurrence is done and its times were measured or confirmed. */
export function getActualSpan({ actualStartMs, actualEndMs }: Occurrence): TimeSpan | null {
  return actualStartMs !== null && actualEndMs !== null
    ? { startMs: actualStartMs, endMs: actualEndMs }
    : null;
}

/** The time that an occurrence takes on the wheel. A running one lasts for its planned length or until now. */
export function getDisplaySpan(occurrence: Occurrence, nowMs: number): TimeSpan | null {
  const { status, actualStartMs: startMs, startTime, durationMin } = occurrence;
  if (status !== 'running' || startMs === null)
    return getActualSpan(occurrence) ?? getPlannedSpan(occurrence);
  const plannedMs = startTime === null ? 0 : (durationMin ?? 0) * MINUTE_MS;
  return { startMs, endMs: Math.max(nowMs, startMs + plannedMs) };
}

export function isUnfinished({ status }: Occurrence): boolean {
  return status === 'planned' || status === 'running';
}
