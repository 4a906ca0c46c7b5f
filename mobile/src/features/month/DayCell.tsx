import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import { selectImportedEntries } from '@/features/sources/importedEntries';
import { useAppSelector } from '@/hooks/useStore';
import type { LocalDate } from '@/lib/time/localDate';

import type { DaySummary } from './monthGrid';

const MAX_DOT_COUNT = 3;

interface DayCellProps {
  date: LocalDate;
  summary: DaySummary | undefined;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({ date, summary, isToday, isSelected, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const importedEntries = useAppSelector((state) => selectImportedEntries(state, date));
  const holiday = importedEntries.find(({ isPublicHoliday }) => isPublicHoliday);
  const importedEvent = importedEntries.find(({ isPublicHoliday }) => !isPublicHoliday);
  const itemCount = (summary?.itemCount ?? 0) + importedEntries.length;
  const label = [
    formatDate(date, 'long'),
    holiday?.title,
    itemCount > 0 && t('month.itemCount', { count: itemCount }),
  ];
  const numberColor = holiday ? 'error' : 'text';

  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.number,
          isSelected && { backgroundColor: colors.primaryContainer },
          isToday && { backgroundColor: colors.primary },
        ]}
      >
        <Text variant="bodyStrong" color={isToday ? 'onPrimary' : numberColor} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {summary?.kinds.slice(0, MAX_DOT_COUNT).map((kind) => (
          <View key={kind} testID="month-dot" style={[styles.dot, { backgroundColor: colors[kind] }]} />
        ))}
        {importedEvent && (
          <View style={[styles.dot, styles.hollowDot, { borderColor: colors[importedEvent.color] }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 6 },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  dots: { flexDirection: 'row', gap: 2, height: 6 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
  hollowDot: { borderWidth: 1.5 },
});
