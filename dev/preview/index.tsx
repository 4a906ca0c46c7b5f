// The browser entry point: the same app as on a phone, with fakes in place of the device.
import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { preferencesChanged } from '@/features/settings/preferencesSlice';
import { App } from '@/shell/App';
import { startApp } from '@/shell/startApp';
import { seedStorage } from '@dev/demo/seedStorage';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { FakeDateTimePicker } from '@dev/fakes/FakeDateTimePicker';

import { readPreviewOptions } from './options';
import { createPreviewClock } from './previewClock';
import { openPreviewStorage } from './previewStorage';

async function startPreview(): Promise<void> {
  const options = readPreviewOptions();
  const apiPort = options.apiPort ?? process.env.EXPO_PUBLIC_API_PORT ?? '8000';
  const services = createFakeServices({
    clock: createPreviewClock(options),
    storage: await openPreviewStorage(options.data !== undefined),
    language: options.language ?? navigator.language.slice(0, 2),
    apiBaseUrl: `http://${window.location.hostname}:${apiPort}`,
    DateTimePicker: FakeDateTimePicker,
  });
  document.addEventListener('visibilitychange', () => services.system.setForeground(!document.hidden));
  window.addEventListener('online', () => services.network.setConnected(true));
  window.addEventListener('offline', () => services.network.setConnected(false));
  if (options.data && options.data !== 'new') await seedStorage(services, options.data);

  const runtime = startApp(services);
  const { theme } = options;
  if (theme) void runtime.waitUntilReady().then(() => runtime.store.dispatch(preferencesChanged({ theme })));
  window.kadran = { ...runtime, services };
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
