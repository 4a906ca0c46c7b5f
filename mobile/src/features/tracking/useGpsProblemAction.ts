import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/RuntimeContext';
import { useAppDispatch } from '@/hooks/useStore';

import { gpsStatusChanged, type GpsProblem } from './trackingSlice';

/** The button that lets the user solve `problem`. */
export function useGpsProblemAction(problem: GpsProblem): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  return problem === 'denied' || problem === 'approximate'
    ? { label: t('common.openSettings'), onPress: system.openAppSettings }
    : { label: t('common.retry'), onPress: () => dispatch(gpsStatusChanged('unknown')) };
}
