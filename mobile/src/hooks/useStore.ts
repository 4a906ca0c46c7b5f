import { useDispatch, useSelector } from 'react-redux';

import type { Records } from '@/lib/records/types';
import type { AppDispatch, RootState } from '@/shell/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** All records. The component re-renders on every write; derive from the result with `useMemo`. */
export function useRecords(): Records {
  return useAppSelector((state) => state.records);
}
