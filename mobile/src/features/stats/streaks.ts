import { weakMapMemoize } from '@reduxjs/toolkit';

import { toEpochDay, type LocalDate } from '@/lib/time/localDate';

import type { DoneIndex } from './doneIndex';

const getCompletionDays = weakMapMemoize(
  (index: DoneIndex): ReadonlySet<number> => new Set(index.flatMap(({ epochDays }) => epochDays)),
);

function countDaysUpTo(days: ReadonlySet<number>, lastDay: number): number {
  let dayCount = 0;
  while (days.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}

/** Consecutive days with a done item. A streak that ended yesterday is current until today is over. */
export function getCurrentStreak(index: DoneIndex, today: LocalDate): number {
  const days = getCompletionDays(index);
  return countDaysUpTo(days, toEpochDay(today)) || countDaysUpTo(days, toEpochDay(today) - 1);
}

export const getLongestStreak = weakMapMemoize((index: DoneIndex): number => {
  const days = getCompletionDays(index);
  let longestDayCount = 0;
  for (const day of days) {
    if (!days.has(day + 1)) longestDayCount = Math.max(longestDayCount, countDaysUpTo(days, day));
  }
  return longestDayCount;
});
