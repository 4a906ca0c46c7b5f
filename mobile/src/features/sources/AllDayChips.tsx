import type { ImportedEntry } from './importedEntries';

export function AllDayChips(_props: { entries: ImportedEntry[] }) {
  return null;
}
