import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { GradientBackground } from '@/components/ui/GradientBackground';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import type { DayEntry } from '@/features/items/dayPlan';
import { useDayPlan } from '@/features/items/hooks';
import { describeEntry } from '@/features/items/labels';
import { selectImportedEntries } from '@/features/sources/importedEntries';
import { finishWithUndo, reopenWithUndo } from '@/features/timers/sessionActions';
import { Agenda } from '@/features/wheel/Agenda';
import { DayPreview } from '@/features/wheel/DayPreview';
import { useSleepRanges } from '@/features/wheel/useSleepRanges';
import { returnedToNow } from '@/features/wheel/wheelSlice';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getLocalDate, getMinuteOfDay, type LocalDate } from '@/lib/time/localDate';

import { summarizeDay } from './summarizeDay';

const WHEEL_SIZE = 112;

function getGreetingName(nowMs: number) {
  const hour = getMinuteOfDay(nowMs) / 60;
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

function TodoRow({ entry, date }: { entry: DayEntry; date: LocalDate }) {
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const { key, title, status } = entry.occurrence;
  const isDone = status === 'done';
  return (
    <ListRow
      leading={
        <View style={styles.checkMark}>
          <CheckMark
            label={title}
            isChecked={isDone}
            onPress={() => dispatch(isDone ? reopenWithUndo(key) : finishWithUndo(key))}
          />
        </View>
      }
      title={title}
      titleColor={isDone ? 'textSecondary' : 'text'}
      value={describeEntry(entry, date, formatter)}
    />
  );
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

  function openWheel() {
    dispatch(returnedToNow());
    router.dismissTo('/');
  }

  return (
    <Screen
      testID="overview"
      background={<GradientBackground />}
      footer={<Button label={t('overview.start')} onPress={openWheel} />}
    >
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {formatDate(today, 'long')}
          </Text>
          <Text role="heading" variant="display">
            {t(`overview.greetings.${getGreetingName(nowMs)}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('overview.eventCount', { count: eventCount })},{' '}
            {t('overview.todoCount', { count: openTodoCount })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('overview.freeTime', { duration: formatDuration(freeMin) })}
          </Text>
        </View>
        <DayPreview size={WHEEL_SIZE} date={today} entries={entries} />
      </View>
      <Agenda date={today} entries={events} importedEntries={importedEntries} />
      {todos.length > 0 && (
        <>
          <SectionTitle title={t('overview.todos')} />
          <ListCard>
            {todos.map((entry) => (
              <TodoRow key={entry.occurrence.key} entry={entry} date={today} />
            ))}
          </ListCard>
        </>
      )}
      {eventCount + todos.length === 0 && (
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
  // Aligns the box, not its larger touch target, with the card's padding.
  checkMark: { marginVertical: -SPACING.xs, marginLeft: -10, marginRight: -SPACING.sm },
});
