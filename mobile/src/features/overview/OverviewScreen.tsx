import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/ui/Button';
import { GradientBackground } from '@/components/ui/GradientBackground';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useDayPlan } from '@/features/items/hooks';
import { selectImportedEntries } from '@/features/sources/importedEntries';
import { DayPreview } from '@/features/wheel/DayPreview';
import { useSleepRanges } from '@/features/wheel/useSleepRanges';
import { returnedToNow } from '@/features/wheel/wheelSlice';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getLocalDate, getMinuteOfDay } from '@/lib/time/localDate';

import { EventList, TodoList } from './OverviewLists';
import { summarizeDay } from './summarizeDay';

const WHEEL_SIZE = 112;

function getGreetingName(nowMs: number) {
  const hour = getMinuteOfDay(nowMs) / 60;
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function OverviewScreen() {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const today = getLocalDate(nowMs);
  const entries = useDayPlan(today);
  const importedEntries = useAppSelector((state) => selectImportedEntries(state, today));
  const { events, todos, openTodoCount, freeMin } = summarizeDay(entries, useSleepRanges(), nowMs);
  const eventCount = events.length + importedEntries.length;
  const isEmpty = eventCount + todos.length === 0;
  const greetingName = getGreetingName(nowMs);
  const countTexts = [
    eventCount > 0 && t('overview.eventCount', { count: eventCount }),
    openTodoCount > 0 && t('overview.todoCount', { count: openTodoCount }),
  ].filter(Boolean);

  function openWheel() {
    dispatch(returnedToNow());
    router.dismissTo('/');
  }

  return (
    <Screen
      testID="overview"
      background={<GradientBackground />}
      footer={
        <Button
          label={t(greetingName === 'morning' ? 'overview.start' : 'common.openToday')}
          onPress={openWheel}
        />
      }
    >
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {formatDate(today, 'long')}
          </Text>
          <Text role="heading" variant="display">
            {t(`overview.greetings.${greetingName}`)}
          </Text>
          {countTexts.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {countTexts.join(', ')}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {t('overview.freeTime', { duration: formatDuration(freeMin) })}
          </Text>
        </View>
        <DayPreview hasSolidArcs size={WHEEL_SIZE} date={today} entries={entries} />
      </View>
      {eventCount > 0 && <EventList date={today} entries={events} importedEntries={importedEntries} />}
      {todos.length > 0 && <TodoList date={today} entries={todos} />}
      {isEmpty && (
        <EmptyState
          icon="sunny"
          color="reading"
          title={t('overview.emptyTitle')}
          description={t('overview.emptyHint')}
          action={{ label: t('overview.plan'), onPress: () => router.push('/quick') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  texts: { flex: 1 },
});
