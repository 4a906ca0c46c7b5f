import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import { describeRepeat } from '@/features/items/labels';
import { getOccurrence } from '@/features/items/occurrence';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';
import { getData } from '@/lib/records/queries';
import { toMinuteOfDay } from '@/lib/time/localDate';

import { getNotesExcerpt } from './searchItems';

interface SearchResultRowProps {
  occurrenceKey: string;
  query: string;
  /** Shows the repeat rule instead of the date and status. */
  isSeries: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** The rows of a section together look like one ListCard, which a virtualized list cannot hold. */
export const SearchResultRow = memo(function SearchResultRow(props: SearchResultRowProps) {
  const { occurrenceKey, query, isSeries, isFirst, isLast } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const records = useRecords();
  const occurrence = getOccurrence(records, occurrenceKey);
  if (!occurrence) return null;

  const series = isSeries ? getData(records, 'item', occurrence.itemId) : null;
  const { title, kind, notes, startDate, startTime } = series ?? occurrence;
  const details = [
    series ? describeRepeat(series, formatter) : formatter.formatRelativeDate(startDate, today),
    startTime === null ? t('items.types.todo') : formatter.formatMinute(toMinuteOfDay(startTime)),
    !series && occurrence.status !== 'planned' && t(`items.statuses.${occurrence.status}`),
  ];
  const lines = [details.filter(Boolean).join(' · '), getNotesExcerpt(notes, query)];

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      <ListRow
        testID="search-result"
        leading={<KindTile kind={kind} />}
        title={title}
        description={lines.filter(Boolean).join('\n')}
        onPress={() => router.push(`/item/${occurrenceKey}`)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card },
  first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg, paddingTop: SPACING.xs },
  last: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg, paddingBottom: SPACING.xs },
});
