import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Banner } from '@/components/feedback/Banner';
import { showToast } from '@/components/feedback/toast';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MetricRow } from '@/components/ui/MetricRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppDispatch } from '@/hooks/useStore';
import { getLocalDate } from '@/lib/time/localDate';
import type { RootState } from '@/shell/store';

import type { Backup } from './backupFormat';
import { restoreBackup } from './restoreBackup';
import { previewRestore } from './restorePlan';
import { TaskProgress } from './TaskProgress';

const SUMMARY_COLLECTIONS = ['item', 'trackSession', 'workoutSession'] as const;
const OUTCOME_ROWS = [
  { outcome: 'added', icon: 'add-circle-outline' },
  { outcome: 'undeleted', icon: 'arrow-undo-outline' },
  { outcome: 'updated', icon: 'refresh-outline' },
  { outcome: 'keptNewer', icon: 'shield-checkmark-outline' },
  { outcome: 'unchanged', icon: 'checkmark-outline' },
] as const;

/** Previews what `backup` changes and restores it on confirmation. */
export function RestoreSheet({ backup, onClose }: { backup: Backup; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { formatDate, formatInstantTime, formatNumber } = useFormatter();
  const [status, setStatus] = useState<'idle' | 'restoring' | 'failed'>('idle');
  const [progress, setProgress] = useState(0);
  // Computed once, so that the counts do not change while the restore runs.
  const preview = useMemo(() => previewRestore(store.getState().records, backup), [store, backup]);
  const outcomeRows = OUTCOME_ROWS.filter(({ outcome }) => preview.countByOutcome[outcome] > 0);

  async function confirmRestore() {
    setStatus('restoring');
    try {
      await dispatch(restoreBackup(backup, setProgress));
      onClose();
      showToast(t('backup.restored'));
    } catch {
      setStatus('failed');
    }
  }

  function renderFooter() {
    if (status === 'restoring') return <TaskProgress label={t('backup.restoring')} progress={progress} />;
    if (preview.hasChanges) return <Button label={t('backup.confirm')} onPress={confirmRestore} />;
    return <Button variant="secondary" label={t('common.done')} onPress={onClose} />;
  }

  return (
    <BottomSheet
      title={t('backup.previewTitle', {
        date: formatDate(getLocalDate(backup.createdAtMs), 'dayMonthYear'),
        time: formatInstantTime(backup.createdAtMs),
      })}
      onClose={() => status !== 'restoring' && onClose()}
      footer={renderFooter()}
    >
      {status === 'failed' && <Banner tone="error" icon="alert-circle" message={t('backup.restoreFailed')} />}
      <Card>
        <MetricRow
          metrics={SUMMARY_COLLECTIONS.map((collection) => ({
            label: t(`backup.collections.${collection}`),
            value: formatNumber(preview.countByCollection[collection] ?? 0),
          }))}
        />
      </Card>
      {outcomeRows.length > 0 && (
        <ListCard>
          {outcomeRows.map(({ outcome, icon }) => (
            <ListRow
              key={outcome}
              testID={`restore-${outcome}`}
              icon={icon}
              title={t(`backup.outcomes.${outcome}`)}
              trailing={<Text variant="headline">{formatNumber(preview.countByOutcome[outcome])}</Text>}
            />
          ))}
        </ListCard>
      )}
      <Text variant="caption" color="textSecondary">
        {t(preview.hasChanges ? 'backup.previewHint' : 'backup.nothingToRestore')}
      </Text>
    </BottomSheet>
  );
}
