import { getDayPlan, type DayEntry } from '@/features/items/dayPlan';
import { describeEntry } from '@/features/items/labels';
import type { Occurrence } from '@/features/items/occurrence';
import { selectFormatter, selectProfile } from '@/features/settings/profile';
import { selectImportedEntries } from '@/features/sources/importedEntries';
import { listTimerPhases } from '@/features/timers/timerPhases';
import { listActiveTimers, type ActiveTimer } from '@/features/timers/timerState';
import { getSleepRanges, layoutWheel } from '@/features/wheel/wheelLayout';
import { i18n } from '@/lib/i18n/i18n';
import { addDays, getLocalDate, MINUTE_MS, type LocalDate } from '@/lib/time/localDate';
import { getDaySpan } from '@/lib/time/timeSpan';
import type { RootState } from '@/shell/store';

import { buildLockScreenCards, formatPausedTime, getStopwatchBaseMs } from './lockScreenCards';
import { getThemedColor } from './themedColor';
import type { WidgetItem, WidgetSnapshot, WidgetTimer } from './types';
import { buildWidgetArcs } from './widgetArcs';
import { buildWidgetFrames } from './widgetFrames';
import { getWidgetLabels, truncateTitle } from './widgetText';

/** The plan is laid out at multiples of this, so that a growing arc does not change the snapshot each second. */
export const LAYOUT_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_LIST_LENGTH = 20;

function buildItem({ key, title, kind }: Occurrence, detail = ''): WidgetItem {
  return { key, title: truncateTitle(title), detail, color: getThemedColor(kind) };
}

function buildTimer(timer: ActiveTimer): WidgetTimer {
  if (!timer.isPaused) return { ...buildItem(timer.occurrence), baseMs: getStopwatchBaseMs(timer) };
  const detail = `${formatPausedTime(timer)} · ${i18n.t('timers.paused')}`;
  return { ...buildItem(timer.occurrence, detail), baseMs: 0 };
}

function listSnapshotDates(nowMs: number): [LocalDate, LocalDate] {
  const today = getLocalDate(nowMs);
  return [today, addDays(today, 1)];
}

/** Everything in `state` that a snapshot reads. A run's track records are not among it. */
export function selectSnapshotInputs(state: RootState, nowMs: number): unknown[] {
  const { trackChunk, trackSession, ...tables } = state.records.tables;
  const importedEntries = listSnapshotDates(nowMs).map((date) => selectImportedEntries(state, date));
  return [
    ...Object.values(tables),
    state.records.isHistoryLoaded,
    selectFormatter(state),
    ...importedEntries,
  ];
}

export function buildWidgetSnapshot(state: RootState, nowMs: number): WidgetSnapshot {
  const { records } = state;
  const formatter = selectFormatter(state);
  const { sleepTime, wakeTime } = selectProfile(state);
  const layoutMs = nowMs - (nowMs % LAYOUT_INTERVAL_MS);

  function planDay(date: LocalDate) {
    const span = getDaySpan(date);
    // Laid out just after midnight, tomorrow includes timers that are still running and carried to-dos.
    const atMs = Math.max(layoutMs, span.startMs + 1);
    const entries = getDayPlan(records, date, atMs);
    const arcs = buildWidgetArcs(
      layoutWheel(entries, date, atMs).arcs,
      selectImportedEntries(state, date),
      getSleepRanges(sleepTime, wakeTime),
    );
    return {
      entries,
      wheel: { ...span, arcs },
      startMs: Math.max(layoutMs, span.startMs),
      endMs: span.endMs,
    };
  }

  const [todayDate, tomorrowDate] = listSnapshotDates(nowMs);
  const [today, tomorrow] = [planDay(todayDate), planDay(tomorrowDate)];
  const timers = listActiveTimers(records);
  const plannedEntries = today.entries.filter(({ occurrence }) => occurrence.status === 'planned');
  const buildItems = (entries: DayEntry[]) =>
    entries
      .slice(0, MAX_LIST_LENGTH)
      .map((entry) => buildItem(entry.occurrence, describeEntry(entry, todayDate, formatter)));
  const hasEnded = ({ span }: DayEntry) => span !== null && span.endMs <= nowMs;
  const events = plannedEntries.filter(({ occurrence }) => occurrence.type === 'event');

  return {
    days: [today.wheel, tomorrow.wheel],
    frames: buildWidgetFrames([today, tomorrow], nowMs, formatter),
    timers: timers.map(buildTimer),
    events: buildItems([...events.filter((entry) => !hasEnded(entry)), ...events.filter(hasEnded)]),
    todos: buildItems(plannedEntries.filter(({ occurrence }) => occurrence.type === 'todo')),
    lockScreenCards: buildLockScreenCards(
      { timers, phases: listTimerPhases(records, nowMs), entries: [...today.entries, ...tomorrow.entries] },
      nowMs,
      formatter,
    ),
    labels: getWidgetLabels(),
  };
}
