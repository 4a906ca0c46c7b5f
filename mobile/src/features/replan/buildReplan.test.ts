import { buildRunningChanges } from '@/features/timers/timerChanges';
import type { RecordChange } from '@/lib/records/types';
import { toInstantMs, toLocalTime } from '@/lib/time/localDate';
import { createPlanningContext } from '@dev/testing/createPlanningContext';
import { buildItemChange } from '@dev/testing/createTestRuntime';

import { buildReplan, type ReplanChoices } from './buildReplan';

const CALL = buildItemChange('call', { startTime: '10:00', durationMin: 60 });
const LUNCH = buildItemChange('lunch', { startTime: '12:00', durationMin: 60 });

/** Replans at 10:22. */
async function createReplan(changes: RecordChange[], choices: Partial<ReplanChoices>) {
  const context = await createPlanningContext(changes, '2027-01-11T10:22');
  return buildReplan(context, { delay: 0, fixedKeys: [], ...choices });
}

async function getTargetByTitle(changes: RecordChange[], choices: Partial<ReplanChoices>) {
  const { missed, remaining } = await createReplan(changes, choices);
  return Object.fromEntries(
    [...missed, ...remaining].map(({ entry, target }) => [
      entry.occurrence.title,
      target && `${target.date.slice(5)} ${toLocalTime(target.startMinute)}`,
    ]),
  );
}

test('a delay shifts every remaining event', async () => {
  expect(await getTargetByTitle([CALL, LUNCH], { delay: 30 })).toEqual({
    call: '01-11 10:30',
    lunch: '01-11 12:30',
  });
});

test('"now" starts the overdue event at the next 5 minutes and keeps the gaps', async () => {
  expect(await getTargetByTitle([CALL, LUNCH], { delay: 'now' })).toEqual({
    call: '01-11 10:25',
    lunch: '01-11 12:25',
  });
});

test('a fixed event keeps its time', async () => {
  expect(await getTargetByTitle([CALL, LUNCH], { delay: 30, fixedKeys: ['lunch'] })).toEqual({
    call: '01-11 10:30',
    lunch: null,
  });
});

test('"now" moves nothing if the only overdue event is fixed', async () => {
  expect((await createReplan([CALL, LUNCH], { delay: 'now', fixedKeys: ['call'] })).changes).toEqual([]);
});

test('a running event is not offered', async () => {
  const intervals = [{ startMs: toInstantMs('2027-01-11', '10:00'), endMs: null }];
  const running = buildRunningChanges({ itemId: 'call', occurrenceDate: null }, intervals);

  expect(await getTargetByTitle([CALL, LUNCH, ...running], { delay: 15 })).toEqual({ lunch: '01-11 12:15' });
});

test('a shift past midnight moves the event to the next date', async () => {
  expect(await getTargetByTitle([buildItemChange('read', { startTime: '23:45' })], { delay: 30 })).toEqual({
    read: '01-12 00:15',
  });
});

test('shifting a series overrides only the occurrence of today', async () => {
  const series = buildItemChange('lunch', { startTime: '12:00', repeat: 'daily' });

  expect((await createReplan([series], { delay: 15 })).changes).toMatchObject([
    { collection: 'occurrenceOverride', id: 'lunch_2027-01-11', data: { plan: { startTime: '12:15' } } },
  ]);
});

test('missed items get separate free slots in the shifted plan', async () => {
  const missed = [
    buildItemChange('pill', { type: 'todo', startTime: '07:00' }),
    buildItemChange('run', { startTime: '08:00' }),
  ];

  expect(await getTargetByTitle([...missed, CALL], { delay: 'now' })).toEqual({
    call: '01-11 10:25',
    pill: '01-11 11:25',
    run: '01-11 11:55',
  });
});

test('the preview shows the plan after the move', async () => {
  expect((await createReplan([LUNCH], { delay: 60 })).previewEntries).toMatchObject([
    { startMinute: 13 * 60 },
  ]);
});
