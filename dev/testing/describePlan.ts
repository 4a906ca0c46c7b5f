import { getDayPlan } from '@/features/items/dayPlan';
import { getOccurrence, type Occurrence } from '@/features/items/occurrence';
import { toLocalTime } from '@/lib/time/localDate';

import type { TestRuntime } from './createTestRuntime';

/** One line per entry, such as "Call 10:00-10:30 done". The status is left out while it is planned. */
export function describeDay({ getRecords, services }: TestRuntime, date: string): string[] {
  return getDayPlan(getRecords(), date, services.clock.getNow()).map((entry) => {
    const { title, status } = entry.occurrence;
    const times = entry.span && `${toLocalTime(entry.startMinute)}-${toLocalTime(entry.endMinute)}`;
    return [title, times, status !== 'planned' && status].filter(Boolean).join(' ');
  });
}

export function requireOccurrence({ getRecords }: TestRuntime, key: string): Occurrence {
  const occurrence = getOccurrence(getRecords(), key);
  if (!occurrence) throw new Error(`No occurrence has the key ${key}.`);
  return occurrence;
}
