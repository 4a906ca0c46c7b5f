import { act, renderRouter } from 'expo-router/testing-library';

import type { RecordChange } from '@/lib/records/types';
import { AppProviders } from '@/shell/AppProviders';
import { startApp } from '@/shell/startApp';
import { writeSeed } from '@dev/demo/seedStorage';
import { createFakeServices, type FakeOptions } from '@dev/fakes/createFakeServices';
import { FakeDateTimePicker } from '@dev/fakes/FakeDateTimePicker';

interface RenderOptions extends FakeOptions {
  url?: string;
  /** The data that the app finds in storage. */
  changes?: RecordChange[];
}

/** Renders the whole app, with its real routes, on fakes. Jest's timers are fake from here on. */
export async function renderApp({ url = '/', changes = [], ...options }: RenderOptions = {}) {
  const services = createFakeServices({ DateTimePicker: FakeDateTimePicker, ...options });
  await writeSeed(services, changes);
  const runtime = startApp(services);
  await runtime.waitForHistory();
  renderRouter('./mobile/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // Lets the fonts load.
  await act(async () => {});
  return { ...runtime, services };
}
