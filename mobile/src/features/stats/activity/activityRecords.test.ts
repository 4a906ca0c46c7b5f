import type { WorkoutSet } from '@/features/gym/workoutMetrics';
import type { ActivityKind, RecordChange } from '@/lib/records/types';
import { createTestRuntime } from '@dev/testing/createTestRuntime';
import { buildDoneItem, buildReadingLog, buildTrackLog } from '@dev/testing/doneItems';

import { getDoneIndex } from '../doneIndex';
import {
  findFastestEntry,
  findLongestEntry,
  getEntryPace,
  groupByMonth,
  listBookTotals,
  listKindHistory,
} from './activityRecords';
import { listExerciseProgress } from './exerciseProgress';

/** Three 30-minute sessions, `a` to `c`, in three weeks. */
async function createHistory(kind: ActivityKind, logs: RecordChange[]) {
  const app = await createTestRuntime();
  app.commit([
    ...buildDoneItem('b', '2027-01-04', { kind }),
    ...buildDoneItem('c', '2027-01-11', { kind }),
    ...buildDoneItem('a', '2026-12-28', { kind }),
    ...logs,
  ]);
  return { records: app.getRecords(), history: listKindHistory(getDoneIndex(app.getRecords()), kind) };
}

function buildSet(sessionId: string, weightKg: number, fields: Partial<WorkoutSet> = {}): RecordChange {
  const data: WorkoutSet = {
    sessionId,
    weightKg,
    exerciseId: 'bench-press',
    orderIndex: 0,
    supersetGroup: null,
    side: 'both',
    reps: 8,
    durationSec: null,
    restSec: 90,
    isWarmup: false,
    note: '',
    completedAt: '2027-01-11T09:00:00.000Z',
    ...fields,
  };
  return { collection: 'workoutSet', id: `${sessionId}-${weightKg}`, data };
}

test('the history is newest first', async () => {
  const { history } = await createHistory('run', []);

  expect(history.map(({ occurrence }) => occurrence.key)).toEqual(['c', 'b', 'a']);
});

test('the history is grouped by month, newest first', async () => {
  const { history } = await createHistory('run', []);

  expect([...groupByMonth(history)].map(([monthStart, entries]) => [monthStart, entries.length])).toEqual([
    ['2027-01-01', 2],
    ['2026-12-01', 1],
  ]);
});

test('6 km in 30 minutes is the best pace and the longest distance', async () => {
  const { history } = await createHistory('run', [buildTrackLog('a', 5000), buildTrackLog('b', 6000)]);
  const fastestEntry = findFastestEntry(history);

  expect(fastestEntry && getEntryPace(fastestEntry)).toBe(300);
  expect(findLongestEntry(history)?.occurrence.key).toBe('b');
});

test('a track under 1 km sets no best pace', async () => {
  const { history } = await createHistory('run', [buildTrackLog('a', 900)]);

  expect(findFastestEntry(history)).toBeUndefined();
});

test('pages add up per book, whatever the case of its title', async () => {
  const { records, history } = await createHistory('reading', [
    buildReadingLog('a', 'ince memed', 0, 40),
    buildReadingLog('b', 'Momo', 10, 25),
    buildReadingLog('c', 'İnce Memed', 40, 62),
  ]);

  expect(listBookTotals(records, history)).toEqual([
    { title: 'İnce Memed', pageCount: 62, sessionCount: 2 },
    { title: 'Momo', pageCount: 15, sessionCount: 1 },
  ]);
});

test('exercise progress takes the best completed working set of each workout', async () => {
  const { records, history } = await createHistory('gym', [
    buildSet('a', 60),
    buildSet('a', 65),
    buildSet('c', 62.5),
    buildSet('c', 100, { completedAt: null }),
    buildSet('c', 90, { isWarmup: true }),
  ]);

  expect(listExerciseProgress(records, history)).toMatchObject([
    { bestSet: { weightKg: 65 }, workouts: [{ set: { weightKg: 62.5 } }, { set: { weightKg: 65 } }] },
  ]);
});
