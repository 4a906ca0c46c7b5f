import type { TimerPhase } from '@/features/timers/timerPhases';
import { getElapsedMs, type ActiveTimer } from '@/features/timers/timerState';
import { i18n } from '@/lib/i18n/i18n';
import type { Records } from '@/lib/records/types';

import { buildSchedule, getFocusRun, type FocusPhase, type FocusRun } from './focusSchedule';

function describePhase({ type, round }: FocusPhase, { rounds, breakMin }: FocusRun) {
  if (type === 'break') {
    return {
      label: i18n.t('focus.phases.break'),
      alertTitle: i18n.t('focus.alerts.breakOver'),
      alertBody: i18n.t('focus.alerts.nextRound', { round: round + 1, rounds }),
    };
  }
  const isLastRound = round === rounds;
  return {
    label: i18n.t('focus.roundOf', { round, rounds }),
    alertTitle: isLastRound ? i18n.t('focus.allDone') : i18n.t('focus.alerts.roundDone', { round }),
    alertBody: isLastRound
      ? i18n.t('focus.alerts.finish')
      : i18n.t('focus.alerts.takeBreak', { minutes: breakMin }),
  };
}

/** The current and remaining phases of a running focus timer, as instants. */
export function listFocusPhases(records: Records, timer: ActiveTimer, nowMs: number): TimerPhase[] {
  const { occurrence, intervals } = timer;
  // The run's settings arrive with the history; before that, the defaults would give wrong alerts.
  if (occurrence.kind !== 'focus' || !records.isHistoryLoaded) return [];
  const run = getFocusRun(records, occurrence);
  const elapsedMs = getElapsedMs(intervals, nowMs);
  const originMs = nowMs - elapsedMs;
  return buildSchedule(run)
    .filter(({ toMs }) => toMs > elapsedMs)
    .map((phase) => ({
      id: `focus-${occurrence.key}-${phase.index}`,
      occurrenceKey: occurrence.key,
      startMs: originMs + phase.fromMs,
      endMs: originMs + phase.toMs,
      ...describePhase(phase, run),
    }));
}
