import type { ImportedEntry } from './importedEntries';

export function ImportedEntryRow(_props: { entry: ImportedEntry }) {
  return null;
}
