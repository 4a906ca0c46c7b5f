import { getFocusRun, putFocusRun } from '@/features/focus/focusSchedule';
import { getActualSpan, type Occurrence } from '@/features/items/occurrence';
import { putReadingLog } from '@/features/reading/readingLogs';
import { EMPTY_RECORDS } from '@/lib/records/mergeRecords';
import type { RecordChange } from '@/lib/records/types';
import { HOUR_MS } from '@/lib/time/localDate';

import { createRandom } from './random';
import type { DemoContext } from './types';

const BOOK_PAGE_COUNT = 320;
const BOOK_TITLES_BY_LANGUAGE = {
  de: ['Effi Briest', 'Der Process', 'Buddenbrooks'],
  en: ['Jane Eyre', 'The Time Machine', 'Middlemarch'],
  tr: ['Çalıkuşu', 'Kürk Mantolu Madonna', 'Aşk-ı Memnu'],
};

/** `occurrences` are in order of time, so each reading session continues the one before. */
export function buildDemoSessions(
  occurrences: Occurrence[],
  { nowMs, language }: DemoContext,
): RecordChange[] {
  const getRandom = createRandom(9173);
  const bookTitles = BOOK_TITLES_BY_LANGUAGE[language];
  let totalPageCount = 0;

  return occurrences.flatMap((occurrence): RecordChange[] => {
    if (occurrence.actualStartMs === null) return [];
    const elapsedMs = (getActualSpan(occurrence)?.endMs ?? nowMs) - occurrence.actualStartMs;
    if (occurrence.kind === 'focus') {
      return [putFocusRun(occurrence, getFocusRun(EMPTY_RECORDS, occurrence), elapsedMs)];
    }
    if (occurrence.kind !== 'reading') return [];

    const bookTitle = bookTitles[Math.floor(totalPageCount / BOOK_PAGE_COUNT) % bookTitles.length] ?? '';
    const startPage = totalPageCount % BOOK_PAGE_COUNT;
    const pageCount = Math.round(((26 + 14 * getRandom()) * elapsedMs) / HOUR_MS);
    const endPage = Math.min(BOOK_PAGE_COUNT, startPage + pageCount);
    totalPageCount += endPage - startPage;
    return [putReadingLog(occurrence, { bookTitle, startPage, endPage })];
  });
}
