import { getOccurrence } from '@/features/items/occurrence';
import { finishOccurrence, startUnplanned } from '@/features/timers/timerActions';
import { MINUTE_MS } from '@/lib/time/localDate';
import { createRuntime } from '@/shell/runtime';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createReminderRuntime, flushPromises } from '@dev/testing/createReminderRuntime';
import { buildItemChange, createTestRuntime } from '@dev/testing/createTestRuntime';

import { startReminders } from './startReminders';

/** A runtime at 09:50, with the reminder for the 10:00 item "call" on screen. */
async function deliverReminder() {
  const runtime = await createReminderRuntime();
  runtime.commit([buildItemChange('call', { reminderMin: 10 })]);
  await flushPromises();
  const { clock, storage } = runtime.services;
  clock.advanceBy(50 * MINUTE_MS);
  const [id = ''] = await runtime.notifications.listPresentedIds();
  return {
    ...runtime,
    id,
    restartOptions: { clock, storage },
    getStatus: () => getOccurrence(runtime.getRecords(), 'call')?.status,
    getLink: () => runtime.store.getState().reminders.pendingLink,
  };
}

test('a tap links to the item', async () => {
  const { notifications, id, getLink } = await deliverReminder();
  await notifications.sendResponse(id, 'open');

  expect(getLink()).toEqual({ screen: 'item', occurrenceKey: 'call' });
});

test('Start runs the timer and links to its session', async () => {
  const { notifications, id, getLink, getStatus } = await deliverReminder();
  await notifications.sendResponse(id, 'start');

  expect(getStatus()).toBe('running');
  expect(getLink()?.screen).toBe('session');
});

test('Start does not restart an item that is already done', async () => {
  const { notifications, id, dispatch, getStatus } = await deliverReminder();
  dispatch(finishOccurrence('call'));
  await notifications.sendResponse(id, 'start');

  expect(getStatus()).toBe('done');
});

test('Start at the timer limit sends a notice while the app is hidden', async () => {
  const { notifications, id, dispatch, services, getStatus } = await deliverReminder();
  dispatch(startUnplanned('work'));
  dispatch(startUnplanned('general'));
  services.system.setForeground(false);
  await notifications.sendResponse(id, 'start', false);

  expect(getStatus()).toBe('planned');
  expect(notifications.listScheduled()).toMatchObject([{ body: 'Two timers already running' }]);
});

test('Done is saved when it launches the closed app without a screen', async () => {
  const { id, restartOptions } = await deliverReminder();
  const services = createFakeServices(restartOptions);
  services.system.setForeground(false);
  const headlessRuntime = createRuntime(services);
  startReminders(headlessRuntime);
  await services.notifications.sendResponse(id, 'done', false);

  const { getRecords } = await createTestRuntime(restartOptions);
  expect(getOccurrence(getRecords(), 'call')?.status).toBe('done');
  expect(headlessRuntime.store.getState().reminders.pendingLink).toBeNull();
});

test('Snooze replaces the reminder with one ten minutes later, also after a restart', async () => {
  const { notifications, id, restartOptions } = await deliverReminder();
  await notifications.sendResponse(id, 'snooze');
  const { listPending } = await createReminderRuntime(restartOptions);

  expect(notifications.listPresented()).toEqual([]);
  expect(await listPending()).toEqual(['2027-01-11 10:00 call']);
});

test('moving the item cancels its snooze', async () => {
  const { notifications, id, commit, listPending } = await deliverReminder();
  await notifications.sendResponse(id, 'snooze');
  commit([buildItemChange('call', { startTime: '15:00', reminderMin: 10 })]);

  expect(await listPending()).toEqual(['2027-01-11 14:50 call']);
});

test('a response that the system repeats at the next launch is ignored', async () => {
  const { notifications, id, restartOptions } = await deliverReminder();
  await notifications.sendResponse(id, 'open');
  const restarted = await createReminderRuntime(restartOptions);
  await restarted.notifications.sendResponse(id, 'open');

  expect(restarted.store.getState().reminders.pendingLink).toBeNull();
});
