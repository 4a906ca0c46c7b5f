import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useServices } from '@/contexts/RuntimeContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { requestPermission, selectIsPermissionDenied } from './permission';

/** Says why reminders cannot arrive. Renders nothing while they can. */
export function ReminderBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const isDenied = useAppSelector(selectIsPermissionDenied);
  const canRequest = useAppSelector((state) => state.reminders.permission?.canRequest);
  const hasSchedulingFailed = useAppSelector((state) => state.reminders.hasSchedulingFailed);

  if (isDenied) {
    const action = canRequest
      ? { label: t('reminders.allow'), onPress: () => void dispatch(requestPermission()) }
      : { label: t('common.openSettings'), onPress: system.openAppSettings };
    return <Banner tone="error" icon="notifications-off" message={t('reminders.denied')} action={action} />;
  }
  return hasSchedulingFailed && <Banner tone="error" icon="alert-circle" message={t('reminders.failed')} />;
}
