import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServices } from '@/contexts/RuntimeContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { AccountDetails } from './AccountDetails';
import { updateAccount } from './sessionActions';
import { SignInFlow } from './SignInFlow';

function AccountContent() {
  const { t } = useTranslation();
  const { network } = useServices();
  const isAccountLoaded = useAppSelector((state) => state.sync.account !== null);
  const session = useAppSelector((state) => state.sync.session);
  if (!isAccountLoaded) return <LoadingState />;
  if (session) return <AccountDetails session={session} />;
  if (network.apiBaseUrl) return <SignInFlow />;
  return (
    <EmptyState
      icon="cloud-offline"
      title={t('account.signIn.unavailableTitle')}
      description={t('account.signIn.unavailable')}
    />
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isExpiryUnseen = useAppSelector((state) => state.sync.account?.isExpiryUnseen);

  useEffect(() => {
    if (isExpiryUnseen) dispatch(updateAccount({ isExpiryUnseen: false }));
  }, [dispatch, isExpiryUnseen]);

  return (
    <Screen testID="account" header={<StackHeader title={t('account.title')} />}>
      <AccountContent />
    </Screen>
  );
}
