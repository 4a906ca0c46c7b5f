import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { useRuntime } from '@/contexts/RuntimeContext';

import type { Session } from './ownership';
import { selectOwner, startSession } from './sessionActions';
import { useAccountRequest } from './useAccountRequest';

export function SwitchAccountSheet({ session, onCancel }: { session: Session; onCancel: () => void }) {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const { isLoading, errorMessage, runRequest } = useAccountRequest();
  // The owner changes during the switch, while the sheet is still open.
  const [owner] = useState(() => selectOwner(store.getState()));
  const message = t('account.switch.message', {
    owner: owner?.email ?? t('account.switch.unknownOwner'),
    account: session.email ?? t('account.switch.unknownAccount'),
  });
  return (
    <ConfirmSheet
      title={t('account.switch.title')}
      message={errorMessage ?? message}
      confirmLabel={t('account.switch.confirm')}
      isDestructive={false}
      isLoading={isLoading}
      onConfirm={() => runRequest(() => store.dispatch(startSession(session)))}
      onCancel={() => !isLoading && onCancel()}
    />
  );
}
