import { pauseTimer, startTimer } from '@/features/timers/timerActions';
import type { RecordChange } from '@/lib/records/types';
import { MINUTE_MS, SECOND_MS, toIsoInstant } from '@/lib/time/localDate';
import { createReminderRuntime, flushPromises } from '@dev/testing/createReminderRuntime';
import { buildItemChange } from '@dev/testing/createTestRuntime';

const START_MS = Date.parse('2027-01-11T09:00');
const LOG_FIELDS = { itemId: 'item', occurrenceDate: null, startedAt: toIsoInstant(START_MS) };

function buildRestChange(restSec: number | null): RecordChange {
  const { startedAt } = LOG_FIELDS;
  const rest = restSec === null ? null : { startedAt, endsAt: toIsoInstant(START_MS + restSec * SECOND_MS) };
  return { collection: 'workoutSession', id: 'item', data: { ...LOG_FIELDS, templateId: null, rest } };
}

async function startRest(restSec: number) {
  const runtime = await createReminderRuntime();
  runtime.commit([buildItemChange('item', { kind: 'gym' })]);
  runtime.dispatch(startTimer('item'));
  runtime.commit([buildRestChange(restSec)]);
  await flushPromises();
  return runtime;
}

test('a 90 s rest requests the permission and gives one alert', async () => {
  const { notifications, services } = await startRest(90);
  services.clock.advanceBy(10 * MINUTE_MS);

  expect(notifications.promptCount).toBe(1);
  expect(notifications.listPresented()).toMatchObject([{ category: 'timer', triggerMs: START_MS + 90_000 }]);
});

test('extending the rest moves its alert', async () => {
  const { commit, notifications } = await startRest(90);
  commit([buildRestChange(105)]);
  await flushPromises();

  expect(notifications.listScheduled()).toMatchObject([{ triggerMs: START_MS + 105_000 }]);
});

test('skipping the rest cancels its alert', async () => {
  const { commit, listPending } = await startRest(90);
  commit([buildRestChange(null)]);

  expect(await listPending()).toEqual([]);
});

test('pausing the timer cancels its alerts', async () => {
  const { dispatch, listPending } = await startRest(90);
  dispatch(pauseTimer('item'));

  expect(await listPending()).toEqual([]);
});

test('the alerts of twelve focus rounds displace the most distant reminders', async () => {
  const { commit, dispatch, notifications } = await createReminderRuntime();
  commit([
    buildItemChange('daily', { repeat: 'daily', reminderMin: 10 }),
    buildItemChange('item', { kind: 'focus' }),
  ]);
  await flushPromises();
  dispatch(startTimer('item'));
  const data = { ...LOG_FIELDS, workMin: 25, breakMin: 5, rounds: 12, completed: 0, pastPhases: [] };
  commit([{ collection: 'focusRun', id: 'item', data }]);
  await flushPromises();
  const scheduled = notifications.listScheduled();

  expect(scheduled).toHaveLength(64);
  expect(scheduled.filter(({ category }) => category === 'timer')).toHaveLength(23);
});
