import type { Item } from '@/lib/records/types';
import { getDaysBetween, getWeekday, type LocalDate } from '@/lib/time/localDate';

import { getRepeatWeekdays, type RepeatRule } from './recurrence';

const DAYS_PER_WEEK = 7;

export interface SeriesRuleEdit {
  rule: Omit<RepeatRule, 'startDate'>;
  /** The days by which the start of the series moves. */
  startShiftDays: number;
  /** The days by which the occurrences on the edited occurrence's weekday move to another weekday. */
  weekdayShiftDays: number;
}

/** Whether the user chose other repeat days. The form moves a single weekday with the date, which does not count. */
export function hasNewRepeatDays(item: Item, draft: Item, isMoved: boolean): boolean {
  if (draft.repeat !== item.repeat) return true;
  if (draft.repeat !== 'weekly') return false;
  const [oldWeekdays, newWeekdays] = [item, draft].map((rule) => [...getRepeatWeekdays(rule)].sort().join());
  const hasFollowedDate =
    isMoved && oldWeekdays?.length === 1 && newWeekdays === String(getWeekday(draft.startDate));
  return newWeekdays !== oldWeekdays && !hasFollowedDate;
}

/**
 * The rule of `item` after an edit of its occurrence on `occurrenceDate`. If the occurrence moves to a weekday that
 * the series does not have, that weekday replaces its old one, so that it does not drop out of the series.
 */
export function editSeriesRule(
  item: Item,
  draft: Item,
  occurrenceDate: LocalDate,
  isMoved: boolean,
): SeriesRuleEdit {
  const { repeat, weekdays, startDate } = draft;
  const isMovedPastEnd = isMoved && draft.repeatUntil !== null && draft.repeatUntil < startDate;
  const repeatUntil = isMovedPastEnd ? startDate : draft.repeatUntil;
  const shiftDays = isMoved ? getDaysBetween(occurrenceDate, startDate) : 0;
  const unshiftedEdit = {
    rule: { repeat, weekdays, repeatUntil },
    startShiftDays: shiftDays,
    weekdayShiftDays: 0,
  };
  if (!isMoved || hasNewRepeatDays(item, draft, isMoved)) return unshiftedEdit;

  const oldWeekdays = getRepeatWeekdays(item);
  if (oldWeekdays.includes(getWeekday(startDate)))
    return { ...unshiftedEdit, rule: { repeat, weekdays: item.weekdays, repeatUntil } };
  const otherWeekdays = oldWeekdays.filter((weekday) => weekday !== getWeekday(occurrenceDate));
  return {
    rule: { repeat: 'weekly', weekdays: [...otherWeekdays, getWeekday(startDate)].sort(), repeatUntil },
    // A start that moved forward within the week would drop the other weekdays before it.
    startShiftDays: shiftDays > 0 && shiftDays < DAYS_PER_WEEK ? 0 : shiftDays,
    weekdayShiftDays: shiftDays % DAYS_PER_WEEK,
  };
}
