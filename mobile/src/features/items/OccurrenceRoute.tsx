import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { HistoryGate } from '@/components/feedback/HistoryGate';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

import { useRouteOccurrence } from './hooks';
import type { Occurrence } from './occurrence';

export interface OccurrenceScreenProps {
  occurrence: Occurrence;
}

/** Renders a screen for the route's occurrence once history is loaded, or says that it no longer exists. */
export function OccurrenceRoute({ children }: { children: (occurrence: Occurrence) => ReactNode }) {
  const { t } = useTranslation();
  const occurrence = useRouteOccurrence();
  return (
    <HistoryGate>
      {occurrence ? (
        children(occurrence)
      ) : (
        <Screen header={<StackHeader title={t('items.detailTitle')} />}>
          <EmptyState icon="trash" title={t('items.missingTitle')} description={t('items.missing')} />
        </Screen>
      )}
    </HistoryGate>
  );
}
