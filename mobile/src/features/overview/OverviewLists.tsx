import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import type { DayEntry, TimedEntry } from '@/features/items/dayPlan';
import { describeEntry } from '@/features/items/labels';
import type { ImportedEntry } from '@/features/sources/importedEntries';
import { ImportedEntryRow } from '@/features/sources/ImportedEntryRow';
import { finishWithUndo, reopenWithUndo } from '@/features/timers/sessionActions';
import { useAppDispatch } from '@/hooks/useStore';
import type { LocalDate } from '@/lib/time/localDate';

interface EventListProps {
  date: LocalDate;
  entries: TimedEntry[];
  importedEntries: ImportedEntry[];
}

/** Own and imported events in time order, all-day ones first. Unlike the agenda, it has no timer controls. */
export function EventList({ date, entries, importedEntries }: EventListProps) {
  const formatter = useFormatter();
  const getStartMinute = (entry: TimedEntry | ImportedEntry) =>
    'occurrence' in entry ? entry.startMinute : (entry.range?.startMinute ?? -1);
  return (
    <ListCard>
      {[...entries, ...importedEntries]
        .sort((first, second) => getStartMinute(first) - getStartMinute(second))
        .map((entry) =>
          'occurrence' in entry ? (
            <ListRow
              key={entry.occurrence.key}
              leading={<KindTile kind={entry.occurrence.kind} />}
              title={entry.occurrence.title}
              description={describeEntry(entry, date, formatter)}
              trailing={null}
              onPress={() => router.push(`/item/${entry.occurrence.key}`)}
            />
          ) : (
            <ImportedEntryRow key={entry.key} entry={entry} />
          ),
        )}
    </ListCard>
  );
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

export function TodoList({ date, entries }: { date: LocalDate; entries: DayEntry[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('overview.todos')} />
      <ListCard>
        {entries.map((entry) => (
          <TodoRow key={entry.occurrence.key} entry={entry} date={date} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the box, not its larger touch target, with the card's padding.
  checkMark: { marginVertical: -SPACING.xs, marginLeft: -10, marginRight: -SPACING.sm },
});
