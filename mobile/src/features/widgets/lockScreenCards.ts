import { isTimedEntry, type DayEntry, type TimedEntry } from '@/features/items/dayPlan';
import { describeSpan } from '@/features/items/labels';
import type { Occurrence } from '@/features/items/occurrence';
import type { TimerPhase } from '@/features/timers/timerPhases';
import { getElapsedMs, type ActiveTimer } from '@/features/timers/timerState';
import { formatStopwatch, type Formatter } from '@/lib/i18n/formatter';
import { i18n } from '@/lib/i18n/i18n';
import type { TimeSpan } from '@/lib/time/timeSpan';

import { getThemedColor } from './themedColor';
import type { LockScreenCard } from './types';
import { getOccurrenceUrl, truncateTitle } from './widgetText';

/** Each future card takes one system alarm on Android. */
const MAX_EVENT_CARD_COUNT = 16;

function describeOccurrence(occurrence: Occurrence) {
  const { title, kind } = occurrence;
  return {
    title: truncateTitle(title),
    kind,
    color: getThemedColor(kind),
    url: getOccurrenceUrl(occurrence),
  };
}

export function buildCountdown({ startMs, endMs }: TimeSpan) {
  return {
    clock: { type: 'countdown', startMs, endMs },
    visibleFromMs: startMs,
    visibleUntilMs: endMs,
  } as const;
}

/** The instant from which a system stopwatch counts to show the running timer's elapsed time. */
export function getStopwatchBaseMs({ intervals }: ActiveTimer): number {
  const resumedAtMs = intervals.at(-1)?.startMs ?? 0;
  return resumedAtMs - getElapsedMs(intervals.slice(0, -1), resumedAtMs);
}

export function formatPausedTime({ intervals }: ActiveTimer): string {
  return formatStopwatch(getElapsedMs(intervals, 0));
}

function buildPhaseCard({ occurrence }: ActiveTimer, phase: TimerPhase): LockScreenCard {
  return {
    ...describeOccurrence(occurrence),
    ...buildCountdown(phase),
    id: `phase-${phase.id}`,
    caption: truncateTitle(phase.label),
  };
}

/** Appears when the last of the timer's `phases` ends. */
function buildStopwatchCard(timer: ActiveTimer, phases: TimerPhase[], formatter: Formatter): LockScreenCard {
  const { occurrence, isPaused } = timer;
  const time = formatter.formatInstantTime(occurrence.actualStartMs ?? 0);
  return {
    ...describeOccurrence(occurrence),
    id: `timer-${occurrence.key}`,
    caption: isPaused ? i18n.t('timers.paused') : i18n.t('items.runningSince', { time }),
    clock: isPaused
      ? { type: 'text', text: formatPausedTime(timer) }
      : { type: 'stopwatch', baseMs: getStopwatchBaseMs(timer) },
    visibleFromMs: phases.at(-1)?.endMs ?? 0,
    visibleUntilMs: 0,
  };
}

function buildEventCard({ occurrence, span }: TimedEntry, formatter: Formatter): LockScreenCard {
  const card = { ...describeOccurrence(occurrence), ...buildCountdown(span), id: `event-${occurrence.key}` };
  if (occurrence.durationMin !== null) return { ...card, caption: describeSpan(span, formatter) };
  const caption = formatter.formatInstantTime(span.startMs);
  return { ...card, caption, clock: { type: 'text', text: i18n.t('items.open') } };
}

interface CardSources {
  timers: ActiveTimer[];
  phases: TimerPhase[];
  entries: DayEntry[];
}

/** The current and future cards by priority, since the Dynamic Island shows only one: phases, stopwatches, events. */
export function buildLockScreenCards(
  { timers, phases, entries }: CardSources,
  nowMs: number,
  formatter: Formatter,
): LockScreenCard[] {
  const events = entries
    .filter(isTimedEntry)
    .filter(
      ({ occurrence: { type, status }, span }) =>
        type === 'event' && status === 'planned' && span.endMs > nowMs,
    );
  // An event that crosses midnight has an entry on both dates.
  const uniqueEvents = [...new Map(events.map((entry) => [entry.occurrence.key, entry])).values()];
  const listPhases = ({ occurrence }: ActiveTimer) =>
    phases.filter(({ occurrenceKey }) => occurrenceKey === occurrence.key);
  return [
    ...timers.flatMap((timer) => listPhases(timer).map((phase) => buildPhaseCard(timer, phase))),
    ...timers.map((timer) => buildStopwatchCard(timer, listPhases(timer), formatter)),
    ...uniqueEvents.slice(0, MAX_EVENT_CARD_COUNT).map((entry) => buildEventCard(entry, formatter)),
  ];
}

export function listVisibleCards(cards: LockScreenCard[], atMs: number): LockScreenCard[] {
  return cards.filter(
    ({ visibleFromMs, visibleUntilMs }) =>
      visibleFromMs <= atMs && (visibleUntilMs === 0 || atMs < visibleUntilMs),
  );
}

/** The first instant after `nowMs` at which a card appears or disappears; Infinity if none does. */
export function getNextCardChangeMs(cards: LockScreenCard[], nowMs: number): number {
  return Math.min(
    ...cards.flatMap((card) => [card.visibleFromMs, card.visibleUntilMs]).filter((ms) => ms > nowMs),
  );
}
