import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';
import type { LocalDate } from '@/lib/time/localDate';

import { getDayPlan, type DayEntry } from './dayPlan';
import { getOccurrence, type Occurrence } from './occurrence';

/** Updates on every write and once a minute. */
export function useDayPlan(date: LocalDate): DayEntry[] {
  const records = useRecords();
  const nowMs = useNow();
  return useMemo(() => getDayPlan(records, date, nowMs), [records, date, nowMs]);
}

/** The occurrence that the route's `key` parameter names. */
export function useRouteOccurrence(): Occurrence | null {
  const { key } = useLocalSearchParams<{ key: string }>();
  const records = useRecords();
  return useMemo(() => getOccurrence(records, key), [records, key]);
}
