import { renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/shell/AppProviders';
import { startApp } from '@/shell/startApp';
import { writeSeed } from '@dev/demo/seedStorage';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { buildItemChange } from '@dev/testing/createTestRuntime';

import { formatNotificationId } from './notificationId';

test('a tap that arrives before any screen is mounted opens its item', async () => {
  const services = createFakeServices();
  await writeSeed(services, [buildItemChange('call')]);
  startApp(services);
  const id = formatNotificationId({
    type: 'reminder',
    triggerMs: services.clock.getNow(),
    occurrenceKey: 'call',
  });
  await services.notifications.sendResponse(id, 'open');

  renderRouter('./mobile/app', {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });

  expect(await screen.findByTestId('item-detail')).toBeOnTheScreen();
});
