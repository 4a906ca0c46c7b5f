import { useMemo } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';

import { getWorkWeek, type WorkWeek } from './workTime';

/** Updates on every write and once a minute. */
export function useWorkWeek(): WorkWeek {
  const records = useRecords();
  const { firstWeekday } = useFormatter();
  const nowMs = useNow();
  return useMemo(() => getWorkWeek(records, firstWeekday, nowMs), [records, firstWeekday, nowMs]);
}
