import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';

import type { ReadingPages } from './readingLogs';

export interface ReadingViewProps extends OccurrenceScreenProps {
  pages: ReadingPages;
  /** Opens the form for the book and its pages. */
  onEdit: () => void;
}
