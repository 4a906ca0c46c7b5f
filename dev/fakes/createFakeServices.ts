import type { Services } from '@/services/Services';

import { createFakeBackgroundTask } from './backgroundTask';
import { createFakeCalendars } from './calendars';
import { createFakeClock } from './clock';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeIdentity } from './identity';
import { createFakeLocationTracker } from './location';
import { createFakeLockScreen } from './lockScreen';
import { createFakeMapProvider } from './map';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeStorage } from './storage';
import { createFakeSystem } from './system';
import { createFakeWatch } from './watch';
import { createFakeWidgets } from './widgets';
import type { FakeEnvironment } from './environment';

export interface FakeOptions extends Partial<Pick<Services, 'DateTimePicker'>> {
  now?: string;
  language?: string;
  apiBaseUrl?: string;
  clock?: FakeEnvironment['clock'];
  /** Pass an earlier instance's storage to simulate a restart. */
  storage?: FakeEnvironment['storage'];
}

/** Imports nothing from React Native at load time, so that Node tests and benchmarks can use it. */
export function createFakeServices(options: FakeOptions = {}) {
  const environment: FakeEnvironment = {
    clock: options.clock ?? createFakeClock(options.now),
    storage: options.storage ?? createFakeStorage(),
    system: createFakeSystem(options.language),
    network: createFakeNetwork(options.apiBaseUrl),
  };
  return {
    ...environment,
    haptics: createFakeHaptics(),
    notifications: createFakeNotifications(environment),
    backgroundTask: createFakeBackgroundTask(environment),
    files: createFakeFiles(environment),
    secureStorage: createFakeSecureStorage(environment),
    identity: createFakeIdentity(environment),
    calendars: createFakeCalendars(environment),
    location: createFakeLocationTracker(environment),
    map: createFakeMapProvider(environment),
    widgets: createFakeWidgets(environment),
    lockScreen: createFakeLockScreen(environment),
    watch: createFakeWatch(environment),
    DateTimePicker: options.DateTimePicker ?? (() => null),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
