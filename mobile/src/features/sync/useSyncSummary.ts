import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/colors';
import { useFormatter } from '@/contexts/FormatterContext';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { getLocalDate } from '@/lib/time/localDate';
import type { RootState } from '@/shell/store';

import { selectOutbox } from './pendingRecords';

export type SyncStatus = 'offline' | 'restoring' | 'syncing' | 'incomplete' | 'synced';

const APPEARANCE_BY_STATUS: Record<SyncStatus, { icon: IconName; color: ColorName }> = {
  offline: { icon: 'cloud-offline', color: 'textSecondary' },
  restoring: { icon: 'cloud-download', color: 'primary' },
  syncing: { icon: 'sync', color: 'primary' },
  incomplete: { icon: 'alert-circle', color: 'error' },
  synced: { icon: 'cloud-done', color: 'success' },
};

function selectSyncStatus(state: RootState): SyncStatus {
  const { checkpoint, hasFailed, progress } = state.sync;
  const { queued, rejected } = selectOutbox(state);
  if (hasFailed) return 'offline';
  if (progress?.direction === 'pull') return 'restoring';
  if (progress || queued.length > 0 || !checkpoint?.lastSyncedAtMs) return 'syncing';
  return rejected.length > 0 ? 'incomplete' : 'synced';
}

/** Describes the current session's sync. Without a session every record is pending, so do not call it then. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const { formatRelativeDate, formatInstantTime, formatNumber } = useFormatter();
  const today = useToday();
  const status = useAppSelector(selectSyncStatus);
  const queuedCount = useAppSelector((state) => selectOutbox(state).queued.length);
  const syncedAtMs = useAppSelector((state) => state.sync.checkpoint?.lastSyncedAtMs);
  return {
    status,
    ...APPEARANCE_BY_STATUS[status],
    title: t(`account.status.${status}`),
    queuedCount,
    queuedText: t('account.queued', { count: queuedCount, number: formatNumber(queuedCount) }),
    syncedAtText: syncedAtMs
      ? `${formatRelativeDate(getLocalDate(syncedAtMs), today)}, ${formatInstantTime(syncedAtMs)}`
      : t('account.neverSynced'),
  };
}
