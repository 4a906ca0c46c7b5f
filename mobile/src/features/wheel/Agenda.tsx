import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';
import type { DayEntry } from '@/features/items/dayPlan';
import { EntryRow } from '@/features/items/EntryRow';
import { isUnfinished } from '@/features/items/occurrence';
import type { ImportedEntry } from '@/features/sources/importedEntries';
import { ImportedEntryRow } from '@/features/sources/ImportedEntryRow';
import { MINUTES_PER_DAY, type LocalDate } from '@/lib/time/localDate';

interface AgendaProps {
  date: LocalDate;
  entries: DayEntry[];
  importedEntries: ImportedEntry[];
}

/** The whole day: what is still open in time order, with to-dos without a time last, then what is finished. */
export const Agenda = memo(function Agenda({ date, entries, importedEntries }: AgendaProps) {
  const { t } = useTranslation();
  const renderEntry = (entry: DayEntry) => <EntryRow key={entry.occurrence.key} entry={entry} date={date} />;
  const finishedEntries = entries.filter(({ occurrence }) => !isUnfinished(occurrence));
  const openRows = [
    ...entries
      .filter(({ occurrence }) => isUnfinished(occurrence))
      .map((entry) => ({
        minute: entry.span ? entry.startMinute : MINUTES_PER_DAY,
        element: renderEntry(entry),
      })),
    ...importedEntries.map((entry) => ({
      minute: entry.range?.startMinute ?? -1,
      element: <ImportedEntryRow key={entry.key} entry={entry} />,
    })),
  ].sort((first, second) => first.minute - second.minute);

  return (
    <View testID="agenda" style={styles.agenda}>
      {openRows.length > 0 && <ListCard>{openRows.map(({ element }) => element)}</ListCard>}
      {finishedEntries.length > 0 && (
        <>
          <SectionTitle title={t('wheel.finished')} />
          <ListCard>{finishedEntries.map(renderEntry)}</ListCard>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ agenda: { gap: SPACING.gap } });
