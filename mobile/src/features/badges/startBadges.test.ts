import { parseBackup } from '@/features/backup/backupFormat';
import { createBackup } from '@/features/backup/createBackup';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { finishOccurrence } from '@/features/timers/timerActions';
import { stampChanges } from '@/lib/records/commitChanges';
import { getData, listRecords } from '@/lib/records/queries';
import { recordsMerged } from '@/lib/records/recordsSlice';
import type { Item, RecordChange } from '@/lib/records/types';
import { HOUR_MS, listDates } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import {
  buildDoneItem,
  buildProjectChange,
  buildReadingLog,
  buildTrackedChanges,
  buildTrackLog,
} from '@dev/testing/doneItems';

import { listBadgeProgress, type BadgeCode } from './badgeProgress';
import { subscribeToCelebrations } from './celebrations';
import { startBadges } from './startBadges';

async function createApp(history: RecordChange[] = []) {
  const app = await createTestRuntime();
  app.commit(history);
  startBadges(app);
  const celebrations: BadgeCode[][] = [];
  subscribeToCelebrations(app.store, (codes) => celebrations.push(codes));
  return {
    ...app,
    celebrations,
    getBadge: (code: BadgeCode) =>
      listBadgeProgress(app.getRecords(), '2027-01-11').find((badge) => badge.code === code),
    listStoredCodes: () => listRecords(app.getRecords(), 'badge').map(({ id }) => id),
    finishNewItem(id: string, fields: Partial<Item> = {}, logs: RecordChange[] = []) {
      app.commit([buildItemChange(id, fields), ...logs]);
      app.dispatch(finishOccurrence(id));
    },
  };
}

function buildDoneDays(fromDate: string, toDate: string, fields: Partial<Item> = {}): RecordChange[] {
  return listDates(fromDate, toDate).flatMap((date) => buildDoneItem(`item-${date}`, date, fields));
}

async function restoreFrom(source: TestRuntime, target: TestRuntime): Promise<void> {
  await target.dispatch(restoreBackup(await parseBackup(await source.dispatch(createBackup()))));
}

test('the first done item is stored as a badge and celebrated', async () => {
  const app = await createApp();

  app.finishNewItem('first');

  expect(app.celebrations).toEqual([['firstDone']]);
  expect(app.listStoredCodes()).toEqual(['firstDone']);
});

test('reopening and finishing again is not celebrated again', async () => {
  const app = await createApp();
  app.finishNewItem('first');

  app.commit([{ collection: 'occurrenceStatus', id: 'first', data: null }]);
  app.dispatch(finishOccurrence('first'));

  expect(app.celebrations).toHaveLength(1);
});

test('the seventh day in a row unlocks the streak badge', async () => {
  const app = await createApp(buildDoneDays('2027-01-05', '2027-01-10'));
  expect(app.getBadge('streak7')).toMatchObject({ isUnlocked: false, value: 6 });

  app.finishNewItem('seventh');

  expect(app.celebrations).toEqual([['streak7']]);
});

test('the tenth workout unlocks its badge', async () => {
  const app = await createApp(buildDoneDays('2026-12-01', '2026-12-09', { kind: 'gym' }));

  app.finishNewItem('tenth', { kind: 'gym' });

  expect(app.celebrations).toEqual([['workouts10']]);
});

test('the thousandth page unlocks its badge, also when it is entered after Done', async () => {
  const app = await createApp([
    ...buildDoneItem('book', '2027-01-04', { kind: 'reading' }),
    buildReadingLog('book', '', 1, 1000),
  ]);
  expect(app.getBadge('pages1000')).toMatchObject({ isUnlocked: false, value: 999 });

  app.commit([buildReadingLog('book', '', 1, 1001)]);

  expect(app.celebrations).toEqual([['pages1000']]);
});

test('badges that one write unlocks share one celebration', async () => {
  const app = await createApp([buildProjectChange('project', { targetCount: 1 })]);

  app.finishNewItem('run', { kind: 'run', projectId: 'project' }, [buildTrackLog('run', 5000)]);

  expect(app.celebrations).toEqual([['firstDone', 'singleRun5Km', 'projectReached']]);
});

test('badges that the history already deserves are stored with the next write and not celebrated', async () => {
  const app = await createApp(buildDoneDays('2026-12-01', '2026-12-07'));

  app.finishNewItem('next');

  expect(app.celebrations).toEqual([]);
  expect(app.listStoredCodes()).toEqual(['firstDone', 'streak7']);
});

test('a Done from another phone unlocks the badge without a celebration or a write', async () => {
  const app = await createApp([buildItemChange('item')]);
  const changes = buildTrackedChanges('item', [['2027-01-11T08:00', '2027-01-11T08:30']]);
  const pulledRecords = stampChanges(app.getRecords(), changes, app.services.clock.getNow(), 'other');

  app.dispatch(recordsMerged(pulledRecords.map((record) => ({ ...record, isPending: false }))));

  expect(app.getBadge('firstDone')?.isUnlocked).toBe(true);
  expect([app.celebrations, app.listStoredCodes()]).toEqual([[], []]);
});

test('a restored badge keeps its date and is not celebrated', async () => {
  const [source, target] = [await createApp(), await createApp()];
  source.finishNewItem('first');
  target.services.clock.advanceBy(HOUR_MS);

  await restoreFrom(source, target);

  expect(getData(target.getRecords(), 'badge', 'firstDone')?.unlockedAt).toBe('2027-01-11T08:00:00.000Z');
  expect(target.celebrations).toEqual([]);
});

test('a restored history without badge records is not celebrated', async () => {
  const [source, target] = [await createApp(buildDoneDays('2026-12-01', '2026-12-07')), await createApp()];

  await restoreFrom(source, target);

  expect(target.getBadge('streak7')?.isUnlocked).toBe(true);
  expect(target.celebrations).toEqual([]);
});

test('a restore that completes one existing item is not celebrated', async () => {
  const source = await createApp(buildDoneItem('item', '2027-01-04'));
  const target = await createApp([buildItemChange('item')]);

  await restoreFrom(source, target);

  expect(target.getBadge('firstDone')?.isUnlocked).toBe(true);
  expect(target.celebrations).toEqual([]);
});

test('a badge earned without a listener is passed to the next listener only', async () => {
  const app = await createTestRuntime();
  startBadges(app);
  app.commit([buildItemChange('item')]);
  app.dispatch(finishOccurrence('item'));
  const listener = jest.fn();

  subscribeToCelebrations(app.store, listener)();
  subscribeToCelebrations(app.store, listener);

  expect(listener.mock.calls).toEqual([[['firstDone']]]);
});

test('a badge stays after the items that earned it are deleted', async () => {
  const app = await createApp(buildDoneItem('item', '2027-01-04'));

  app.commit([{ collection: 'item', id: 'item', data: null }]);

  expect(app.getBadge('firstDone')).toMatchObject({ isUnlocked: true, value: 0 });
});
