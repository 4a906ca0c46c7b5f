import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { HeroMetric } from '@/components/ui/HeroMetric';
import { MetricRow } from '@/components/ui/MetricRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { SummaryScreen } from '@/features/timers/SummaryScreen';
import { useSessionTime } from '@/features/timers/useSessionTime';
import { MINUTE_MS } from '@/lib/time/localDate';

import { BookCard } from './BookCard';
import { calculatePagesPerHour } from './readingLogs';
import type { ReadingViewProps } from './types';

export function ReadingSummaryScreen({ occurrence, pages, onEdit }: ReadingViewProps) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const { elapsedMs } = useSessionTime(occurrence);
  const pageCount = pages.endPage - pages.startPage;
  const pagesPerHour = calculatePagesPerHour(pageCount, elapsedMs);
  const editAction = {
    label: t(pageCount > 0 ? 'reading.correctPages' : 'reading.addPages'),
    onPress: onEdit,
  };

  return (
    <SummaryScreen testID="reading-summary" occurrence={occurrence} editAction={editAction}>
      {pageCount === 0 && (
        <Banner icon="information-circle" message={t('reading.noPages')} action={editAction} />
      )}
      <BookCard pages={pages} onEdit={onEdit}>
        <HeroMetric
          testID="pages-read"
          value={formatNumber(pageCount)}
          unit={t('reading.pageUnit', { count: pageCount })}
        />
        <MetricRow
          metrics={[
            {
              label: t('reading.time'),
              value: occurrence.isEstimated ? '–' : formatDuration(elapsedMs / MINUTE_MS),
            },
            { label: t('reading.pagesPerHour'), value: pagesPerHour ? formatNumber(pagesPerHour) : '–' },
          ]}
        />
      </BookCard>
    </SummaryScreen>
  );
}
