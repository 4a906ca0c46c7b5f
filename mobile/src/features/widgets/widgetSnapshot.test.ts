import { selectFormatter } from '@/features/settings/profile';
import { pauseTimer, startTimer } from '@/features/timers/timerActions';
import { MINUTE_MS } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { createSampleRuntime, toSampleMs } from '@dev/testing/widgetSample';

import { buildWidgetContent } from './widgetContent';
import { buildWidgetSnapshot } from './widgetSnapshot';

function buildSnapshot({ store, services }: TestRuntime) {
  return buildWidgetSnapshot(store.getState(), services.clock.getNow());
}

/** What the widget shows at `time` if the app stays closed from now on. */
function getEntry(runtime: TestRuntime, time: string, date?: string) {
  const formatter = selectFormatter(runtime.store.getState());
  const { timeline } = buildWidgetContent(buildSnapshot(runtime), runtime.services.clock.getNow(), formatter);
  return timeline.findLast(({ startMs }) => startMs <= toSampleMs(time, date));
}

async function createRuntimeWithCall(fields = {}, now = '2027-01-11T09:00') {
  const runtime = await createTestRuntime({ now });
  runtime.commit([buildItemChange('call', { title: 'Call', ...fields })]);
  return runtime;
}

test('names the running item, its end and what follows', async () => {
  expect(getEntry(await createSampleRuntime(), '14:40')).toMatchObject({
    overline: 'Now',
    title: 'Office',
    detail: 'until 17:00',
    footnote: 'Next: Call 15:00',
    countdownEndMs: toSampleMs('17:00'),
    url: 'kadran:///session/office',
    upcoming: [{ title: 'Call' }, { title: 'Push day' }],
  });
});

test('an event that begins while a timer overruns stays listed', async () => {
  expect(getEntry(await createSampleRuntime(), '18:30')).toMatchObject({
    title: 'Office',
    upcoming: [{ title: 'Push day', time: '18:00' }],
  });
});

test.each([
  ['09:59', 'Free until', '10:00'],
  ['10:00', 'Now', 'Call'],
  ['10:29', 'Now', 'Call'],
  ['10:30', 'Free until', '23:59'],
])('the timeline at %s says “%s %s”', async (time, overline, title) => {
  expect(getEntry(await createRuntimeWithCall(), time)).toMatchObject({ overline, title });
});

test('the timeline covers tomorrow’s occurrence and links to it', async () => {
  const runtime = await createRuntimeWithCall({ repeat: 'daily' });
  expect(getEntry(runtime, '22:00')?.footnote).toBe('Tomorrow: Call 10:00');
  expect(getEntry(runtime, '10:10', '2027-01-12')?.url).toBe('kadran:///item/call_2027-01-12');
});

test('after tomorrow the widget asks for the app instead of showing an old plan', async () => {
  const entry = getEntry(await createRuntimeWithCall({ repeat: 'daily' }), '10:10', '2027-01-13');
  expect(entry?.title).toBe('Open Kadran');
  expect(entry?.strokes.filter(({ isTrack }) => !isTrack)).toEqual([]);
});

test('an event keeps its wall-clock time when daylight saving starts overnight', async () => {
  const runtime = await createRuntimeWithCall({ repeat: 'daily' }, '2027-03-27T20:00');
  expect(getEntry(runtime, '10:00', '2027-03-28')).toMatchObject({ title: 'Call', minuteOfDay: 600 });
});

test('an empty day links to a new item', async () => {
  const entry = getEntry(await createTestRuntime(), '09:00');
  expect(entry).toMatchObject({ title: 'Nothing planned', url: 'kadran:///item/new' });
});

test('overlapping items are in separate rings', async () => {
  const arcs = buildSnapshot(await createSampleRuntime()).days[0]?.arcs ?? [];
  const overlapping = arcs.filter((arc) => !arc.isTrack && arc.startMinute < 930 && arc.endMinute > 930);
  expect(new Set(overlapping.map(({ radius }) => radius)).size).toBe(2);
});

test('an Open item’s arc grows along the timeline and continues after midnight', async () => {
  const runtime = await createRuntimeWithCall({ durationMin: null });
  runtime.dispatch(startTimer('call'));
  expect(getEntry(runtime, '12:00')?.strokes.at(-1)).toMatchObject({ endMinute: 720, opacity: 1 });
  expect(getEntry(runtime, '01:00', '2027-01-12')).toMatchObject({ title: 'Call', detail: 'since 09:00' });
  expect(getEntry(runtime, '01:00', '2027-01-12')?.strokes.at(-1)?.endMinute).toBe(60);
});

test('a resumed stopwatch leaves out its pause', async () => {
  const runtime = await createSampleRuntime();
  runtime.dispatch(pauseTimer('office', toSampleMs('14:00')));
  expect(buildSnapshot(runtime).timers).toMatchObject([{ baseMs: 0, detail: '1:00:00 · Paused' }]);
  runtime.dispatch(startTimer('office', toSampleMs('14:10')));
  expect(buildSnapshot(runtime).timers[0]?.baseMs).toBe(toSampleMs('13:10'));
});

test('the snapshot of a running Open item does not change from minute to minute', async () => {
  const runtime = await createRuntimeWithCall({ durationMin: null });
  runtime.dispatch(startTimer('call', toSampleMs('08:00')));
  const snapshot = buildSnapshot(runtime);
  runtime.services.clock.advanceBy(14 * MINUTE_MS);
  expect(buildSnapshot(runtime)).toEqual(snapshot);
});

test('texts follow the app’s language', async () => {
  expect(getEntry(await createSampleRuntime('de'), '14:40')).toMatchObject({
    overline: 'Jetzt',
    detail: 'bis 17:00',
  });
});
