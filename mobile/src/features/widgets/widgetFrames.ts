import { isTimedEntry, type DayEntry, type TimedEntry } from '@/features/items/dayPlan';
import { isUnfinished } from '@/features/items/occurrence';
import { getCursorFocus } from '@/features/wheel/cursorFocus';
import { describeCenter } from '@/features/wheel/describeCenter';
import type { Formatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';
import { getMinuteOfDay, SECOND_MS } from '@/lib/time/localDate';
import type { TimeSpan } from '@/lib/time/timeSpan';

import { getThemedColor } from './themedColor';
import type { WidgetFrame, WidgetRow } from './types';
import { getOccurrenceUrl, NEW_ITEM_URL, TODAY_URL, truncateTitle } from './widgetText';

const MAX_FRAME_COUNT = 60;
const MAX_UPCOMING_COUNT = 2;

/** The entries of one date, and the part of that date that is still to come. */
export interface PlannedDay extends TimeSpan {
  entries: DayEntry[];
}

function listUnfinished(day: PlannedDay | undefined): TimedEntry[] {
  return (day?.entries ?? []).filter(isTimedEntry).filter(({ occurrence }) => isUnfinished(occurrence));
}

function buildNoticeFrame(span: TimeSpan, notice: 'empty' | 'expired'): WidgetFrame {
  return {
    ...span,
    overline: '',
    title: i18n.t(`widgets.${notice}`),
    detail: i18n.t(`widgets.${notice}Hint`),
    footnote: '',
    color: getThemedColor('primaryText'),
    url: notice === 'empty' ? NEW_ITEM_URL : TODAY_URL,
    countdownEndMs: 0,
    upcoming: [],
  };
}

/** Clock times instead of durations, so that the text stays correct until the frame ends. */
function describeTiming(
  { occurrence, span }: TimedEntry,
  isCurrent: boolean,
  atMs: number,
  { formatInstantTime }: Formatter,
): Pick<WidgetFrame, 'detail' | 'countdownEndMs'> {
  const time = formatInstantTime(span.startMs);
  if (!isCurrent) return { detail: i18n.t('widgets.startsAt', { time }), countdownEndMs: span.startMs };
  if (occurrence.durationMin === null || occurrence.startTime === null || span.endMs < atMs + SECOND_MS)
    return { detail: i18n.t('items.runningSince', { time }), countdownEndMs: 0 };
  return {
    detail: i18n.t('widgets.until', { time: formatInstantTime(span.endMs) }),
    countdownEndMs: span.endMs,
  };
}

function buildRow({ occurrence, span }: TimedEntry, formatter: Formatter): WidgetRow {
  return {
    title: occurrence.title,
    time: formatter.formatInstantTime(span.startMs),
    color: getThemedColor(occurrence.kind),
    url: getOccurrenceUrl(occurrence),
  };
}

function describeTomorrow(nextDay: PlannedDay | undefined, formatter: Formatter): string {
  const first = listUnfinished(nextDay).find(({ span }) => nextDay && span.startMs >= nextDay.startMs);
  if (!first) return '';
  const { title, time } = buildRow(first, formatter);
  return i18n.t('widgets.tomorrowItem', { title, time });
}

function buildFrame(
  span: TimeSpan,
  day: PlannedDay,
  tomorrowText: string,
  formatter: Formatter,
): WidgetFrame {
  if (day.entries.length === 0) return { ...buildNoticeFrame(span, 'empty'), footnote: tomorrowText };
  const minute = getMinuteOfDay(span.startMs);
  const focus = getCursorFocus(day.entries, minute, true);
  const { overline, title, color, entry, footnote } = describeCenter(focus, minute, span.startMs, formatter);
  // Includes entries that have begun, which a timer that overruns its plan would otherwise hide.
  const upcoming = listUnfinished(day).filter(
    (other) => other !== entry && other.span.endMs >= span.startMs + SECOND_MS,
  );
  return {
    ...span,
    overline,
    title,
    footnote: footnote ?? (upcoming.length === 0 ? tomorrowText : ''),
    color: getThemedColor(color),
    url: entry ? getOccurrenceUrl(entry.occurrence) : TODAY_URL,
    upcoming: upcoming.slice(0, MAX_UPCOMING_COUNT).map((other) => buildRow(other, formatter)),
    ...(entry
      ? describeTiming(entry, entry === focus.current, span.startMs, formatter)
      : { detail: '', countdownEndMs: focus.next?.span.startMs ?? 0 }),
  };
}

/** Splits the day wherever an unfinished entry starts or ends. A timer that ran past midnight "ends" just after it. */
function splitDay(day: PlannedDay): TimeSpan[] {
  const edges = listUnfinished(day)
    .flatMap(({ span }) => [span.startMs, span.endMs])
    .filter((ms) => day.startMs + SECOND_MS <= ms && ms < day.endMs);
  const starts = [...new Set([day.startMs, ...edges])].sort((first, second) => first - second);
  return starts.map((startMs, index) => ({ startMs, endMs: starts[index + 1] ?? day.endMs }));
}

function truncateTitles(day: PlannedDay): PlannedDay {
  const entries = day.entries.map((entry) => ({
    ...entry,
    occurrence: { ...entry.occurrence, title: truncateTitle(entry.occurrence.title) },
  }));
  return { ...day, entries };
}

/** The wheel's centre text from `nowMs` on, followed by a frame that says that the data has run out. */
export function buildWidgetFrames(days: PlannedDay[], nowMs: number, formatter: Formatter): WidgetFrame[] {
  const frames = days
    .map(truncateTitles)
    .flatMap((day, index, allDays) => {
      const tomorrowText = describeTomorrow(allDays[index + 1], formatter);
      return splitDay(day).map((span) => ({ span, day, tomorrowText }));
    })
    .filter(({ span }) => span.endMs > nowMs)
    .slice(0, MAX_FRAME_COUNT)
    .map(({ span, day, tomorrowText }) => buildFrame(span, day, tomorrowText, formatter));
  const expiryMs = frames.at(-1)?.endMs ?? nowMs;
  return [...frames, buildNoticeFrame({ startMs: expiryMs, endMs: expiryMs }, 'expired')];
}
