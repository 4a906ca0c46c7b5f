import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();
  if (!guard.isAsking) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
