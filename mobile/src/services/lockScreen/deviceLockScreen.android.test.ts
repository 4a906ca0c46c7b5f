import notifee from 'react-native-notify-kit';

import { buildLockScreenContent } from '@/features/widgets/widgetContent';
import { buildWidgetSnapshot } from '@/features/widgets/widgetSnapshot';
import { HOUR_MS } from '@/lib/time/localDate';
import { buildItemChange } from '@dev/testing/createTestRuntime';
import { createSampleRuntime, toSampleMs } from '@dev/testing/widgetSample';

import { createDeviceLockScreen } from './deviceLockScreen.android';

jest.mock('react-native', () => ({}));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

async function publishSample(callTitle = 'Call'): Promise<void> {
  const { store, services, commit } = await createSampleRuntime();
  commit([buildItemChange('call', { title: callTitle, startTime: '15:00', durationMin: 60 })]);
  const nowMs = services.clock.getNow();
  await createDeviceLockScreen().publish(
    buildLockScreenContent(buildWidgetSnapshot(store.getState(), nowMs), nowMs),
  );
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
