import { ACTIVITY_KINDS } from '@/constants/activityKinds';
import { listProjectProgress } from '@/features/projects/projectProgress';
import { getDoneIndex } from '@/features/stats/doneIndex';
import { getCurrentStreak, getLongestStreak } from '@/features/stats/streaks';
import { sumAllTimeTotals } from '@/features/stats/totals';
import { getData } from '@/lib/records/queries';
import type { ActivityKind, Records } from '@/lib/records/types';
import { HOUR_MS, type LocalDate } from '@/lib/time/localDate';

function measureHistory(records: Records, today: LocalDate) {
  const index = getDoneIndex(records);
  const totalsByKind = new Map(ACTIVITY_KINDS.map((kind) => [kind, sumAllTimeTotals(index, kind)]));
  const runs = index.flatMap(({ entriesByKind }) => entriesByKind.get('run') ?? []);
  return {
    doneCount: index.reduce((sum, { entries }) => sum + entries.length, 0),
    streakDayCount: getLongestStreak(index),
    kindCount: [...totalsByKind.values()].filter(({ doneCount }) => doneCount > 0).length,
    workoutCount: totalsByKind.get('gym')?.doneCount ?? 0,
    pageCount: totalsByKind.get('reading')?.pageCount ?? 0,
    roundCount: totalsByKind.get('focus')?.roundCount ?? 0,
    workHours: (totalsByKind.get('work')?.trackedMs ?? 0) / HOUR_MS,
    runKm: (totalsByKind.get('run')?.distanceM ?? 0) / 1000,
    cycleKm: (totalsByKind.get('cycle')?.distanceM ?? 0) / 1000,
    longestRunKm: runs.reduce((longestM, { distanceM }) => Math.max(longestM, distanceM), 0) / 1000,
    reachedProjectCount: listProjectProgress(records, today).filter(({ state }) => state === 'reached')
      .length,
  };
}

interface BadgeDefinition {
  measure: keyof ReturnType<typeof measureHistory>;
  target: number;
  color: ActivityKind;
}

/** The keys are stored in badge records, so they must never change. */
export const BADGES = {
  firstDone: { measure: 'doneCount', target: 1, color: 'general' },
  streak7: { measure: 'streakDayCount', target: 7, color: 'run' },
  workouts10: { measure: 'workoutCount', target: 10, color: 'gym' },
  pages1000: { measure: 'pageCount', target: 1000, color: 'reading' },
  done100: { measure: 'doneCount', target: 100, color: 'general' },
  streak30: { measure: 'streakDayCount', target: 30, color: 'run' },
  singleRun5Km: { measure: 'longestRunKm', target: 5, color: 'run' },
  run100Km: { measure: 'runKm', target: 100, color: 'run' },
  cycle250Km: { measure: 'cycleKm', target: 250, color: 'cycle' },
  workouts50: { measure: 'workoutCount', target: 50, color: 'gym' },
  focusRounds25: { measure: 'roundCount', target: 25, color: 'focus' },
  work100Hours: { measure: 'workHours', target: 100, color: 'work' },
  projectReached: { measure: 'reachedProjectCount', target: 1, color: 'focus' },
  allKinds: { measure: 'kindCount', target: ACTIVITY_KINDS.length, color: 'cycle' },
  streak365: { measure: 'streakDayCount', target: 365, color: 'reading' },
} as const satisfies Record<string, BadgeDefinition>;

export type BadgeCode = keyof typeof BADGES;
export const BADGE_CODES = Object.keys(BADGES) as BadgeCode[];

export interface BadgeProgress {
  code: BadgeCode;
  /** Whole units toward `target`. A streak badge counts the current streak. */
  value: number;
  target: number;
  /** True if the history meets the target, or a badge record says that it once did. */
  isUnlocked: boolean;
  /** Null without a badge record. */
  unlockedAtMs: number | null;
}

/** Needs the loaded history. */
export function listBadgeProgress(records: Records, today: LocalDate): BadgeProgress[] {
  const measures = measureHistory(records, today);
  const currentMeasures = { ...measures, streakDayCount: getCurrentStreak(getDoneIndex(records), today) };
  return BADGE_CODES.map((code) => {
    const { measure, target } = BADGES[code];
    const badge = getData(records, 'badge', code);
    return {
      code,
      target,
      value: Math.floor(currentMeasures[measure]),
      isUnlocked: badge !== null || measures[measure] >= target,
      unlockedAtMs: badge && Date.parse(badge.unlockedAt),
    };
  });
}
