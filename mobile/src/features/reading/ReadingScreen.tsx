import { useMemo, useState } from 'react';

import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useRecords } from '@/hooks/useStore';

import { LiveReadingScreen } from './LiveReadingScreen';
import { PagesSheet } from './PagesSheet';
import { getReadingPages } from './readingLogs';
import { ReadingSummaryScreen } from './ReadingSummaryScreen';

export function ReadingScreen({ occurrence }: OccurrenceScreenProps) {
  const records = useRecords();
  const pages = useMemo(() => getReadingPages(records, occurrence), [records, occurrence]);
  const [isEditing, setIsEditing] = useState(false);
  const StatusScreen = occurrence.status === 'done' ? ReadingSummaryScreen : LiveReadingScreen;
  return (
    <>
      <StatusScreen occurrence={occurrence} pages={pages} onEdit={() => setIsEditing(true)} />
      {isEditing && <PagesSheet occurrence={occurrence} pages={pages} onClose={() => setIsEditing(false)} />}
    </>
  );
}
