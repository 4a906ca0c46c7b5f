import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useFormatter } from '@/contexts/FormatterContext';
import { getActualSpan } from '@/features/items/occurrence';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useToday } from '@/hooks/useNow';
import { getLocalDate } from '@/lib/time/localDate';

import { SessionHeader } from './SessionHeader';

interface SummaryScreenProps extends OccurrenceScreenProps {
  /** The row that opens the form for the activity's own values. */
  editAction: { label: string; onPress: () => void };
  /** Replaces the header's button. */
  trailing?: ReactNode;
  testID: string;
  children: ReactNode;
}

/** The frame of a done activity: when it took place, its cards, and the ways to correct it. */
export function SummaryScreen({ occurrence, editAction, trailing, testID, children }: SummaryScreenProps) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTimeSpan } = useFormatter();
  const span = getActualSpan(occurrence);
  const date = formatRelativeDate(span ? getLocalDate(span.startMs) : occurrence.startDate, useToday());
  const subtitle = span ? `${date} · ${formatTimeSpan(span.startMs, span.endMs)}` : date;
  return (
    <Screen
      testID={testID}
      header={<SessionHeader occurrence={occurrence} subtitle={subtitle} trailing={trailing} />}
    >
      {children}
      <ListCard>
        <ListRow icon="create-outline" title={editAction.label} onPress={editAction.onPress} />
        <ListRow
          icon="timer-outline"
          title={t(span ? 'items.correctTimes' : 'items.enterTimes')}
          onPress={() => router.push(`/item/${occurrence.key}/times`)}
        />
        <ListRow
          icon="stats-chart-outline"
          title={t('items.openActivity')}
          onPress={() => router.push(`/activity/${occurrence.kind}`)}
        />
      </ListCard>
    </Screen>
  );
}
