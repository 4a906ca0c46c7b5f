import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { DayEntry } from '@/features/items/dayPlan';
import { useNow } from '@/hooks/useNow';

import { listReplanCandidates } from './buildReplan';

/** Links to the replan screen while today's `entries` hold anything that it could move. */
export function ReplanCard({ entries }: { entries: DayEntry[] }) {
  const { t } = useTranslation();
  const { missed, remaining } = listReplanCandidates(entries, useNow());
  if (missed.length + remaining.length === 0) return null;
  return (
    <ListCard testID="replan-card">
      <ListRow
        leading={<IconTile icon="play-forward" color={missed.length > 0 ? 'run' : 'primary'} />}
        title={t('replan.cardTitle')}
        description={
          missed.length > 0 ? t('replan.missedCount', { count: missed.length }) : t('replan.cardHint')
        }
        onPress={() => router.push('/replan')}
      />
    </ListCard>
  );
}
