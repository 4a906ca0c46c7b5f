import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { showToast } from '@/components/feedback/toast';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { selectOutbox } from '@/features/sync/pendingRecords';
import { RejectedRecords } from '@/features/sync/RejectedRecords';
import { SyncStatusCard } from '@/features/sync/SyncStatusCard';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import type { Session } from './ownership';
import { deleteAccount, signOut } from './sessionActions';
import { useAccountRequest } from './useAccountRequest';

export function AccountDetails({ session }: { session: Session }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { queued, rejected } = useAppSelector(selectOutbox);
  const deletion = useAccountRequest();
  const [sheet, setSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);

  function confirmDeletion(): void {
    void deletion.runRequest(async () => {
      await dispatch(deleteAccount(session));
      showToast(t('account.delete.done'));
    }, closeSheet);
  }

  return (
    <>
      {deletion.errorMessage && (
        <Banner
          tone="error"
          icon="warning"
          message={`${t('account.delete.failed')} ${deletion.errorMessage}`}
        />
      )}
      <SyncStatusCard />
      <RejectedRecords />
      <ListCard>
        <ListRow
          icon="person-circle-outline"
          title={session.email ?? t('account.hiddenEmail')}
          description={t('account.signedIn')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.label')}
          onPress={() => setSheet('signOut')}
        />
        <ListRow
          icon="trash-outline"
          title={t('account.delete.label')}
          titleColor="error"
          onPress={() => setSheet('delete')}
        />
      </ListCard>
      {sheet === 'signOut' && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={t(
            queued.length + rejected.length > 0 ? 'account.signOut.unsynced' : 'account.signOut.message',
          )}
          confirmLabel={t('account.signOut.label')}
          isDestructive={false}
          onConfirm={() => dispatch(signOut(session))}
          onCancel={closeSheet}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t('account.delete.title')}
          message={t('account.delete.message')}
          confirmLabel={t('account.delete.label')}
          isLoading={deletion.isLoading}
          onConfirm={confirmDeletion}
          onCancel={() => !deletion.isLoading && closeSheet()}
        />
      )}
    </>
  );
}
