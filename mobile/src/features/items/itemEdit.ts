import { getData, listRecords } from '@/lib/records/queries';
import type { Item, PlanFields, RecordChange, Records } from '@/lib/records/types';
import { addDays, getWeekday, type LocalDate } from '@/lib/time/localDate';

import {
  buildOccurrenceChanges,
  putItem,
  putOverride,
  putSeriesEnd,
  SERIES_SCOPES,
  type SeriesScope,
} from './editChanges';
import { pickPlanFields, resolveOccurrence, type Occurrence } from './occurrence';
import { editSeriesRule, hasNewRepeatDays, type SeriesRuleEdit } from './seriesRule';

const LOG_COLLECTIONS = ['trackSession', 'workoutSession', 'readingLog', 'focusRun'] as const;

export interface ItemEdit {
  occurrence: Occurrence;
  /** The form's result: the occurrence's plan with the item's type and repeat rule. */
  draft: Item;
  scope: SeriesScope;
  /** Used if the edit needs a second item. */
  newItemId: string;
}

interface SeriesEdit extends ItemEdit, SeriesRuleEdit {
  item: Item;
  occurrenceDate: LocalDate;
  /** Only what the user changed, so that other occurrences keep their own edits. Excludes the date. */
  changedFields: Partial<PlanFields>;
  isMoved: boolean;
  /** The item that holds the edited occurrences afterwards: `newItemId` if the series is split. */
  targetItemId: string;
  /** Occurrences before this date are not affected. */
  fromDate: LocalDate;
}

function getChangedFields(occurrence: Occurrence, draft: Item): Partial<PlanFields> {
  const { startDate: _startDate, ...fields } = pickPlanFields(draft);
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => occurrence[name as keyof PlanFields] !== value),
  );
}

/** The scopes that can hold the edit: none if `draft` changes nothing, and not "this" for the type or repeat rule. */
export function listEditScopes(records: Records, occurrence: Occurrence, draft: Item): SeriesScope[] {
  const item = getData(records, 'item', occurrence.itemId);
  if (!item) return [];
  const isMoved = draft.startDate !== occurrence.startDate;
  if (
    draft.type !== item.type ||
    draft.repeatUntil !== item.repeatUntil ||
    hasNewRepeatDays(item, draft, isMoved)
  )
    return SERIES_SCOPES.filter((scope) => scope !== 'this');
  return isMoved || Object.keys(getChangedFields(occurrence, draft)).length > 0 ? SERIES_SCOPES : [];
}

/** A status and a timer belong to the one-off item's key, so an item that has one stays and the series starts beside it. */
function buildOneOffChanges(records: Records, { occurrence, draft, newItemId }: ItemEdit): RecordChange[] {
  const isUntouched = occurrence.status === 'planned' && !getData(records, 'timer', occurrence.key);
  if (draft.repeat === 'none' || isUntouched) return [putItem(occurrence.itemId, draft)];
  return [
    putItem(occurrence.itemId, { ...draft, repeat: 'none', weekdays: [], repeatUntil: null }),
    putItem(newItemId, draft),
    putOverride(newItemId, draft.startDate, null),
  ];
}

/** An event needs a time, so a to-do without one takes the draft's when it becomes an event. */
function editPlan<Plan extends PlanFields>(plan: Plan, { changedFields, draft }: SeriesEdit): Plan {
  const editedPlan = { ...plan, ...changedFields };
  return draft.type === 'event'
    ? { ...editedPlan, startTime: editedPlan.startTime ?? draft.startTime }
    : editedPlan;
}

/** The date in the edited series that takes the place of `date`. */
function getTargetDate(date: LocalDate, { occurrenceDate, weekdayShiftDays }: SeriesEdit): LocalDate {
  return getWeekday(date) === getWeekday(occurrenceDate) ? addDays(date, weekdayShiftDays) : date;
}

/** Carries the edited and deleted occurrences that have no status over to the edited series. */
function buildOverrideChanges(records: Records, edit: SeriesEdit): RecordChange[] {
  const { occurrence, draft, isMoved, targetItemId, fromDate } = edit;
  const overrides = listRecords(records, 'occurrenceOverride').filter(
    ({ id, data }) =>
      data.itemId === occurrence.itemId &&
      data.occurrenceDate >= fromDate &&
      !getData(records, 'occurrenceStatus', id),
  );
  const deletions = overrides.map(({ id }): RecordChange => ({
    collection: 'occurrenceOverride',
    id,
    data: null,
  }));
  if (draft.repeat === 'none') return deletions;
  const copies = overrides
    .filter(({ id }) => !isMoved || id !== occurrence.key)
    .map(({ data: { occurrenceDate, plan } }) => {
      const targetDate = getTargetDate(occurrenceDate, edit);
      if (!plan) return putOverride(targetItemId, targetDate, null);
      const startDate = plan.startDate === occurrenceDate ? targetDate : plan.startDate;
      return putOverride(targetItemId, targetDate, { ...editPlan(plan, edit), startDate });
    });
  // The last change of a record wins, so a copy under the same id replaces its deletion.
  return [...deletions, ...copies];
}

/**
 * Occurrences that have a status keep their keys, and with them their timers and logs. The edited series leaves out
 * the dates that would repeat them. One with a log keeps its kind, which decides the screen that shows the log.
 */
function buildHistoryChanges(records: Records, edit: SeriesEdit): RecordChange[] {
  const { occurrence, draft, changedFields, targetItemId, fromDate } = edit;
  const { itemId } = occurrence;
  const isSplit = targetItemId !== itemId;
  const changes: RecordChange[] = [];
  for (const { id, data } of listRecords(records, 'occurrenceStatus')) {
    const kept = data.itemId === itemId ? resolveOccurrence(records, data) : null;
    if (!kept?.occurrenceDate || kept.occurrenceDate < fromDate) continue;
    const isKindFixed = 'kind' in changedFields && LOG_COLLECTIONS.some((name) => getData(records, name, id));
    if (isSplit || isKindFixed || getData(records, 'occurrenceOverride', id)) {
      const fixedFields = isKindFixed && { kind: kept.kind, templateId: kept.templateId };
      changes.push(putOverride(itemId, kept.occurrenceDate, { ...editPlan(kept, edit), ...fixedFields }));
    }
    const targetDate = getTargetDate(kept.occurrenceDate, edit);
    if (draft.repeat !== 'none' && (isSplit || targetDate !== kept.occurrenceDate))
      changes.push(putOverride(targetItemId, targetDate, null));
  }
  return changes;
}

/** Ends the series before `fromDate`, or deletes it if nothing of it remains. */
function endSeries(records: Records, { occurrence: { itemId }, item, fromDate }: SeriesEdit): RecordChange {
  const hasStatus = listRecords(records, 'occurrenceStatus').some(({ data }) => data.itemId === itemId);
  return fromDate <= item.startDate && !hasStatus
    ? putItem(itemId, null)
    : putSeriesEnd(itemId, item, fromDate);
}

function buildSeriesChanges(records: Records, edit: SeriesEdit, startDate: LocalDate): RecordChange[] {
  const { occurrence, item, draft, rule, isMoved, targetItemId } = edit;
  const isPlanned = occurrence.status === 'planned';
  const changes = [...buildOverrideChanges(records, edit), ...buildHistoryChanges(records, edit)];
  if (targetItemId !== occurrence.itemId) changes.push(endSeries(records, edit));
  if (draft.repeat === 'none') return isPlanned ? [...changes, putItem(targetItemId, draft)] : changes;
  changes.push(putItem(targetItemId, { ...editPlan(item, edit), ...rule, type: draft.type, startDate }));
  // The moved occurrence keeps its own edits, even on a date that was deleted before.
  return isMoved && isPlanned ? [...changes, putOverride(targetItemId, draft.startDate, draft)] : changes;
}

/** Needs the loaded history. No edit touches a status, timer or log. */
export function buildEditChanges(records: Records, edit: ItemEdit): RecordChange[] {
  const { occurrence, draft, scope, newItemId } = edit;
  const { itemId, occurrenceDate } = occurrence;
  const item = getData(records, 'item', itemId);
  if (!item) return [];
  if (occurrenceDate === null) return buildOneOffChanges(records, edit);
  if (scope === 'this') return buildOccurrenceChanges(records, occurrence, draft);

  const isMoved = draft.startDate !== occurrence.startDate;
  const isRepeating = draft.repeat !== 'none';
  const ruleEdit = editSeriesRule(item, draft, occurrenceDate, isMoved);
  const firstDate = scope === 'all' ? item.startDate : occurrenceDate;
  const startDate = addDays(firstDate, ruleEdit.startShiftDays);
  const seriesEdit = {
    ...edit,
    ...ruleEdit,
    item,
    occurrenceDate,
    isMoved,
    changedFields: getChangedFields(occurrence, draft),
    targetItemId: isRepeating && firstDate === item.startDate ? itemId : newItemId,
    fromDate: isRepeating && startDate < firstDate ? startDate : firstDate,
  };
  return buildSeriesChanges(records, seriesEdit, startDate);
}
