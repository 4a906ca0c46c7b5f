import { parseOccurrenceKey } from '@/features/items/occurrence';
import { buildDoneChanges } from '@/features/timers/timerChanges';
import type { Item, RecordChange, RecordData } from '@/lib/records/types';

import { buildItemChange } from './createTestRuntime';

/** Local date-times such as 2027-01-11T10:00. */
export type LocalInterval = [start: string, end: string];

export function buildTrackedChanges(key: string, intervals: LocalInterval[]): RecordChange[] {
  return buildDoneChanges(
    parseOccurrenceKey(key),
    intervals.map(([start, end]) => ({ startMs: Date.parse(start), endMs: Date.parse(end) })),
  );
}

/** A one-off item that was planned for 10:00 on `date` and tracked from 10:00 to 10:30. */
export function buildDoneItem(id: string, date: string, fields: Partial<Item> = {}): RecordChange[] {
  return [
    buildItemChange(id, { startDate: date, ...fields }),
    ...buildTrackedChanges(id, [[`${date}T10:00`, `${date}T10:30`]]),
  ];
}

function buildLogFields(key: string) {
  return { ...parseOccurrenceKey(key), startedAt: '2027-01-04T09:00:00.000Z' };
}

export function buildTrackLog(key: string, distanceM: number): RecordChange {
  const fields = { elevationGainM: 0, splits: [], recordingDeviceId: null, isDistanceManual: false };
  return {
    collection: 'trackSession',
    id: key,
    data: { ...buildLogFields(key), ...fields, kind: 'run', distanceM },
  };
}

export function buildReadingLog(
  key: string,
  bookTitle: string,
  startPage: number,
  endPage: number,
): RecordChange {
  return {
    collection: 'readingLog',
    id: key,
    data: { ...buildLogFields(key), bookTitle, startPage, endPage },
  };
}

/** A project for January 2027 with a target of 10, unless `fields` says otherwise. */
export function buildProjectChange(id: string, fields: Partial<RecordData<'project'>> = {}): RecordChange {
  const data = { name: id, startDate: '2027-01-01', endDate: '2027-01-31', targetCount: 10, ...fields };
  return { collection: 'project', id, data };
}
