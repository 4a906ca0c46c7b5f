import { getOccurrence } from '@/features/items/occurrence';
import { ENTRY_COLLECTIONS } from '@/features/stats/doneIndex';
import { listChangedIds } from '@/lib/records/listChangedIds';
import { getData, getStoredRecord } from '@/lib/records/queries';
import type { Records, StoredRecord } from '@/lib/records/types';
import type { LocalDate } from '@/lib/time/localDate';

import { listBadgeProgress, type BadgeCode } from './badgeProgress';

export interface Unlocks {
  /** Unlocked before or after the write, and without a badge record. */
  unrecordedCodes: BadgeCode[];
  /** Unlocked by the write itself. */
  celebratedCodes: BadgeCode[];
}

/**
 * The ids of the projects and done occurrences that a write on the phone `deviceId` changed.
 * Pulled records are not pending, and restored ones keep the `deviceId` of the phone that wrote them.
 */
export function listLocallyChangedIds(previous: Records, next: Records, deviceId: string): string[] {
  const isLocal = (record?: StoredRecord) => record?.isPending && record.deviceId === deviceId;
  const isDone = (id: string) =>
    [previous, next].some((records) => getData(records, 'occurrenceStatus', id)?.status === 'done');
  const ids = [...ENTRY_COLLECTIONS, 'project' as const].flatMap((collection) =>
    listChangedIds(previous.tables[collection], next.tables[collection]).filter(
      (id) => isLocal(getStoredRecord(next, collection, id)) && (collection === 'project' || isDone(id)),
    ),
  );
  return [...new Set(ids)];
}

function listUnrecordedCodes(records: Records, today: LocalDate): BadgeCode[] {
  return listBadgeProgress(records, today)
    .filter(({ isUnlocked, unlockedAtMs }) => isUnlocked && unlockedAtMs === null)
    .map(({ code }) => code);
}

/** Only a write to one existing item or project is celebrated. A restore of deleted items adds them, or changes many. */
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
