import { selectFormatter } from '@/features/settings/profile';
import { startTimer } from '@/features/timers/timerActions';
import type { TimerPhase } from '@/features/timers/timerPhases';
import { listActiveTimers } from '@/features/timers/timerState';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { createSampleRuntime, toSampleMs } from '@dev/testing/widgetSample';

import { buildLockScreenCards } from './lockScreenCards';
import { buildLockScreenContent } from './widgetContent';
import { buildWidgetSnapshot } from './widgetSnapshot';

function buildContent({ store, services }: TestRuntime, phases?: TimerPhase[]) {
  const [state, nowMs] = [store.getState(), services.clock.getNow()];
  const snapshot = buildWidgetSnapshot(state, nowMs);
  if (phases) {
    const sources = { timers: listActiveTimers(state.records), phases, entries: [] };
    snapshot.lockScreenCards = buildLockScreenCards(sources, nowMs, selectFormatter(state));
  }
  return buildLockScreenContent(snapshot, nowMs);
}

function buildPhase(label: string, startTime: string, endTime: string): TimerPhase {
  const span = { startMs: toSampleMs(startTime), endMs: toSampleMs(endTime) };
  return { ...span, id: label, occurrenceKey: 'office', label, alertTitle: '', alertBody: '' };
}

test('the current event counts down and goes stale at its end', async () => {
  const runtime = await createTestRuntime({ now: '2027-01-11T10:10' });
  runtime.commit([buildItemChange('call')]);
  expect(buildContent(runtime)).toMatchObject({
    activity: {
      cards: [{ title: 'call', clock: { type: 'countdown', endMs: toSampleMs('10:30') } }],
      staleCards: [],
    },
    staleAtMs: toSampleMs('10:30'),
  });
});

test('a future event is scheduled but not shown', async () => {
  const runtime = await createTestRuntime();
  runtime.commit([buildItemChange('call')]);
  expect(buildContent(runtime)).toMatchObject({
    activity: { cards: [] },
    cards: [{ visibleFromMs: toSampleMs('10:00') }],
  });
});

test('shortly before an event, the Live Activity counts down to it and then becomes the event', async () => {
  const runtime = await createTestRuntime({ now: '2027-01-11T09:50' });
  runtime.commit([buildItemChange('call')]);
  expect(buildContent(runtime)).toMatchObject({
    activity: {
      cards: [{ caption: 'Next · 10:00 – 10:30', clock: { endMs: toSampleMs('10:00') } }],
      staleCards: [{ caption: '10:00 – 10:30', clock: { endMs: toSampleMs('10:30') } }],
    },
    staleAtMs: toSampleMs('10:00'),
  });
});

test('an event across midnight has one card', async () => {
  const runtime = await createTestRuntime();
  runtime.commit([buildItemChange('party', { startTime: '23:00', durationMin: 180 })]);
  expect(buildContent(runtime).cards).toHaveLength(1);
});

test('a rest countdown gives way to the stopwatch without the app', async () => {
  const { activity, staleAtMs } = buildContent(await createSampleRuntime(), [
    buildPhase('Rest', '14:39', '14:41'),
  ]);
  expect(activity.cards).toMatchObject([{ caption: 'Rest', clock: { type: 'countdown' } }]);
  expect(staleAtMs).toBe(toSampleMs('14:41'));
  expect(activity.staleCards).toMatchObject([{ clock: { type: 'stopwatch', baseMs: toSampleMs('13:00') } }]);
});

test('a focus round gives way to its break without the app', async () => {
  const phases = [buildPhase('Focus', '14:30', '14:55'), buildPhase('Break', '14:55', '15:00')];
  const { activity } = buildContent(await createSampleRuntime(), phases);
  expect(activity).toMatchObject({ cards: [{ caption: 'Focus' }], staleCards: [{ caption: 'Break' }] });
});

test('the Live Activity’s state stays under 4 kB with the longest titles', async () => {
  const runtime = await createTestRuntime({ now: '2027-01-11T10:10' });
  const ids = Array.from({ length: 5 }, () => crypto.randomUUID());
  runtime.commit(ids.map((id) => buildItemChange(id, { title: '😀'.repeat(60), repeat: 'daily' })));
  ids.slice(0, 2).forEach((id) => runtime.dispatch(startTimer(`${id}_2027-01-11`)));
  // The props are stored as a JSON string inside JSON.
  const state = JSON.stringify({
    name: 'NowActivity',
    props: JSON.stringify(buildContent(runtime).activity),
  });
  expect(Buffer.byteLength(state)).toBeLessThan(3800);
});
