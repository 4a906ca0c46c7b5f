import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/contexts/FormatterContext';
import type { Occurrence } from '@/features/items/occurrence';
import { useToday } from '@/hooks/useNow';

import type { DoneEntry } from './doneEntry';
import { describeTotals, formatTotalTime } from './labels';

/** General and work items have no summary of their own, so they open Item Detail. */
export function openSummary({ key, kind }: Occurrence): void {
  router.push(kind === 'general' || kind === 'work' ? `/item/${key}` : `/session/${key}`);
}

export function DoneEntryRow({ entry, note }: { entry: DoneEntry; note?: string }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { occurrence, date, trackedMs, distanceM, pageCount, roundCount } = entry;
  const details = [
    formatter.formatRelativeDate(date, today),
    occurrence.isEstimated ? t('items.estimated') : formatTotalTime(trackedMs, formatter),
    note,
  ];
  return (
    <ListRow
      testID="history-row"
      leading={<KindTile kind={occurrence.kind} />}
      title={occurrence.title}
      description={details.filter(Boolean).join(' · ')}
      value={
        distanceM + pageCount + roundCount > 0 ? describeTotals(occurrence.kind, entry, formatter) : undefined
      }
      onPress={() => openSummary(occurrence)}
    />
  );
}
