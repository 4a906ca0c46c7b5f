import { router } from 'expo-router';
import { useEffect } from 'react';

import { showToast } from '@/components/feedback/toast';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { remindersChanged } from './remindersSlice';

/** Shows the result of a notification response, including one that arrived before the navigator mounted. */
export function useNotificationLinks(): void {
  const dispatch = useAppDispatch();
  const link = useAppSelector((state) => state.reminders.pendingLink);

  useEffect(() => {
    if (!link) return;
    dispatch(remindersChanged({ pendingLink: null }));
    if (link.screen) router.navigate(`/${link.screen}/${link.occurrenceKey}`);
    if (link.message) showToast(link.message);
  }, [dispatch, link]);
}
