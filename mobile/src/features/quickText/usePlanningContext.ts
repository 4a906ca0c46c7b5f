import { useMemo } from 'react';

import { selectProfile } from '@/features/settings/profile';
import { useNow } from '@/hooks/useNow';
import { useAppSelector, useRecords } from '@/hooks/useStore';

import type { PlanningContext } from './freeSlots';

/** Changes on every write and once a minute. */
export function usePlanningContext(): PlanningContext {
  const records = useRecords();
  const profile = useAppSelector(selectProfile);
  const nowMs = useNow();
  return useMemo(() => ({ records, profile, nowMs }), [records, profile, nowMs]);
}
