import { createItem } from '@/features/items/createItem';
import { putItem, putOverride } from '@/features/items/editChanges';
import { updateProfile } from '@/features/settings/profile';
import { finishOccurrence, startTimer } from '@/features/timers/timerActions';
import { DAY_MS, MINUTE_MS } from '@/lib/time/localDate';
import { createReminderRuntime, flushPromises } from '@dev/testing/createReminderRuntime';
import { buildItemChange } from '@dev/testing/createTestRuntime';

import { selectIsPermissionDenied } from './permission';

const CALL = buildItemChange('call', { reminderMin: 10 });
const DAILY = buildItemChange('daily', { repeat: 'daily', startTime: '11:00', reminderMin: 10 });
const TWELVE_DAILY = Array.from({ length: 12 }, (_, index) =>
  buildItemChange(`daily-${index}`, { repeat: 'daily', startTime: `${10 + index}:00`, reminderMin: 10 }),
);

describe('reminder times', () => {
  test('a reminder is scheduled at the start minus its offset', async () => {
    const { commit, listPending, notifications } = await createReminderRuntime();
    commit([CALL]);

    expect(await listPending()).toEqual(['2027-01-11 09:50 call']);
    expect(notifications.listScheduled()[0]?.body).toBe('In 10 min · 10:00 – 10:30');
  });

  test.each([
    ['no reminder', { reminderMin: null }],
    ['no time', { reminderMin: 10, type: 'todo', startTime: null }],
    ['a trigger in the past', { reminderMin: 120 }],
  ] as const)('an item with %s schedules nothing', async (_name, fields) => {
    const { commit, listPending } = await createReminderRuntime();
    commit([buildItemChange('call', fields)]);

    expect(await listPending()).toEqual([]);
  });

  test('completing today’s occurrence cancels its reminder and keeps tomorrow’s', async () => {
    const { commit, dispatch, listPending } = await createReminderRuntime();
    commit([DAILY]);
    expect((await listPending())[0]).toBe('2027-01-11 10:50 daily');

    dispatch(finishOccurrence('daily_2027-01-11'));

    expect((await listPending())[0]).toBe('2027-01-12 10:50 daily');
  });

  test('a moved occurrence is announced at its new time only, and a deleted one not at all', async () => {
    const { commit, listPending } = await createReminderRuntime();
    const plan = createItem({ title: 'moved', startDate: '2027-01-12', startTime: '08:00', reminderMin: 5 });
    commit([DAILY, putOverride('daily', '2027-01-11', plan), putOverride('daily', '2027-01-12', null)]);

    expect((await listPending()).slice(0, 2)).toEqual(['2027-01-12 07:55 moved', '2027-01-13 10:50 daily']);
  });

  test('deleting an item cancels its reminder', async () => {
    const { commit, listPending } = await createReminderRuntime();
    commit([CALL]);
    await flushPromises();
    commit([putItem('call', null)]);

    expect(await listPending()).toEqual([]);
  });

  test('reminders keep their wall-clock time across a daylight saving change', async () => {
    const { commit, listPending } = await createReminderRuntime({ now: '2027-03-27T09:00' });
    commit([DAILY]);

    expect((await listPending()).slice(0, 2)).toEqual(['2027-03-27 10:50 daily', '2027-03-28 10:50 daily']);
  });

  test('an item months ahead is scheduled without another launch', async () => {
    const { commit, listPending } = await createReminderRuntime();
    commit([buildItemChange('dentist', { startDate: '2027-11-02', reminderMin: 1440 })]);

    expect(await listPending()).toEqual(['2027-11-01 10:00 dentist']);
  });
});

describe('the pending limit', () => {
  test('twelve daily items schedule the nearest reminders and leave room for timer alerts', async () => {
    const { commit, listPending } = await createReminderRuntime();
    commit(TWELVE_DAILY);
    const pending = await listPending();

    expect(pending).toHaveLength(56);
    expect([pending[0], pending.at(-1)]).toEqual(['2027-01-11 09:50 daily-0', '2027-01-15 16:50 daily-7']);
  });

  test('a later item with a long offset counts among the nearest', async () => {
    const { commit, listPending } = await createReminderRuntime();
    commit([...TWELVE_DAILY, buildItemChange('trip', { startDate: '2027-01-19', reminderMin: 7 * 1440 })]);

    expect(await listPending()).toContain('2027-01-12 10:00 trip');
  });

  test.each(['foreground', 'background task'])('the %s refills the reminders', async (trigger) => {
    const { commit, listPending, services } = await createReminderRuntime();
    commit(TWELVE_DAILY);
    await flushPromises();
    services.clock.advanceBy(2 * DAY_MS);
    expect(await listPending()).toHaveLength(32);

    if (trigger === 'foreground') services.system.setForeground(true);
    else await services.backgroundTask.runTask();

    expect(await listPending()).toHaveLength(56);
  });
});

describe('reconciliation', () => {
  test('a language change translates the pending reminders and the buttons', async () => {
    const { commit, dispatch, notifications } = await createReminderRuntime();
    commit([CALL]);
    await flushPromises();
    dispatch(updateProfile({ language: 'tr' }));
    await flushPromises();

    expect(notifications.listScheduled()[0]?.body).toBe('10 dk sonra · 10:00 – 10:30');
    expect(notifications.labels?.start).toBe('Başlat');
  });

  test('an unchanged reminder is not scheduled again', async () => {
    const { commit, notifications } = await createReminderRuntime();
    commit([DAILY]);
    await flushPromises();
    const schedule = jest.spyOn(notifications, 'schedule');
    commit([buildItemChange('other')]);
    await flushPromises();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('a due reminder that the system has not delivered yet is not cancelled', async () => {
    const { commit, listPending, services } = await createReminderRuntime();
    commit([CALL]);
    await flushPromises();
    jest.spyOn(services.clock, 'getNow').mockReturnValue(services.clock.getNow() + 52 * MINUTE_MS);
    await services.backgroundTask.runTask();

    expect(await listPending()).toEqual(['2027-01-11 09:50 call']);
  });

  test('starting an item in the app removes its delivered reminder', async () => {
    const { commit, dispatch, services, notifications } = await createReminderRuntime();
    commit([CALL]);
    await flushPromises();
    services.clock.advanceBy(55 * MINUTE_MS);
    expect(notifications.listPresented()).toHaveLength(1);

    dispatch(startTimer('call'));
    await flushPromises();

    expect(notifications.listPresented()).toEqual([]);
  });

  test('a refused notification is reported and scheduled by the next run', async () => {
    const { commit, store, services, notifications, listPending } = await createReminderRuntime();
    notifications.permissionStatus = 'granted';
    await services.backgroundTask.runTask();
    await flushPromises();
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed.'));
    commit([CALL]);
    await flushPromises();
    expect(store.getState().reminders.hasSchedulingFailed).toBe(true);

    await services.backgroundTask.runTask();

    expect(await listPending()).toHaveLength(1);
    expect(store.getState().reminders.hasSchedulingFailed).toBe(false);
  });
});

describe('the permission', () => {
  test('is requested at the first reminder, not before', async () => {
    const { commit, notifications } = await createReminderRuntime();
    commit([buildItemChange('silent')]);
    await flushPromises();
    expect(notifications.promptCount).toBe(0);

    commit([CALL]);
    await flushPromises();

    expect(notifications.promptCount).toBe(1);
  });

  test('is not requested in the background', async () => {
    const { commit, services, notifications } = await createReminderRuntime();
    services.system.setForeground(false);
    commit([CALL]);
    await flushPromises();

    expect(notifications.promptCount).toBe(0);
  });

  test('is not requested again after a denial', async () => {
    const { commit, store, notifications } = await createReminderRuntime();
    notifications.promptAnswer = 'denied';
    commit([CALL]);
    await flushPromises();
    commit([DAILY]);
    await flushPromises();

    expect(notifications.promptCount).toBe(1);
    expect(selectIsPermissionDenied(store.getState())).toBe(true);
  });

  test('granted later in the system settings schedules the reminders on return', async () => {
    const { commit, services, notifications, listPending } = await createReminderRuntime();
    notifications.promptAnswer = 'denied';
    commit([CALL]);
    expect(await listPending()).toEqual([]);

    notifications.permissionStatus = 'granted';
    services.system.setForeground(true);

    expect(await listPending()).toEqual(['2027-01-11 09:50 call']);
  });
});
