import { getOccurrence } from '@/features/items/occurrence';
import { ENTRY_COLLECTIONS } from '@/features/stats/doneIndex';
import { listChangedIds } from '@/lib/records/listChangedIds';
import { getData, getStoredRecord } from '@/lib/records/queries';
import type { Records } from '@/lib/records/types';
import type { LocalDate } from '@/lib/time/localDate';

import { listBadgeProgress, type BadgeCode } from './badgeProgress';

export interface Unlocks {
  /** Unlocked before or after the write, and without a badge record. */
  unrecordedCodes: BadgeCode[];
  /** Unlocked by the write itself. */
  celebratedCodes: BadgeCode[];
}

/** The ids of the projects and done occurrences that a write on this phone changed. Pulled records are not pending. */
export function listLocallyChangedIds(previous: Records, next: Records): string[] {
  const isDone = (id: string) =>
    [previous, next].some((records) => getData(records, 'occurrenceStatus', id)?.status === 'done');
  const ids = [...ENTRY_COLLECTIONS, 'project' as const].flatMap((collection) =>
    listChangedIds(previous.tables[collection], next.tables[collection]).filter(
      (id) => getStoredRecord(next, collection, id)?.isPending && (collection === 'project' || isDone(id)),
    ),
  );
  return [...new Set(ids)];
}

function listUnrecordedCodes(records: Records, today: LocalDate): BadgeCode[] {
  return listBadgeProgress(records, today)
    .filter(({ isUnlocked, unlockedAtMs }) => isUnlocked && unlockedAtMs === null)
    .map(({ code }) => code);
}

/** Only a write to one existing item or project is celebrated. A restore adds records or changes many at once. */
export function findUnlocks(
  previous: Records,
  next: Records,
  changedIds: string[],
  today: LocalDate,
): Unlocks {
  const previousCodes = listUnrecordedCodes(previous, today);
  const newCodes = listUnrecordedCodes(next, today).filter((code) => !previousCodes.includes(code));
  const isSingleEdit =
    changedIds.length === 1 &&
    changedIds.every((id) => getOccurrence(previous, id) ?? getData(previous, 'project', id));
  return { unrecordedCodes: [...previousCodes, ...newCodes], celebratedCodes: isSingleEdit ? newCodes : [] };
}
