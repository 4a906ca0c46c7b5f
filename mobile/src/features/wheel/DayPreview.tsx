import type { ComponentProps } from 'react';

import type { DayEntry } from '@/features/items/dayPlan';
import { selectImportedEntries } from '@/features/sources/importedEntries';
import { useAppSelector } from '@/hooks/useStore';

import { MiniWheel } from './MiniWheel';

interface DayPreviewProps extends Omit<ComponentProps<typeof MiniWheel>, 'rimArcs'> {
  /** Draws planned arcs like done ones, where the plan itself is the subject and a tint would be too faint. */
  hasSolidArcs?: boolean;
}

function toSolidEntry(entry: DayEntry): DayEntry {
  const { occurrence } = entry;
  return occurrence.status === 'planned'
    ? { ...entry, occurrence: { ...occurrence, status: 'done' } }
    : entry;
}

/** A MiniWheel with the imported events of its date on the rim. */
export function DayPreview({ entries, hasSolidArcs, ...props }: DayPreviewProps) {
  const importedEntries = useAppSelector((state) => selectImportedEntries(state, props.date));
  const rimArcs = importedEntries.flatMap(({ key, color, range }) => (range ? { key, color, ...range } : []));
  return (
    <MiniWheel {...props} entries={hasSolidArcs ? entries.map(toSolidEntry) : entries} rimArcs={rimArcs} />
  );
}
