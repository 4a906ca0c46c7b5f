import { memo } from 'react';

import { ListCard } from '@/components/ui/Card';
import type { DayEntry } from '@/features/items/dayPlan';
import { EntryRow } from '@/features/items/EntryRow';
import type { ImportedEntry } from '@/features/sources/importedEntries';
import { ImportedEntryRow } from '@/features/sources/ImportedEntryRow';
import { MINUTES_PER_DAY, type LocalDate } from '@/lib/time/localDate';

interface AgendaProps {
  date: LocalDate;
  entries: DayEntry[];
  importedEntries: ImportedEntry[];
}

/** The whole day in time order: all-day imported events first, to-dos without a time last. */
export const Agenda = memo(function Agenda({ date, entries, importedEntries }: AgendaProps) {
  const rows = [
    ...entries.map((entry) => ({
      minute: entry.span ? entry.startMinute : MINUTES_PER_DAY,
      element: <EntryRow key={entry.occurrence.key} entry={entry} date={date} />,
    })),
    ...importedEntries.map((entry) => ({
      minute: entry.range?.startMinute ?? -1,
      element: <ImportedEntryRow key={entry.key} entry={entry} />,
    })),
  ].sort((first, second) => first.minute - second.minute);

  return rows.length > 0 && <ListCard testID="agenda">{rows.map(({ element }) => element)}</ListCard>;
});
