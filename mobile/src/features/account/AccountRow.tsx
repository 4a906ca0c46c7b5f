import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useSyncSummary } from '@/features/sync/useSyncSummary';
import { useAppSelector } from '@/hooks/useStore';

import type { Session } from './ownership';
import { selectAccount } from './sessionActions';

const openAccount = () => router.push('/account');

function SignedInRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { status, icon, color, title, queuedCount, queuedText, syncedAtText } = useSyncSummary();
  const details = [title, status === 'synced' && syncedAtText, queuedCount > 0 && queuedText];
  return (
    <ListRow
      testID="account-row"
      leading={<IconTile icon={icon} color={color} />}
      title={session.email ?? t('account.title')}
      description={details.filter(Boolean).join(' · ')}
      onPress={openAccount}
    />
  );
}

export function AccountRow() {
  const { t } = useTranslation();
  const session = useAppSelector((state) => state.sync.session);
  const isExpired = useAppSelector((state) => selectAccount(state).signInState === 'expired');
  if (session) return <SignedInRow session={session} />;
  return (
    <ListRow
      testID="account-row"
      leading={
        <IconTile icon={isExpired ? 'alert-circle' : 'cloud'} color={isExpired ? 'error' : 'primary'} />
      }
      title={t(isExpired ? 'account.row.expiredTitle' : 'account.row.signedOutTitle')}
      titleColor={isExpired ? 'error' : undefined}
      description={t(isExpired ? 'account.row.expired' : 'account.row.signedOut')}
      onPress={openAccount}
    />
  );
}
