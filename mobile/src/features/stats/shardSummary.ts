import { groupBy } from '@/lib/groupBy';
import type { ActivityKind } from '@/lib/records/types';
import { toEpochDay, type LocalDate } from '@/lib/time/localDate';
import type { TimeSpan } from '@/lib/time/timeSpan';

import { addTotals, createTotals, type DoneEntry, type Totals } from './doneEntry';

/** The done occurrences of one status shard, which is about a week. The span covers their tracked time. */
export interface ShardSummary extends TimeSpan {
  entries: DoneEntry[];
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** The distinct completion dates. */
  epochDays: number[];
  entriesByKind: Map<ActivityKind, DoneEntry[]>;
  entriesByProjectId: Map<string, DoneEntry[]>;
  totalsByKind: Map<ActivityKind, Totals>;
}

/** Returns null if `entries` is empty. */
export function summarizeEntries(entries: DoneEntry[]): ShardSummary | null {
  const dates = [...new Set(entries.map(({ date }) => date))].sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return null;
  const entriesByKind = groupBy(entries, ({ occurrence }) => occurrence.kind);
  return {
    entries,
    firstDate,
    lastDate,
    startMs: entries.reduce((ms, { occurrence }) => Math.min(ms, occurrence.actualStartMs ?? ms), Infinity),
    endMs: entries.reduce((ms, { occurrence }) => Math.max(ms, occurrence.actualEndMs ?? ms), -Infinity),
    epochDays: dates.map(toEpochDay),
    entriesByKind,
    entriesByProjectId: groupBy(entries, ({ occurrence }) => occurrence.projectId),
    totalsByKind: new Map(
      [...entriesByKind].map(([kind, kindEntries]) => [kind, kindEntries.reduce(addTotals, createTotals())]),
    ),
  };
}
