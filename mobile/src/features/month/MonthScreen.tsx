import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { revealDate } from '@/features/wheel/wheelSlice';
import { useNow, useToday } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector, useRecords } from '@/hooks/useStore';
import { addMonths, getMonthStart, type LocalDate } from '@/lib/time/localDate';

import { ComingUp } from './ComingUp';
import { DayCell } from './DayCell';
import { listMonthWeeks, summarizeMonth } from './monthGrid';

function MonthView({ wheelDate }: { wheelDate: LocalDate }) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday, orderedWeekdays, firstWeekday } = useFormatter();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const nowMs = useNow();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(wheelDate));
  const summaries = useMemo(() => summarizeMonth(records, monthStart, nowMs), [records, monthStart, nowMs]);

  function openDate(date: LocalDate) {
    dispatch(revealDate(date));
    router.navigate('/');
  }

  return (
    <Screen
      isTab
      testID="month-screen"
      header={
        <TabHeader caption={t('common.month')} title={formatDate(monthStart, 'monthYear')}>
          <IconButton
            icon="chevron-back"
            label={t('month.previous')}
            onPress={() => setMonthStart(addMonths(monthStart, -1))}
          />
          <IconButton
            icon="chevron-forward"
            label={t('month.next')}
            onPress={() => setMonthStart(addMonths(monthStart, 1))}
          />
        </TabHeader>
      }
    >
      <Card style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {orderedWeekdays.map((weekday) => (
            <Text key={weekday} variant="caption" color="textSecondary" isCentered style={styles.weekday}>
              {formatWeekday(weekday, 'weekdayNarrow')}
            </Text>
          ))}
        </View>
        {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, index) =>
              date ? (
                <DayCell
                  key={date}
                  date={date}
                  summary={summaries.get(date)}
                  isToday={date === today}
                  isSelected={date === wheelDate}
                  onPress={() => openDate(date)}
                />
              ) : (
                <View key={index} style={styles.emptyCell} />
              ),
            )}
          </View>
        ))}
      </Card>
      <ComingUp />
    </Screen>
  );
}

/** Opens on the wheel's month, and follows when the wheel moves to another. */
export function MonthScreen() {
  const today = useToday();
  const wheelDate = useAppSelector((state) => state.wheel.selectedDate) ?? today;
  return <MonthView key={getMonthStart(wheelDate)} wheelDate={wheelDate} />;
}

const styles = StyleSheet.create({
  grid: { gap: 0, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.gap },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
  emptyCell: { flex: 1 },
});
