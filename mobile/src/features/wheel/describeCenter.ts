import type { ColorName } from '@/constants/colors';
import type { TimedEntry } from '@/features/items/dayPlan';
import { describeSpan } from '@/features/items/labels';
import type { Formatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { MINUTE_MS, MINUTES_PER_DAY } from '@/lib/time/localDate';

import type { ArcEdit } from './arcEdit';
import type { CursorFocus } from './cursorFocus';

/** The centre switches from "Free until" to "Next" this many minutes before an entry. */
const NEXT_THRESHOLD_MINUTES = 15;

export interface CenterText {
  overline: string;
  color: ColorName;
  title: string;
  detail?: string;
  footnote?: string;
  /** The entry that `title` names. */
  entry?: TimedEntry;
}

function describeRemaining({ occurrence, span }: TimedEntry, nowMs: number, formatter: Formatter): string {
  const isOpenEnded = occurrence.durationMin === null || span.endMs <= nowMs;
  if (!isOpenEnded)
    return i18n.t('timers.timeLeft', {
      duration: formatter.formatDuration((span.endMs - nowMs) / MINUTE_MS),
    });
  return i18n.t('items.runningSince', { time: formatter.formatInstantTime(span.startMs) });
}

/** `nowMs` is null while the cursor is scrubbed away from the current time. */
export function describeCenter(
  { current, next }: CursorFocus,
  minute: number,
  nowMs: number | null,
  formatter: Formatter,
): CenterText {
  const footnote =
    next &&
    i18n.t('wheel.nextItem', {
      title: next.occurrence.title,
      time: formatter.formatMinute(next.startMinute),
    });
  if (current) {
    const { title, kind, status } = current.occurrence;
    const overline = nowMs === null ? i18n.t(`items.statuses.${status}`) : i18n.t('wheel.now');
    const detail =
      nowMs === null ? describeSpan(current.span, formatter) : describeRemaining(current, nowMs, formatter);
    return { overline, color: `${kind}Text`, title, detail, footnote, entry: current };
  }
  const freeEndMinute = next?.startMinute ?? MINUTES_PER_DAY - 1;
  const duration = formatter.formatDuration(Math.max(0, freeEndMinute - minute));
  if (next && freeEndMinute - minute <= NEXT_THRESHOLD_MINUTES) {
    const { title, kind } = next.occurrence;
    return {
      overline: i18n.t('wheel.next'),
      color: `${kind}Text`,
      title,
      detail: i18n.t('wheel.startsIn', { duration }),
      entry: next,
    };
  }
  return {
    overline: i18n.t('wheel.freeUntil'),
    color: 'success',
    title: formatter.formatMinute(freeEndMinute),
    detail: next && duration,
    footnote,
  };
}

export function describeEdit(edit: ArcEdit, { formatMinute, formatDuration }: Formatter): CenterText {
  const { startMinute, endMinute } = edit;
  return {
    overline: i18n.t(`wheel.editModes.${edit.mode}`),
    color: 'primaryText',
    title: formatMinute(edit.mode === 'resize' ? endMinute : startMinute),
    detail: edit.mode === 'add' ? undefined : formatDuration(endMinute - startMinute),
    footnote: edit.mode === 'add' ? undefined : edit.arc.entry.occurrence.title,
  };
}
