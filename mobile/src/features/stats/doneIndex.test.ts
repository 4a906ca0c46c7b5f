import fc from 'fast-check';

import { createItem } from '@/features/items/createItem';
import { putItem, putOverride } from '@/features/items/editChanges';
import { resolveOccurrence } from '@/features/items/occurrence';
import { stampChanges } from '@/lib/records/commitChanges';
import { EMPTY_RECORDS, mergeRecords } from '@/lib/records/mergeRecords';
import { listRecords } from '@/lib/records/queries';
import type { RecordChange, Records } from '@/lib/records/types';
import { buildItemChange } from '@dev/testing/createTestRuntime';
import { buildDoneItem, buildTrackedChanges, buildTrackLog } from '@dev/testing/doneItems';

import { createDoneEntry, type DoneEntry } from './doneEntry';
import { getDoneIndex } from './doneIndex';

function applyChanges(records: Records, changes: RecordChange[]): Records {
  return mergeRecords(records, stampChanges(records, changes, 0, 'test'));
}

function indexByKey(entries: DoneEntry[]) {
  return Object.fromEntries(entries.map((entry) => [entry.occurrence.key, entry]));
}

function scanEntries(records: Records): DoneEntry[] {
  return listRecords(records, 'occurrenceStatus')
    .flatMap(({ data }) => resolveOccurrence(records, data) ?? [])
    .map((occurrence) => createDoneEntry(records, occurrence));
}

const dates = fc.constantFrom('2026-12-01', '2027-01-04', '2027-01-11');
const kinds = fc.constantFrom('run', 'work');
const keys = fc.oneof(
  fc.constant('single'),
  dates.map((date) => `series_${date}`),
);
const writes = fc.oneof(
  fc.tuple(dates, kinds).map(([startDate, kind]) => [buildItemChange('single', { startDate, kind })]),
  kinds.map((kind) => [buildItemChange('series', { startDate: '2026-12-01', repeat: 'daily', kind })]),
  fc.constantFrom('single', 'series').map((id) => [putItem(id, null)]),
  fc
    .tuple(dates, kinds)
    .map(([startDate, kind]) => [
      putOverride('series', startDate, createItem({ title: 'Edited', startDate, startTime: null, kind })),
    ]),
  fc.tuple(keys, dates).map(([key, date]) => buildTrackedChanges(key, [[`${date}T10:00`, `${date}T11:00`]])),
  fc.tuple(keys, fc.nat(9000)).map(([key, distanceM]) => [buildTrackLog(key, distanceM)]),
  fc
    .tuple(keys, fc.constantFrom('occurrenceStatus', 'timer', 'trackSession'))
    .map(([id, collection]): RecordChange[] => [{ collection, id, data: null }]),
);

test('the index equals a full scan after any sequence of writes', () => {
  fc.assert(
    fc.property(fc.array(writes, { minLength: 10, maxLength: 40 }), (sequence) => {
      let records = EMPTY_RECORDS;
      for (const changes of sequence) {
        records = applyChanges(records, changes);
        const entries = getDoneIndex(records).flatMap((summary) => summary.entries);
        expect(indexByKey(entries)).toEqual(indexByKey(scanEntries(records)));
      }
    }),
  );
});

test('finishing an item reuses the summaries of the other weeks', () => {
  const records = applyChanges(EMPTY_RECORDS, buildDoneItem('old', '2026-12-01'));
  const [oldSummary] = getDoneIndex(records);

  const index = getDoneIndex(applyChanges(records, buildDoneItem('new', '2027-01-11')));

  expect(index).toHaveLength(2);
  expect(index[0]).toBe(oldSummary);
});

test('planning an item reuses the whole index', () => {
  const records = applyChanges(EMPTY_RECORDS, buildDoneItem('done', '2027-01-11'));
  const index = getDoneIndex(records);

  expect(getDoneIndex(applyChanges(records, [buildItemChange('planned')]))).toBe(index);
});

test('the index of empty records is reused', () => {
  expect(getDoneIndex(EMPTY_RECORDS)).toBe(getDoneIndex(EMPTY_RECORDS));
});
