import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useStore';

import { selectAccount } from './sessionActions';

/** Opens sign-in once after a 401. It waits for a tab screen, so it interrupts no form or activity. */
export function useSessionExpiry(): void {
  const isExpiryUnseen = useAppSelector((state) => selectAccount(state).isExpiryUnseen);
  const isOnTab = useSegments()[0] === '(tabs)';

  useEffect(() => {
    if (isExpiryUnseen && isOnTab) router.push('/account');
  }, [isExpiryUnseen, isOnTab]);
}
