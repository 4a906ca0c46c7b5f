import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { useFormatter } from '@/contexts/FormatterContext';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { StopwatchScreen } from '@/features/timers/StopwatchScreen';
import { MINUTE_MS } from '@/lib/time/localDate';

import { useWorkWeek } from './useWorkWeek';

export function WorkScreen({ occurrence }: OccurrenceScreenProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { todayMs, weekMs } = useWorkWeek();
  return (
    <StopwatchScreen occurrence={occurrence} doneLabel={t('work.checkOut')}>
      <Card testID="work-totals">
        <MetricRow
          metrics={[
            { label: t('common.today'), value: formatDuration(todayMs / MINUTE_MS) },
            { label: t('work.thisWeek'), value: formatDuration(weekMs / MINUTE_MS) },
          ]}
        />
      </Card>
    </StopwatchScreen>
  );
}
