import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { HistoryGate } from '@/components/feedback/HistoryGate';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import { BadgesCard } from '@/features/badges/BadgesCard';
import { useDayPlan } from '@/features/items/hooks';
import { ProjectList } from '@/features/projects/ProjectList';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { addDays } from '@/lib/time/localDate';

import { ActivityTiles } from './ActivityTiles';
import { ComparisonCard } from './ComparisonCard';
import { getDoneIndex } from './doneIndex';
import { describeRange } from './labels';
import { getTrailingRange } from './periods';
import { TodayCard } from './TodayCard';
import { getHistoryRange } from './totals';

const DAY_COUNT_BY_UNIT = { week: 7, month: 30 } as const;
const UNITS = ['week', 'month'] as const;

function StatsContent() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const index = useAppSelector((state) => getDoneIndex(state.records));
  const todayEntries = useDayPlan(today);
  const [{ unit, offset }, setView] = useState<{ unit: (typeof UNITS)[number]; offset: number }>({
    unit: 'week',
    offset: 0,
  });
  const dayCount = DAY_COUNT_BY_UNIT[unit];
  const range = useMemo(
    () => getTrailingRange(addDays(today, offset * dayCount), dayCount),
    [today, offset, dayCount],
  );
  const rangeName =
    offset === 0 ? t('stats.lastDays', { count: dayCount }) : describeRange(range, today, formatter);
  const hasActivity =
    index.length > 0 || todayEntries.some(({ occurrence }) => occurrence.status === 'running');

  return (
    <>
      {(hasActivity || todayEntries.length > 0) && <TodayCard />}
      {hasActivity ? (
        <>
          <SegmentedControl
            options={UNITS.map((value) => ({ value, label: t(`stats.units.${value}`) }))}
            value={unit}
            onChange={(value) => setView({ unit: value, offset: 0 })}
          />
          <ComparisonCard
            range={range}
            caption={rangeName}
            canStepBack={getHistoryRange(index, today).fromDate < range.fromDate}
            canStepForward={offset < 0}
            onStep={(direction) => setView({ unit, offset: offset + direction })}
          />
        </>
      ) : (
        <Card>
          <EmptyState icon="stats-chart" title={t('stats.emptyTitle')} description={t('stats.empty')} />
        </Card>
      )}
      <SectionTitle
        title={t('stats.activities')}
        trailing={
          <Text variant="caption" color="textSecondary">
            {rangeName}
          </Text>
        }
      />
      <ActivityTiles range={range} />
      <ProjectList />
      <BadgesCard />
    </>
  );
}

export function StatsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      testID="stats-screen"
      header={<TabHeader caption={t('stats.caption')} title={t('common.stats')} />}
    >
      <HistoryGate>
        <StatsContent />
      </HistoryGate>
    </Screen>
  );
}
