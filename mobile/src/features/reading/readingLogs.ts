import type { Occurrence } from '@/features/items/occurrence';
import { compareLatestFirst, getLogFields } from '@/features/timers/activityLog';
import { getData, listRecords } from '@/lib/records/queries';
import { definitions } from '@/lib/records/schemas';
import type { RecordChange, RecordData, Records } from '@/lib/records/types';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/localDate';

export const MAX_PAGE = definitions.ReadingLog.properties.endPage.maximum;

export type ReadingPages = Pick<RecordData<'readingLog'>, 'bookTitle' | 'startPage' | 'endPage'>;

/** The page that a book was left at. */
export interface Bookmark {
  bookTitle: string;
  page: number;
}

/** Each book's last page before `occurrence`, the most recently read first. */
export function listBookmarks(records: Records, occurrence: Occurrence): Bookmark[] {
  const ownFields = getLogFields(occurrence);
  const earlierLogs = listRecords(records, 'readingLog')
    .filter(({ id, data }) => id !== occurrence.key && compareLatestFirst(ownFields, data) <= 0)
    .map(({ data }) => data)
    .sort(compareLatestFirst);
  const pageByTitle = new Map<string, number>();
  for (const { bookTitle, endPage } of earlierLogs) {
    if (!pageByTitle.has(bookTitle)) pageByTitle.set(bookTitle, endPage);
  }
  return [...pageByTitle].map(([bookTitle, page]) => ({ bookTitle, page }));
}

/** The logged pages, or else an empty session that continues the latest book. */
export function getReadingPages(records: Records, occurrence: Occurrence): ReadingPages {
  const log = getData(records, 'readingLog', occurrence.key);
  if (log) return log;
  const { bookTitle = '', page = 0 } = listBookmarks(records, occurrence)[0] ?? {};
  return { bookTitle, startPage: page, endPage: page };
}

export function putReadingLog(
  occurrence: Occurrence,
  { bookTitle, startPage, endPage }: ReadingPages,
): RecordChange {
  const data = { ...getLogFields(occurrence), bookTitle, startPage, endPage };
  return { collection: 'readingLog', id: occurrence.key, data };
}

/** Null for less than a minute, which would give an absurd rate. */
export function calculatePagesPerHour(pageCount: number, elapsedMs: number): number | null {
  return elapsedMs < MINUTE_MS ? null : (pageCount * HOUR_MS) / elapsedMs;
}
