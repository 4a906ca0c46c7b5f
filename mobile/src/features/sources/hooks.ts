import { useAppSelector } from '@/hooks/useStore';

import { selectIsStale } from './sourceRecords';
import type { Catalog, SourceStatus } from './types';

export function useCatalog(): Catalog | null {
  return useAppSelector((state) => state.sources.catalog);
}

export function useSourceStatus(sourceId: string): {
  status: SourceStatus | undefined;
  isStale: boolean;
  isRefreshing: boolean;
} {
  return {
    status: useAppSelector((state) => state.sources.statusById[sourceId]),
    isStale: useIsStale(sourceId),
    isRefreshing: useAppSelector((state) => state.sources.refreshingIds.includes(sourceId)),
  };
}

export function useIsStale(sourceId: string): boolean {
  return useAppSelector((state) => selectIsStale(state, sourceId));
}
