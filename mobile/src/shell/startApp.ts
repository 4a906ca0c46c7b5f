import { startBadges } from '@/features/badges/startBadges';
import { startFocus } from '@/features/focus/startFocus';
import { startReminders } from '@/features/reminders/startReminders';
import { startSources } from '@/features/sources/startSources';
import { startSync } from '@/features/sync/startSync';
import { startTracking } from '@/features/tracking/startTracking';
import { startWatch } from '@/features/watch/startWatch';
import { startWidgets } from '@/features/widgets/startWidgets';
import type { Services } from '@/services/Services';

import { createRuntime, type Runtime } from './runtime';

const runtimeByServices = new WeakMap<Services, Runtime>();

/**
 * Creates the runtime and starts each feature's background work, once per `services`.
 * The entry point calls this at module scope, because the system can launch a task without any screen.
 */
export function startApp(services: Services): Runtime {
  const startedRuntime = runtimeByServices.get(services);
  if (startedRuntime) return startedRuntime;

  const runtime = createRuntime(services);
  runtimeByServices.set(services, runtime);
  startBadges(runtime);
  startFocus(runtime);
  startReminders(runtime);
  startSources(runtime);
  startSync(runtime);
  startTracking(runtime);
  startWatch(runtime);
  startWidgets(runtime);
  return runtime;
}
