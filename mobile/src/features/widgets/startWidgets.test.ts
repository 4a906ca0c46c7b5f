import { updateProfile } from '@/features/settings/profile';
import { startTimer } from '@/features/timers/timerActions';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/localDate';
import { createRuntime } from '@/shell/runtime';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { buildItemChange, createTestRuntime } from '@dev/testing/createTestRuntime';

import { startWidgets } from './startWidgets';

const waitForPublish = () => new Promise((resolve) => setImmediate(resolve));

/** A phone at 09:00 that has published a call at 10:00. */
async function createPhone() {
  const runtime = await createTestRuntime();
  runtime.commit([buildItemChange('call')]);
  startWidgets(runtime);
  await waitForPublish();
  async function advanceClock(durationMs = SECOND_MS) {
    runtime.services.clock.advanceBy(durationMs);
    await waitForPublish();
  }
  return { ...runtime, ...runtime.services, advanceClock };
}

test('a burst of changes is published once', async () => {
  const { commit, widgets, advanceClock } = await createPhone();
  for (const title of ['One', 'Two', 'Three']) commit([buildItemChange('call', { title })]);
  await advanceClock();
  expect(widgets.getPublishCount()).toBe(2);
  expect(widgets.getEntry()?.footnote).toBe('Next: Three 10:00');
});

test('a change that no widget shows is not published', async () => {
  const { commit, widgets, advanceClock } = await createPhone();
  commit([buildItemChange('call', { notes: 'Agenda' })]);
  await advanceClock();
  expect(widgets.getPublishCount()).toBe(1);
});

test('a pending change is published when the app leaves the foreground', async () => {
  const { commit, widgets, system } = await createPhone();
  commit([buildItemChange('call', { startTime: '09:00' })]);
  system.setForeground(false);
  await waitForPublish();
  expect(widgets.getEntry()?.title).toBe('call');
});

test('a change in the background is published without a clock tick', async () => {
  const { commit, widgets, system } = await createPhone();
  system.setForeground(false);
  commit([buildItemChange('call', { startTime: '09:00' })]);
  await waitForPublish();
  expect(widgets.getEntry()?.title).toBe('call');
});

test('the lock screen follows the start and the end of an event', async () => {
  const { lockScreen, advanceClock } = await createPhone();
  await advanceClock(HOUR_MS);
  expect(lockScreen.getContent()?.activity.cards).toMatchObject([{ title: 'call' }]);
  await advanceClock(30 * MINUTE_MS);
  expect(lockScreen.getContent()?.activity.cards).toEqual([]);
});

test('a launch without a screen keeps the focus countdown on the lock screen', async () => {
  const { commit, dispatch, database, services } = await createTestRuntime();
  commit([buildItemChange('report', { kind: 'focus' })]);
  dispatch(startTimer('report'));
  await database.flush();
  const relaunched = createFakeServices({ storage: services.storage, clock: services.clock });
  startWidgets(createRuntime(relaunched));
  await relaunched.widgets.requestRefresh();
  expect(relaunched.lockScreen.getContent()?.activity.cards).toMatchObject([
    { clock: { type: 'countdown', endMs: services.clock.getNow() + 25 * MINUTE_MS } },
  ]);
});

test('a language change is published', async () => {
  const { dispatch, widgets, advanceClock } = await createPhone();
  dispatch(updateProfile({ language: 'de' }));
  await advanceClock();
  expect(widgets.getEntry()?.overline).toBe('Frei bis');
});

test('a switch to another account removes the first account’s plan', async () => {
  const { database, widgets, advanceClock } = await createPhone();
  await database.flush();
  await database.openNamespace('other');
  await advanceClock();
  expect(widgets.getEntry()?.title).toBe('Nothing planned');
});

test('a refresh request publishes an unchanged snapshot', async () => {
  const { widgets } = await createPhone();
  await widgets.requestRefresh();
  expect(widgets.getPublishCount()).toBe(2);
});

test('a failed publish is retried', async () => {
  const { commit, widgets, advanceClock } = await createPhone();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(widgets, 'publish').mockRejectedValueOnce(new Error('Unavailable'));
  commit([buildItemChange('call', { startTime: '09:00' })]);
  await advanceClock();
  await advanceClock(MINUTE_MS);
  expect(widgets.getEntry()?.title).toBe('call');
});
