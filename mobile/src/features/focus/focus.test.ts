import { getOccurrence, type Occurrence } from '@/features/items/occurrence';
import { finishOccurrence, pauseTimer, startTimer } from '@/features/timers/timerActions';
import { buildCorrectionChanges } from '@/features/timers/timerChanges';
import { listTimerPhases } from '@/features/timers/timerPhases';
import { getData } from '@/lib/records/queries';
import { MINUTE_MS } from '@/lib/time/localDate';
import { flushPromises } from '@dev/testing/createReminderRuntime';
import {
  buildItemChange,
  createTestRuntime,
  restartRuntime,
  type TestRuntime,
} from '@dev/testing/createTestRuntime';

import { changeFocusSettings, skipCurrentPhase } from './focusActions';
import { startFocus } from './startFocus';

const KEY = 'thesis';

const getFocusOccurrence = (runtime: TestRuntime) => getOccurrence(runtime.getRecords(), KEY) as Occurrence;
const getRun = (runtime: TestRuntime, key = KEY) => getData(runtime.getRecords(), 'focusRun', key);

async function startRounds(elapsedMin: number): Promise<TestRuntime> {
  const runtime = await createTestRuntime();
  startFocus(runtime);
  await flushPromises();
  runtime.commit([buildItemChange(KEY, { kind: 'focus' })]);
  runtime.dispatch(startTimer(KEY));
  await flushPromises();
  runtime.services.clock.advanceBy(elapsedMin * MINUTE_MS);
  return runtime;
}

/** Each coming phase's label and the minutes until it ends. */
function listCountdowns({ getRecords, services }: TestRuntime): [string, number][] {
  const nowMs = services.clock.getNow();
  return listTimerPhases(getRecords(), nowMs).map(({ label, endMs }) => [label, (endMs - nowMs) / MINUTE_MS]);
}

async function finishRounds(runtime: TestRuntime): Promise<void> {
  runtime.dispatch(finishOccurrence(KEY));
  await flushPromises();
}

test('25/5 reopened at minute 27 is in the break with 3:00 left', async () => {
  const runtime = await restartRuntime(await startRounds(27));
  expect(listCountdowns(runtime)[0]).toEqual(['Break', 3]);
});

test('no break follows the last round', async () => {
  expect(listCountdowns(await startRounds(88))).toEqual([
    ['Break', 2],
    ['Round 4 of 4', 27],
  ]);
});

test('a pause moves the later phases', async () => {
  const runtime = await startRounds(10);
  runtime.dispatch(pauseTimer(KEY));
  runtime.services.clock.advanceBy(60 * MINUTE_MS);
  runtime.dispatch(startTimer(KEY));
  expect(listCountdowns(runtime)[0]).toEqual(['Round 1 of 4', 15]);
});

test('a skip starts the next phase at its full length', async () => {
  const runtime = await startRounds(10);
  runtime.dispatch(skipCurrentPhase(getFocusOccurrence(runtime)));
  expect(listCountdowns(runtime)[0]).toEqual(['Break', 5]);
});

test('a skipped round is not completed', async () => {
  const runtime = await startRounds(10);
  runtime.dispatch(skipCurrentPhase(getFocusOccurrence(runtime)));
  runtime.services.clock.advanceBy(30 * MINUTE_MS);
  await finishRounds(runtime);
  expect(getRun(runtime)?.completed).toBe(1);
});

test('new lengths leave the ended phases as they were', async () => {
  const runtime = await startRounds(40);
  runtime.dispatch(
    changeFocusSettings(getFocusOccurrence(runtime), { workMin: 50, breakMin: 10, rounds: 2 }),
  );
  expect(listCountdowns(runtime)).toEqual([['Round 2 of 2', 40]]);
});

test('a round that is already longer than its new length ends now', async () => {
  const runtime = await startRounds(20);
  runtime.dispatch(changeFocusSettings(getFocusOccurrence(runtime), { workMin: 15, breakMin: 3, rounds: 4 }));
  expect(listCountdowns(runtime)[0]).toEqual(['Break', 3]);
});

test('a timer forgotten for 35 hours and corrected to 70 minutes has two completed rounds', async () => {
  const runtime = await startRounds(35 * 60);
  await finishRounds(runtime);
  const startMs = getFocusOccurrence(runtime).actualStartMs ?? 0;
  runtime.commit(
    buildCorrectionChanges(
      runtime.getRecords(),
      getFocusOccurrence(runtime),
      startMs,
      startMs + 70 * MINUTE_MS,
    ),
  );
  await flushPromises();
  expect(getRun(runtime)?.completed).toBe(2);
});

test('the next run starts with the last settings', async () => {
  const runtime = await startRounds(1);
  const settings = { workMin: 50, breakMin: 10, rounds: 2 };
  runtime.dispatch(changeFocusSettings(getFocusOccurrence(runtime), settings));
  runtime.commit([buildItemChange('next', { kind: 'focus' })]);
  runtime.dispatch(startTimer('next'));
  await flushPromises();
  expect(getRun(runtime, 'next')).toMatchObject(settings);
});
