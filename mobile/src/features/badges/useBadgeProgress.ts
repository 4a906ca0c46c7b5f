import { useMemo } from 'react';

import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';

import { listBadgeProgress } from './badgeProgress';

/** The unlocked badges, newest first, and the locked ones, nearest to their target first. */
export function useBadgeProgress() {
  const records = useRecords();
  const today = useToday();
  return useMemo(() => {
    const badges = listBadgeProgress(records, today);
    return {
      unlockedBadges: badges
        .filter(({ isUnlocked }) => isUnlocked)
        .sort((first, second) => (second.unlockedAtMs ?? 0) - (first.unlockedAtMs ?? 0)),
      lockedBadges: badges
        .filter(({ isUnlocked }) => !isUnlocked)
        .sort((first, second) => second.value / second.target - first.value / first.target),
    };
  }, [records, today]);
}
