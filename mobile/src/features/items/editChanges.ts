import { getData, listRecords } from '@/lib/records/queries';
import type { Item, PlanFields, RecordChange, Records } from '@/lib/records/types';
import { addDays, getDaysBetween, type LocalDate } from '@/lib/time/localDate';

import { getOccurrenceKey, pickPlanFields, resolveOccurrence, type Occurrence } from './occurrence';

export type SeriesScope = 'this' | 'following' | 'all';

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

function deleteOverride(id: string): RecordChange {
  return { collection: 'occurrenceOverride', id, data: null };
}

function listOverrides(records: Records, itemId: string) {
  return listRecords(records, 'occurrenceOverride').filter(({ data }) => data.itemId === itemId);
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

export interface ItemEdit {
  occurrence: Occurrence;
  /** The form's result: the occurrence's plan with the item's type and repeat rule. */
  draft: Item;
  scope: SeriesScope;
  /** Used if the edit needs a second item. */
  newItemId: string;
}

interface SeriesEdit extends ItemEdit {
  item: Item;
  occurrenceDate: LocalDate;
  /** Only what the user changed, so that other occurrences keep their own edits. Excludes the date. */
  changedFields: Partial<PlanFields>;
  /** `item` with `changedFields` and the draft's type and repeat rule. */
  editedItem: Item;
  isMoved: boolean;
}

function getChangedFields(occurrence: Occurrence, draft: Item): Partial<PlanFields> {
  const { startDate: _startDate, ...fields } = pickPlanFields(draft);
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => occurrence[name as keyof PlanFields] !== value),
  );
}

/** A status belongs to the one-off item's key, so an item that has one stays and the series starts beside it. */
function buildOneOffChanges({ occurrence, draft, newItemId }: ItemEdit): RecordChange[] {
  if (draft.repeat === 'none' || occurrence.status === 'planned') return [putItem(occurrence.itemId, draft)];
  return [
    putItem(occurrence.itemId, { ...draft, repeat: 'none', weekdays: [], repeatUntil: null }),
    putItem(newItemId, draft),
    putOverride(newItemId, draft.startDate, null),
  ];
}

function buildWholeSeriesChanges(records: Records, edit: SeriesEdit): RecordChange[] {
  const { occurrence, draft, editedItem, changedFields, isMoved } = edit;
  const startDate = addDays(editedItem.startDate, getDaysBetween(occurrence.startDate, draft.startDate));
  return [
    putItem(occurrence.itemId, { ...editedItem, startDate }),
    ...listOverrides(records, occurrence.itemId).flatMap(({ id, data }) => {
      if (isMoved && id === occurrence.key) return deleteOverride(id);
      return data.plan
        ? putOverride(data.itemId, data.occurrenceDate, { ...data.plan, ...changedFields })
        : [];
    }),
  ];
}

/**
 * Ends the series and continues it as a new item. Occurrences that have a status stay in the old series, so
 * that their timers and logs keep their keys, and the new series leaves out their dates.
 */
function buildSplitChanges(records: Records, edit: SeriesEdit): RecordChange[] {
  const { occurrence, occurrenceDate, item, draft, editedItem, changedFields, isMoved, scope, newItemId } =
    edit;
  const { itemId } = occurrence;
  const isRepeating = draft.repeat !== 'none';
  const newStartDate = isMoved ? draft.startDate : occurrenceDate;
  const followingDate = isRepeating && newStartDate < occurrenceDate ? newStartDate : occurrenceDate;
  const splitDate = scope === 'all' ? item.startDate : followingDate;
  const statuses = listRecords(records, 'occurrenceStatus').filter(({ data }) => data.itemId === itemId);
  const isOldSeriesEmpty = splitDate <= item.startDate && statuses.length === 0;
  const lastDate = addDays(splitDate, -1);
  const repeatUntil = item.repeatUntil !== null && item.repeatUntil < lastDate ? item.repeatUntil : lastDate;
  const changes = [putItem(itemId, isOldSeriesEmpty ? null : { ...item, repeatUntil })];

  if (isRepeating) changes.push(putItem(newItemId, { ...editedItem, startDate: newStartDate }));
  else if (occurrence.status === 'planned') changes.push(putItem(newItemId, draft));

  for (const { id, data } of listOverrides(records, itemId)) {
    if (data.occurrenceDate < splitDate || getData(records, 'occurrenceStatus', id)) continue;
    changes.push(deleteOverride(id));
    if (!isRepeating || (isMoved && id === occurrence.key)) continue;
    changes.push(
      putOverride(newItemId, data.occurrenceDate, data.plan && { ...data.plan, ...changedFields }),
    );
  }
  for (const { data } of statuses) {
    const kept = resolveOccurrence(records, data);
    if (!kept?.occurrenceDate || kept.occurrenceDate < splitDate) continue;
    changes.push(putOverride(itemId, kept.occurrenceDate, { ...kept, ...changedFields }));
    if (isRepeating) changes.push(putOverride(newItemId, kept.occurrenceDate, null));
  }
  return changes;
}

/** Needs the loaded history. No edit touches a status, timer or log. */
export function buildEditChanges(records: Records, edit: ItemEdit): RecordChange[] {
  const { occurrence, draft, scope } = edit;
  const { occurrenceDate } = occurrence;
  const item = getData(records, 'item', occurrence.itemId);
  if (!item) return [];
  if (occurrenceDate === null) return buildOneOffChanges(edit);
  if (scope === 'this') return buildOccurrenceChanges(records, occurrence, draft);

  const changedFields = getChangedFields(occurrence, draft);
  const { type, repeat, weekdays, repeatUntil } = draft;
  const editedItem = { ...item, ...changedFields, type, repeat, weekdays, repeatUntil };
  const isMoved = draft.startDate !== occurrence.startDate;
  const seriesEdit = { ...edit, item, occurrenceDate, changedFields, editedItem, isMoved };
  const isWholeSeries = repeat !== 'none' && (scope === 'all' || occurrenceDate === item.startDate);
  return isWholeSeries
    ? buildWholeSeriesChanges(records, seriesEdit)
    : buildSplitChanges(records, seriesEdit);
}
