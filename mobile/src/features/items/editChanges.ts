import { getData } from '@/lib/records/queries';
import type { Item, PlanFields, RecordChange, Records } from '@/lib/records/types';
import { addDays, type LocalDate } from '@/lib/time/localDate';

import { getOccurrenceKey, pickPlanFields, type Occurrence } from './occurrence';

export type SeriesScope = 'this' | 'following' | 'all';
export const SERIES_SCOPES: SeriesScope[] = ['this', 'following', 'all'];

export function putItem(id: string, data: Item | null): RecordChange {
  return { collection: 'item', id, data };
}

/** Null `plan` removes the occurrence from its series. */
export function putOverride(
  itemId: string,
  occurrenceDate: LocalDate,
  plan: PlanFields | null,
): RecordChange {
  const id = getOccurrenceKey({ itemId, occurrenceDate });
  return {
    collection: 'occurrenceOverride',
    id,
    data: { itemId, occurrenceDate, plan: plan && pickPlanFields(plan) },
  };
}

/** Ends the series before `date`, unless it already ends earlier. */
export function putSeriesEnd(itemId: string, item: Item, date: LocalDate): RecordChange {
  const hasEnded = item.repeatUntil !== null && item.repeatUntil < date;
  return putItem(itemId, hasEnded ? item : { ...item, repeatUntil: addDays(date, -1) });
}

/** Changes one occurrence and leaves the rest of its series as it is. */
export function buildOccurrenceChanges(
  records: Records,
  occurrence: Occurrence,
  fields: Partial<PlanFields>,
): RecordChange[] {
  const { itemId, occurrenceDate } = occurrence;
  const item = getData(records, 'item', itemId);
  if (!item) return [];
  const plan = pickPlanFields({ ...occurrence, ...fields });
  return [occurrenceDate ? putOverride(itemId, occurrenceDate, plan) : putItem(itemId, { ...item, ...plan })];
}
