import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useFormatter } from '@/contexts/FormatterContext';
import { countProgress, type DayEntry } from '@/features/items/dayPlan';
import { useDayPlan } from '@/features/items/hooks';
import { ReplanCard } from '@/features/replan/ReplanCard';
import { AllDayChips } from '@/features/sources/AllDayChips';
import { selectImportedEntries } from '@/features/sources/importedEntries';
import { TimerChips } from '@/features/timers/TimerChips';
import { WorkCard } from '@/features/work/WorkCard';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { getDaysBetween, type LocalDate } from '@/lib/time/localDate';

import { Agenda } from './Agenda';
import { TodoStrip } from './TodoStrip';
import { Wheel } from './Wheel';

function DayHeader({ date, entries }: { date: LocalDate; entries: DayEntry[] }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatter();
  const today = useToday();
  const dayOffset = getDaysBetween(today, date);
  const dayCount = Math.abs(dayOffset);
  const dayName =
    dayCount <= 1
      ? formatRelativeDate(date, today)
      : t(dayOffset > 0 ? 'wheel.inDays' : 'wheel.daysAgo', { dayCount });
  const progress = countProgress(entries);

  return (
    <TabHeader
      caption={progress.totalCount > 0 ? `${dayName} · ${t('wheel.progress', progress)}` : dayName}
      title={formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'dayMonthYear')}
      onTitlePress={() => router.navigate('/month')}
    >
      <IconButton icon="search" label={t('wheel.search')} onPress={() => router.push('/search')} />
      <IconButton icon="flash-outline" label={t('wheel.quickAdd')} onPress={() => router.push('/quick')} />
    </TabHeader>
  );
}

export function DayScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { selectedDate, jumpCount } = useAppSelector((state) => state.wheel);
  const date = selectedDate ?? today;
  const entries = useDayPlan(date);
  const importedEntries = useAppSelector((state) => selectImportedEntries(state, date));

  return (
    <Screen
      isTab
      testID="day-screen"
      header={
        <>
          <DayHeader date={date} entries={entries} />
          <TodoStrip entries={entries} />
        </>
      }
    >
      <AllDayChips entries={importedEntries} />
      <Wheel
        key={jumpCount}
        date={date}
        isFollowingNow={selectedDate === null}
        entries={entries}
        importedEntries={importedEntries}
      />
      <TimerChips />
      {entries.length === 0 && (
        <EmptyState title={t('wheel.emptyTitle')} description={t('wheel.emptyHint')} />
      )}
      {date === today && <ReplanCard entries={entries} />}
      <Agenda date={date} entries={entries} importedEntries={importedEntries} />
      {date === today && <WorkCard />}
    </Screen>
  );
}
