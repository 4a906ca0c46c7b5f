import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { HistoryGate } from '@/components/feedback/HistoryGate';
import { CardSectionList } from '@/components/ui/CardSectionList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { ACTIVITY_KINDS, ICON_BY_KIND } from '@/constants/activityKinds';
import { useFormatter } from '@/contexts/FormatterContext';
import { listActiveTimers } from '@/features/timers/timerState';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';
import type { ActivityKind } from '@/lib/records/types';

import { DoneEntryRow } from '../DoneEntryRow';
import { getDoneIndex } from '../doneIndex';
import { PERIOD_UNITS } from '../periods';
import { listBucketTotals } from '../totals';
import { groupByMonth, listKindHistory } from './activityRecords';
import { GymSection } from './GymSection';
import { ReadingSection } from './ReadingSection';
import { TrackSection } from './TrackSection';
import { TrendCard } from './TrendCard';
import type { KindSectionProps } from './types';
import { usePeriod } from './usePeriod';
import { WorkSection } from './WorkSection';

const SECTION_BY_KIND: Partial<Record<ActivityKind, ComponentType<KindSectionProps>>> = {
  run: TrackSection,
  cycle: TrackSection,
  gym: GymSection,
  reading: ReadingSection,
  work: WorkSection,
};

function ActivityContent({ kind }: { kind: ActivityKind }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const records = useRecords();
  const nowMs = useNow();
  const selection = usePeriod(kind);
  const history = listKindHistory(getDoneIndex(records), kind);

  if (history.length === 0 && !listActiveTimers(records).some(({ occurrence }) => occurrence.kind === kind)) {
    return (
      <EmptyState
        icon={ICON_BY_KIND[kind]}
        color={kind}
        title={t('stats.emptyTitle')}
        description={t('stats.activity.empty')}
        action={{ label: t('stats.activity.plan'), onPress: () => router.push(`/item/new?kind=${kind}`) }}
      />
    );
  }

  const { period } = selection;
  const buckets = listBucketTotals(records, kind, period, nowMs);
  const KindSection = SECTION_BY_KIND[kind];
  return (
    <CardSectionList
      header={
        <>
          <SegmentedControl
            options={PERIOD_UNITS.map((value) => ({ value, label: t(`stats.units.${value}`) }))}
            value={period.unit}
            onChange={selection.selectUnit}
          />
          <TrendCard kind={kind} selection={selection} buckets={buckets} />
          {KindSection && <KindSection history={history} period={period} buckets={buckets} />}
        </>
      }
      sections={[...groupByMonth(history)].map(([monthStart, data]) => ({
        title: formatDate(monthStart, 'monthYear'),
        data,
      }))}
      getKey={({ occurrence }) => occurrence.key}
      renderRow={(entry) => <DoneEntryRow entry={entry} isYearHidden />}
    />
  );
}

export function ActivityScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const kind = ACTIVITY_KINDS.find((name) => name === parameters.kind);
  if (!kind) return <Redirect href="/stats" />;
  const templatesButton = (
    <IconButton icon="list" label={t('stats.activity.templates')} onPress={() => router.push('/templates')} />
  );
  return (
    <Screen
      testID="activity-screen"
      isScrollable={false}
      header={<StackHeader title={t(`common.kinds.${kind}`)} trailing={kind === 'gym' && templatesButton} />}
    >
      <HistoryGate>
        <ActivityContent kind={kind} />
      </HistoryGate>
    </Screen>
  );
}
