import { useMemo } from 'react';

import { selectProfile } from '@/features/settings/profile';
import { useAppSelector } from '@/hooks/useStore';
import type { MinuteRange } from '@/lib/time/timeSpan';

import { getSleepRanges } from './wheelLayout';

export function useSleepRanges(): MinuteRange[] {
  const { sleepTime, wakeTime } = useAppSelector(selectProfile);
  return useMemo(() => getSleepRanges(sleepTime, wakeTime), [sleepTime, wakeTime]);
}
