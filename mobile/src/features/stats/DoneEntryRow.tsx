import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/contexts/FormatterContext';
import type { Occurrence } from '@/features/items/occurrence';
import { useToday } from '@/hooks/useNow';
import { addDays } from '@/lib/time/localDate';

import type { DoneEntry } from './doneEntry';
import { describeTotals, formatTotalTime } from './labels';

/** General and work items have no summary of their own, so they open Item Detail. */
export function openSummary({ key, kind }: Occurrence): void {
  router.push(kind === 'general' || kind === 'work' ? `/item/${key}` : `/session/${key}`);
}

interface DoneEntryRowProps {
  entry: DoneEntry;
  note?: string;
  /** For a list whose headings name the year. */
  isYearHidden?: boolean;
}

export function DoneEntryRow({ entry, note, isYearHidden }: DoneEntryRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { occurrence, date, trackedMs, distanceM, pageCount, roundCount } = entry;
  const details = [
    isYearHidden && date < addDays(today, -1)
      ? formatter.formatDate(date)
      : formatter.formatRelativeDate(date, today),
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
