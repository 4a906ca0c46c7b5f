import { useState } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import type { ActivityKind } from '@/lib/records/types';
import { addDays, type LocalDate } from '@/lib/time/localDate';

import { getDoneIndex } from '../doneIndex';
import { getAllTimePeriod, getPeriod, type PeriodUnit } from '../periods';
import { getHistoryRange } from '../totals';

export type PeriodSelection = ReturnType<typeof usePeriod>;

/** The period that an activity page shows. It starts as the current month. */
export function usePeriod(kind: ActivityKind) {
  const { firstWeekday } = useFormatter();
  const today = useToday();
  const index = useAppSelector((state) => getDoneIndex(state.records));
  const [{ unit, date }, setView] = useState<{ unit: PeriodUnit; date?: LocalDate }>({ unit: 'month' });
  const history = getHistoryRange(index, today, kind);
  const period = unit === 'all' ? getAllTimePeriod(history) : getPeriod(unit, date ?? today, firstWeekday);
  return {
    period,
    canStepBack: history.fromDate < period.fromDate,
    canStepForward: period.toDate < history.toDate,
    selectUnit: (nextUnit: PeriodUnit) => setView({ unit: nextUnit }),
    stepPeriod: (direction: -1 | 1) =>
      setView({ unit, date: addDays(direction < 0 ? period.fromDate : period.toDate, direction) }),
  };
}
