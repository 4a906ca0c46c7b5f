import type { ComponentProps } from 'react';

import { selectImportedEntries } from '@/features/sources/importedEntries';
import { useAppSelector } from '@/hooks/useStore';

import { MiniWheel } from './MiniWheel';

/** A MiniWheel with the imported events of its date on the rim. */
export function DayPreview(props: Omit<ComponentProps<typeof MiniWheel>, 'rimArcs'>) {
  const importedEntries = useAppSelector((state) => selectImportedEntries(state, props.date));
  const rimArcs = importedEntries.flatMap(({ key, color, range }) => (range ? { key, color, ...range } : []));
  return <MiniWheel {...props} rimArcs={rimArcs} />;
}
