import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { exportTimesheet } from '@/features/backup/exportTimesheet';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch } from '@/hooks/useStore';
import { MINUTE_MS } from '@/lib/time/localDate';

import { CollapsibleList } from './CollapsibleList';
import { describePeriod, getBucketLabels } from './periodLabels';
import type { KindSectionProps } from './types';

/** The timesheet of the selected period. Renders nothing if the period has no tracked time. */
export function WorkSection({ period, buckets }: KindSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);
  const rows = buckets.filter(({ trackedMs }) => trackedMs > 0).reverse();
  if (rows.length === 0) return null;

  async function exportPeriod() {
    setIsExporting(true);
    await dispatch(exportTimesheet({ kind: 'work', fromDate: period.fromDate, toDate: period.toDate }));
    setIsExporting(false);
  }

  return (
    <>
      <CollapsibleList
        testID="timesheet"
        title={`${t('stats.activity.timesheet')} · ${describePeriod(period, today, formatter)}`}
        rows={rows}
        renderRow={({ fromDate, trackedMs }) => (
          <ListRow
            key={fromDate}
            title={getBucketLabels(period.unit, fromDate, formatter).name}
            value={formatter.formatDuration(trackedMs / MINUTE_MS)}
          />
        )}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('stats.activity.exportTimesheet')}
        isLoading={isExporting}
        onPress={() => void exportPeriod()}
      />
    </>
  );
}
