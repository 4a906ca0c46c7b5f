import fc from 'fast-check';

import { getOccurrence } from '@/features/items/occurrence';
import { setPhoneCalendarsEnabled } from '@/features/sources/phoneCalendars';
import { addSource } from '@/features/sources/sourceActions';
import { buildClubSource } from '@/features/sources/sourceRecords';
import { finishOccurrence, pauseTimer, startTimer } from '@/features/timers/timerActions';
import { buildReopenChanges } from '@/features/timers/timerChanges';
import { listActiveTimers } from '@/features/timers/timerState';
import { startWidgets } from '@/features/widgets/startWidgets';
import {
  buildItemChange,
  createTestRuntime,
  restartRuntime,
  type TestRuntime,
} from '@dev/testing/createTestRuntime';
import { buildExternalEvent, createSourcesRuntime } from '@dev/testing/sourcesRuntime';
import { toSampleMs } from '@dev/testing/widgetSample';

import protocolFixture from './protocolFixture.json';
import { startWatch } from './startWatch';
import type { WatchCommand } from './watchProtocol';

function buildCommand(type: WatchCommand['type'], key: string, time: string): WatchCommand {
  return { id: `${type}-${key}-${time}`, type, key, atMs: toSampleMs(time) };
}

/** A phone at noon with three planned events. */
async function createPhone() {
  const phone = await createTestRuntime({ now: '2027-01-11T12:00' });
  phone.commit(['a', 'b', 'c'].map((id) => buildItemChange(id)));
  startWatch(phone);
  return { phone, watch: phone.services.watch };
}

function getItem(phone: TestRuntime, key: string) {
  return getOccurrence(phone.getRecords(), key);
}

function reopenItem(phone: TestRuntime, key: string): void {
  const occurrence = getItem(phone, key);
  if (occurrence) phone.commit(buildReopenChanges(phone.getRecords(), occurrence));
}

test('the fixture’s batch is answered with the fixture’s state', async () => {
  const phone = await createTestRuntime({ now: '2027-01-11T09:00' });
  phone.commit([
    buildItemChange('office', { title: 'Office', kind: 'work', startTime: '09:00', durationMin: 60 }),
    buildItemChange('call', { title: 'Call', startTime: '11:00' }),
    buildItemChange('milk', { title: 'Buy milk', type: 'todo', startTime: null }),
  ]);
  startWatch(phone);
  await phone.services.watch.sendMessage(JSON.stringify(protocolFixture.batch));
  expect(phone.services.watch.getState()).toEqual(protocolFixture.state);
});

test('a late start counts from the time of the tap', async () => {
  const { watch } = await createPhone();
  await watch.sendCommands(buildCommand('start', 'a', '10:05'));
  expect(watch.getState()?.timers).toMatchObject([{ key: 'a', baseMs: toSampleMs('10:05') }]);
});

test('a tap from a watch whose clock is ahead counts from now', async () => {
  const { watch } = await createPhone();
  await watch.sendCommands(buildCommand('start', 'a', '12:03'));
  expect(watch.getState()?.timers[0]?.baseMs).toBe(toSampleMs('12:00'));
});

test('a finish command checks off a to-do', async () => {
  const { phone, watch } = await createPhone();
  phone.commit([buildItemChange('milk', { type: 'todo', startTime: null })]);
  await watch.sendCommands(buildCommand('finish', 'milk', '11:00'));
  expect(getItem(phone, 'milk')?.status).toBe('done');
  expect(watch.getState()?.todos).toEqual([]);
});

test('a duplicate is acknowledged but not applied again, also after a restart', async () => {
  const { phone, watch } = await createPhone();
  const command = buildCommand('finish', 'a', '11:00');
  await watch.sendCommands(command);
  reopenItem(phone, 'a');
  const restarted = await restartRuntime(phone);
  startWatch(restarted);
  await restarted.services.watch.sendCommands(command);
  expect(getItem(restarted, 'a')?.status).toBe('planned');
  expect(restarted.services.watch.getState()?.acknowledgements).toEqual([{ id: command.id, message: '' }]);
});

test('any order, batching and duplication of the same taps gives the same actual times', async () => {
  const commands = [
    buildCommand('start', 'a', '10:00'),
    buildCommand('finish', 'a', '10:20'),
    buildCommand('create', 'new', '10:30'),
    buildCommand('finish', 'new', '11:15'),
  ];
  const extraBatches = fc.array(fc.shuffledSubarray(commands), { maxLength: 4 });
  const order = fc.shuffledSubarray(commands, { minLength: commands.length });
  await fc.assert(
    fc.asyncProperty(extraBatches, order, async (batches, lastCommands) => {
      const { phone, watch } = await createPhone();
      const allBatches = [...batches, ...lastCommands.map((command) => [command])];
      await Promise.all(allBatches.map((batch) => watch.sendCommands(...batch)));
      expect([getItem(phone, 'a'), getItem(phone, 'new')]).toMatchObject([
        { status: 'done', actualStartMs: toSampleMs('10:00'), actualEndMs: toSampleMs('10:20') },
        { status: 'done', actualStartMs: toSampleMs('10:30'), actualEndMs: toSampleMs('11:15') },
      ]);
    }),
    { numRuns: 40 },
  );
});

test.each(['start', 'create'] as const)(
  'a third timer by %s is refused with the app’s message',
  async (type) => {
    const { phone, watch } = await createPhone();
    phone.dispatch(startTimer('a'));
    phone.dispatch(startTimer('b'));
    await watch.sendCommands(buildCommand(type, type === 'start' ? 'c' : 'new', '12:00'));
    expect(watch.getState()?.acknowledgements[0]?.message).toBe('Two timers already running');
    expect(listActiveTimers(phone.getRecords())).toHaveLength(2);
    expect(getItem(phone, 'new')).toBeNull();
  },
);

test('a stopwatch that ran and ended away from the phone is kept although two timers run now', async () => {
  const { phone, watch } = await createPhone();
  phone.dispatch(startTimer('a'));
  phone.dispatch(startTimer('b'));
  await watch.sendCommands(buildCommand('start', 'c', '10:00'), buildCommand('finish', 'c', '10:40'));
  expect(getItem(phone, 'c')).toMatchObject({ status: 'done', actualEndMs: toSampleMs('10:40') });
});

test('a late start does not restart an item that was finished on the phone', async () => {
  const { phone, watch } = await createPhone();
  phone.dispatch(finishOccurrence('a'));
  await watch.sendCommands(buildCommand('start', 'a', '10:00'));
  expect(getItem(phone, 'a')?.status).toBe('done');
});

test('a late start does not resume a timer that was paused after the tap', async () => {
  const { phone, watch } = await createPhone();
  phone.dispatch(startTimer('a', toSampleMs('10:00')));
  phone.dispatch(pauseTimer('a', toSampleMs('11:00')));
  await watch.sendCommands(buildCommand('start', 'a', '10:30'));
  expect(listActiveTimers(phone.getRecords())).toMatchObject([{ isPaused: true }]);
});

test('a late finish does not stop a timer that was started after the tap', async () => {
  const { phone, watch } = await createPhone();
  phone.dispatch(startTimer('a'));
  await watch.sendCommands(buildCommand('finish', 'a', '11:00'));
  expect(getItem(phone, 'a')?.status).toBe('running');
});

test('a command for a deleted item is acknowledged with an explanation', async () => {
  const { watch } = await createPhone();
  await watch.sendCommands(buildCommand('start', 'deleted', '11:00'));
  expect(watch.getState()?.acknowledgements[0]?.message).toBe('This item is no longer in your plan');
});

test('malformed input is dropped without affecting valid commands', async () => {
  const { watch } = await createPhone();
  await watch.sendMessage('{"commands":');
  await watch.sendMessage(
    JSON.stringify({ commands: [{ id: 'x', type: 'pause' }, buildCommand('start', 'a', '11:00')] }),
  );
  expect(watch.getState()?.timers).toMatchObject([{ key: 'a' }]);
});

test('a command is not acknowledged until it is saved', async () => {
  const { phone, watch } = await createPhone();
  const command = buildCommand('start', 'a', '11:00');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await watch.sendCommands();
  jest.spyOn(phone.database, 'flush').mockRejectedValueOnce(new Error('Disk full'));
  await watch.sendCommands(command);
  await watch.sendCommands();
  expect(warn).toHaveBeenCalled();
  expect(watch.getState()?.acknowledgements).toEqual([]);
  jest.restoreAllMocks();
  await watch.sendCommands(command);
  expect(watch.getState()?.acknowledgements).toHaveLength(1);
});

test('the state of an overfull plan fits the Data Layer’s 100 kB', async () => {
  const { phone, watch } = await createPhone();
  const fields = { title: '😀'.repeat(60), repeat: 'daily', durationMin: 7 } as const;
  const times = Array.from(
    { length: 144 },
    (_, index) => `${String(Math.floor(index / 6)).padStart(2, '0')}:${index % 6}0`,
  );
  phone.commit(
    times.map((startTime, index) =>
      buildItemChange(crypto.randomUUID(), { ...fields, startTime, type: index % 4 ? 'event' : 'todo' }),
    ),
  );
  await watch.sendCommands();
  expect(Buffer.byteLength(JSON.stringify(watch.getState()))).toBeLessThan(90_000);
});

test('the phone’s own calendars change the widget but not the watch’s state', async () => {
  const phone = await createSourcesRuntime(() => Response.error());
  const { watch, widgets } = phone.services;
  startWatch(phone);
  startWidgets(phone);
  await Promise.all([watch.sendCommands(), widgets.requestRefresh()]);
  const [expectedState, previousStrokes = []] = [watch.getState(), widgets.getEntry()?.strokes];

  await phone.dispatch(setPhoneCalendarsEnabled(true));
  await phone.waitForRefresh();
  await Promise.all([watch.sendCommands(), widgets.requestRefresh()]);

  expect(widgets.getEntry()?.strokes).toHaveLength(previousStrokes.length + 1);
  expect(watch.getState()).toEqual(expectedState);
});

test('a followed club’s match is on the watch’s wheel', async () => {
  const phone = await createSourcesRuntime(() => Response.json([buildExternalEvent()]));
  startWatch(phone);
  phone.dispatch(addSource(buildClubSource({ id: 'home', name: 'Home FC' })));
  await phone.waitForRefresh();
  await phone.services.watch.sendCommands();
  expect(phone.services.watch.getState()?.days[0]?.arcs.at(-1)).toMatchObject({ startMinute: 1232 });
});
