import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useStore';

import { LoadingState } from './LoadingState';

/** Shows a spinner until all records are in memory. Wrap whatever reads beyond the days around today. */
export function HistoryGate({ children }: { children: ReactNode }) {
  const isHistoryLoaded = useAppSelector((state) => state.records.isHistoryLoaded);
  return isHistoryLoaded ? children : <LoadingState />;
}
