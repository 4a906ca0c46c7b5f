// Rounds and breaks are positions on the timer's elapsed time, so a pause or an app kill needs no state here.
import type { Occurrence } from '@/features/items/occurrence';
import { compareLatestFirst, getLogFields } from '@/features/timers/activityLog';
import { getData, listRecords } from '@/lib/records/queries';
import type { RecordChange, RecordData, Records } from '@/lib/records/types';
import { MINUTE_MS } from '@/lib/time/localDate';

export type FocusRun = RecordData<'focusRun'>;
export type FocusSettings = Pick<FocusRun, 'workMin' | 'breakMin' | 'rounds'>;

const DEFAULT_SETTINGS: FocusSettings = { workMin: 25, breakMin: 5, rounds: 4 };

/** `fromMs` and `toMs` are elapsed timer time. */
export interface FocusPhase {
  index: number;
  type: 'work' | 'break';
  /** Starts at 1. A break has the number of the round before it. */
  round: number;
  fromMs: number;
  toMs: number;
  isSkipped: boolean;
}

/** The stored run, or else a new one with the settings of the latest run. */
export function getFocusRun(records: Records, occurrence: Occurrence): FocusRun {
  const storedRun = getData(records, 'focusRun', occurrence.key);
  if (storedRun) return storedRun;
  const [latestRun] = listRecords(records, 'focusRun')
    .map(({ data }) => data)
    .sort(compareLatestFirst);
  const { workMin, breakMin, rounds } = latestRun ?? DEFAULT_SETTINGS;
  return { ...getLogFields(occurrence), workMin, breakMin, rounds, completed: 0, pastPhases: [] };
}

/** Every phase in order. No break follows the last round. */
export function buildSchedule({ workMin, breakMin, rounds, pastPhases }: FocusRun): FocusPhase[] {
  let toMs = 0;
  return Array.from({ length: 2 * rounds - 1 }, (_, index) => {
    const type = index % 2 === 0 ? 'work' : 'break';
    const fromMs = toMs;
    toMs += pastPhases[index]?.durationMs ?? (type === 'work' ? workMin : breakMin) * MINUTE_MS;
    const isSkipped = pastPhases[index]?.isSkipped ?? false;
    return { index, type, round: Math.floor(index / 2) + 1, fromMs, toMs, isSkipped };
  });
}

/** Undefined once the last round has ended. */
export function findCurrentPhase(run: FocusRun, elapsedMs: number): FocusPhase | undefined {
  return buildSchedule(run).find(({ toMs }) => toMs > elapsedMs);
}

function listEndedPhases(run: FocusRun, elapsedMs: number): FocusPhase[] {
  return buildSchedule(run).filter(({ toMs }) => toMs <= elapsedMs);
}

/** A skipped round does not count. */
function countCompletedRounds(run: FocusRun, elapsedMs: number): number {
  return listEndedPhases(run, elapsedMs).filter(({ type, isSkipped }) => type === 'work' && !isSkipped)
    .length;
}

export function getPhaseElapsedMs({ fromMs, toMs }: FocusPhase, elapsedMs: number): number {
  return Math.max(0, Math.min(toMs, elapsedMs) - fromMs);
}

export function sumPhaseMs(run: FocusRun, type: FocusPhase['type'], elapsedMs: number): number {
  return buildSchedule(run)
    .filter((phase) => phase.type === type)
    .reduce((sumMs, phase) => sumMs + getPhaseElapsedMs(phase, elapsedMs), 0);
}

function listPastPhases(run: FocusRun, elapsedMs: number): FocusRun['pastPhases'] {
  return listEndedPhases(run, elapsedMs).map(({ fromMs, toMs, isSkipped }) => ({
    durationMs: toMs - fromMs,
    isSkipped,
  }));
}

/** Ends the current phase at `elapsedMs`. */
export function skipPhase(run: FocusRun, elapsedMs: number): FocusRun {
  const phase = findCurrentPhase(run, elapsedMs);
  if (!phase) return run;
  const skippedPhase = { durationMs: elapsedMs - phase.fromMs, isSkipped: true };
  return { ...run, pastPhases: [...listPastPhases(run, elapsedMs), skippedPhase] };
}

/** Ended phases keep their lengths. If the current one is already longer than its new length, it ends now. */
export function applySettings(run: FocusRun, settings: FocusSettings, elapsedMs: number): FocusRun {
  const pastPhases = listPastPhases(run, elapsedMs);
  const changedRun = { ...run, ...settings, pastPhases };
  const phase = buildSchedule(changedRun)[pastPhases.length];
  if (!phase || phase.toMs > elapsedMs) return changedRun;
  return {
    ...changedRun,
    pastPhases: [...pastPhases, { durationMs: elapsedMs - phase.fromMs, isSkipped: false }],
  };
}

/** Stores `run` with its count of completed rounds at `elapsedMs`. */
export function putFocusRun(
  occurrence: Occurrence,
  run: FocusRun,
  elapsedMs: number,
): RecordChange<'focusRun'> {
  const data = { ...run, ...getLogFields(occurrence), completed: countCompletedRounds(run, elapsedMs) };
  return { collection: 'focusRun', id: occurrence.key, data };
}
