import { getPlanByDate } from '@/features/items/dayPlan';
import type { ActivityKind, Records } from '@/lib/records/types';
import { addDays, getMonthEnd, getWeekStart, listDates, type LocalDate } from '@/lib/time/localDate';

/** The month's weeks, each with seven cells. A cell outside the month is null. */
export function listMonthWeeks(monthStart: LocalDate, firstWeekday: number): (LocalDate | null)[][] {
  const monthEnd = getMonthEnd(monthStart);
  const weeks: (LocalDate | null)[][] = [];
  for (let start = getWeekStart(monthStart, firstWeekday); start <= monthEnd; start = addDays(start, 7)) {
    weeks.push(
      listDates(start, addDays(start, 6)).map((date) =>
        monthStart <= date && date <= monthEnd ? date : null,
      ),
    );
  }
  return weeks;
}

export interface DaySummary {
  itemCount: number;
  /** Distinct, in the order of the day. Each is one dot. */
  kinds: ActivityKind[];
}

export function summarizeMonth(
  records: Records,
  monthStart: LocalDate,
  nowMs: number,
): Map<LocalDate, DaySummary> {
  const summaries = new Map<LocalDate, DaySummary>();
  for (const [date, entries] of getPlanByDate(records, monthStart, getMonthEnd(monthStart), nowMs)) {
    summaries.set(date, {
      itemCount: entries.length,
      kinds: [...new Set(entries.map(({ occurrence }) => occurrence.kind))],
    });
  }
  return summaries;
}
