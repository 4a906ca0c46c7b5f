import { createItem, DEFAULT_DURATION_MIN } from '@/features/items/createItem';
import { isSeriesDate, type RepeatRule } from '@/features/items/recurrence';
import type { Language } from '@/lib/i18n/i18n';
import type { Item } from '@/lib/records/types';
import { cleanLine } from '@/lib/text/cleanText';
import {
  addDays,
  getLocalDate,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  toLocalTime,
  toMinuteOfDay,
  type LocalDate,
} from '@/lib/time/localDate';
import type { DaySegment } from '@/lib/time/timeSpan';

import { extractRepeat } from './extractRepeat';
import { findFreeSlots, roundUpMinute, type PlanningContext } from './freeSlots';
import { parseQuickText, type QuickTextOptions } from './parseQuickText';
import { findTitleDefaults, getLearnedDurationMin } from './titleHistory';

const SLOT_COUNT = 3;
/** A private-use character, which no grammar rule matches. */
const TITLE_PLACEHOLDER = '\uf8f0';

export interface ProposalOptions {
  language: Language;
  /** The date that the wheel shows. Applies if the text names none and it is not in the past. */
  selectedDate: LocalDate | null;
  /** A suggestion that the user picked. Its words stay in the title even if they read as a date or time. */
  completedTitle?: string;
}

export interface Proposal {
  /** The text as a to-do. It has a time only if one was typed. Its title is not validated. */
  todo: Item;
  /** The starts offered for an event, best first. A slot's `endMinute` can exceed 1440. */
  slots: [DaySegment, ...DaySegment[]];
  /** `fallback` means that no gap fits, so the only slot overlaps events or crosses midnight. */
  slotSource: 'typed' | 'free' | 'fallback';
  isDurationLearned: boolean;
}

function parseFields(line: string, options: QuickTextOptions) {
  const { remainingText, ...repeatFields } = extractRepeat(line);
  return { ...repeatFields, ...parseQuickText(remainingText, options) };
}

/** `completedTitle` is hidden from the grammar only if necessary, since a word like "dinner" disambiguates an hour. */
function parseLine(line: string, options: QuickTextOptions, completedTitle = '') {
  const fields = parseFields(line, options);
  if (fields.title.includes(completedTitle) || !line.includes(completedTitle)) return fields;
  const { title, ...schedule } = parseFields(line.replace(completedTitle, TITLE_PLACEHOLDER), options);
  return { ...schedule, title: title.replace(TITLE_PLACEHOLDER, () => completedTitle) };
}

/** The first date from `rule.startDate` on which the item occurs. */
function getFirstDate(rule: RepeatRule): LocalDate {
  let date = rule.startDate;
  while (rule.repeat !== 'none' && !isSeriesDate(rule, date)) date = addDays(date, 1);
  return date;
}

function proposeSlots(
  context: PlanningContext,
  todo: Item,
  durationMin: number,
): Pick<Proposal, 'slots' | 'slotSource'> {
  const { startDate, startTime } = todo;
  const createSlot = (startMinute: number) => ({
    date: startDate,
    startMinute,
    endMinute: startMinute + durationMin,
  });
  if (startTime !== null) return { slotSource: 'typed', slots: [createSlot(toMinuteOfDay(startTime))] };

  const [firstSlot, ...alternatives] = findFreeSlots(context, {
    durationMin,
    fromDate: startDate,
    slotCount: SLOT_COUNT,
    isDateAllowed: (date) => todo.repeat === 'none' || isSeriesDate(todo, date),
  });
  if (firstSlot) return { slotSource: 'free', slots: [firstSlot, ...alternatives] };
  const earliestMinute =
    startDate === getLocalDate(context.nowMs)
      ? Math.min(roundUpMinute(getMinuteOfDay(context.nowMs)), MINUTES_PER_DAY - 1)
      : toMinuteOfDay(context.profile.wakeTime);
  return { slotSource: 'fallback', slots: [createSlot(earliestMinute)] };
}

/** Turns typed `text` into an item. What it leaves open comes from earlier items of the same title. */
export function buildProposal(text: string, context: PlanningContext, options: ProposalOptions): Proposal {
  const { records, profile, nowMs } = context;
  const { language, selectedDate, completedTitle } = options;
  const today = getLocalDate(nowMs);
  const parsed = parseLine(cleanLine(text), { now: new Date(nowMs), language }, completedTitle);
  const { title, date, time, repeat, weekdays } = parsed;

  const defaults = findTitleDefaults(records, title, today);
  const learnedMin = parsed.durationMin === null ? getLearnedDurationMin(records, title) : null;
  const durationMin = parsed.durationMin ?? learnedMin ?? defaults?.durationMin ?? DEFAULT_DURATION_MIN;
  const hasTimePassed = time !== null && toMinuteOfDay(time) < Math.floor(getMinuteOfDay(nowMs));
  const earliestDate = hasTimePassed ? addDays(today, 1) : today;
  const defaultDate = selectedDate !== null && selectedDate > today ? selectedDate : earliestDate;
  const todo = createItem({
    ...defaults,
    type: 'todo',
    title,
    startDate: getFirstDate({ repeat, weekdays, startDate: date ?? defaultDate, repeatUntil: null }),
    startTime: time,
    durationMin,
    reminderMin: profile.defaultReminderMin,
    repeat,
    weekdays,
  });
  return { todo, isDurationLearned: learnedMin !== null, ...proposeSlots(context, todo, durationMin) };
}

/** The proposal as an event in `slot`, or as a to-do if `slot` is null. */
export function buildProposedItem({ todo }: Proposal, slot: DaySegment | null): Item {
  return slot
    ? { ...todo, type: 'event', startDate: slot.date, startTime: toLocalTime(slot.startMinute) }
    : todo;
}

/** Replaces the `typedTitle` at either end of `text` and keeps the length, date and time beside it. */
export function completeTitle(text: string, typedTitle: string, title: string): string {
  const line = cleanLine(text);
  if (line.endsWith(typedTitle)) return `${line.slice(0, -typedTitle.length)}${title} `;
  return `${line} `.replace(typedTitle, () => title);
}
