import { getPlannedSpan, pickReference, type Occurrence } from '@/features/items/occurrence';
import { toInstantMs, toIsoInstant } from '@/lib/time/localDate';

/** The fields that every activity log has. An occurrence without actual times uses its planned start. */
export function getLogFields(occurrence: Occurrence) {
  const startMs =
    occurrence.actualStartMs ?? getPlannedSpan(occurrence)?.startMs ?? toInstantMs(occurrence.startDate);
  return { ...pickReference(occurrence), startedAt: toIsoInstant(startMs) };
}

/** Orders logs by their start, the latest first. */
export function compareLatestFirst(first: { startedAt: string }, second: { startedAt: string }): number {
  return Date.parse(second.startedAt) - Date.parse(first.startedAt);
}
