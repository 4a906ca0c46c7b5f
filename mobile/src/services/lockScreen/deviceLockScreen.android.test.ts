import notifee from 'react-native-notify-kit';

import { startTimer } from '@/features/timers/timerActions';
import { buildLockScreenContent } from '@/features/widgets/widgetContent';
import { buildWidgetSnapshot } from '@/features/widgets/widgetSnapshot';
import { HOUR_MS, SECOND_MS } from '@/lib/time/localDate';
import { buildItemChange, createTestRuntime, type TestRuntime } from '@dev/testing/createTestRuntime';
import { createSampleRuntime, toSampleMs } from '@dev/testing/widgetSample';
import { buildEntry, startWorkout } from '@dev/testing/workouts';

import { createDeviceLockScreen } from './deviceLockScreen.android';

jest.mock('react-native', () => ({}));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

async function publishState({ store, services }: TestRuntime): Promise<void> {
  const nowMs = services.clock.getNow();
  await createDeviceLockScreen().publish(
    buildLockScreenContent(buildWidgetSnapshot(store.getState(), nowMs), nowMs),
  );
}

async function publishSample(callTitle = 'Call'): Promise<void> {
  const runtime = await createSampleRuntime();
  runtime.commit([buildItemChange('call', { title: callTitle, startTime: '15:00', durationMin: 60 })]);
  await publishState(runtime);
}

beforeEach(() => jest.clearAllMocks());

test('a running timer is an ongoing notification that counts up', async () => {
  await publishSample();
  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [
      {
        title: 'Office',
        android: { ongoing: true, chronometerDirection: 'up', timestamp: toSampleMs('13:00') },
      },
    ],
  ]);
});

test('a future event is scheduled for its start and times out at its end', async () => {
  await publishSample();
  expect(jest.mocked(notifee.createTriggerNotification).mock.calls[0]).toMatchObject([
    { title: 'Call', android: { timestamp: toSampleMs('16:00'), timeoutAfter: HOUR_MS } },
    { timestamp: toSampleMs('15:00') },
  ]);
});

test('a gym rest counts down, times out and is followed by the stopwatch', async () => {
  const runtime = await createTestRuntime();
  startWorkout(runtime, 'push', [[buildEntry('bench-press', [{}, {}])]]).toggleSets(0);
  await publishState(runtime);
  const timeoutAfter = 90 * SECOND_MS;
  const timestamp = toSampleMs('09:00') + timeoutAfter;
  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [{ body: 'Rest', android: { chronometerDirection: 'down', timestamp, timeoutAfter } }],
  ]);
  expect(jest.mocked(notifee.createTriggerNotification).mock.calls).toMatchObject([
    [{ android: { chronometerDirection: 'up' } }, { timestamp }],
  ]);
});

test('an imminent event is scheduled before later focus phases', async () => {
  const runtime = await createTestRuntime();
  runtime.commit([
    buildItemChange('report', { kind: 'focus' }),
    buildItemChange('call', { startTime: '09:01' }),
  ]);
  runtime.dispatch(startTimer('report'));
  await publishState(runtime);
  const [call, firstBreak] = jest.mocked(notifee.createTriggerNotification).mock.calls;
  expect([call?.[0], firstBreak?.[0]]).toMatchObject([{ title: 'call' }, { body: 'Break' }]);
});

test('an outdated card is removed and a reminder is not', async () => {
  const displayed = ['ongoing:timer-run', 'ongoing:timer-office', 'reminder/call'].map((id) => ({ id }));
  (notifee.getDisplayedNotifications as jest.Mock).mockResolvedValueOnce(displayed);
  await publishSample();
  expect(jest.mocked(notifee.cancelDisplayedNotification).mock.calls).toEqual([['ongoing:timer-run']]);
});

test('a title is not read as HTML', async () => {
  await publishSample('R&D <b>');
  expect(jest.mocked(notifee.createTriggerNotification).mock.calls[0]?.[0].title).toBe('R&amp;D &lt;b>');
});
