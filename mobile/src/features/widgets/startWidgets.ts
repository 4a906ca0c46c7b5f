import { selectFormatter } from '@/features/settings/profile';
import type { Runtime } from '@/shell/runtime';

import { observeSnapshot } from './observeSnapshot';
import { buildLockScreenContent, buildWidgetContent } from './widgetContent';

/** Keeps the home-screen widgets and the lock screen up to date. */
export function startWidgets(runtime: Runtime): void {
  const { widgets, lockScreen, backgroundTask } = runtime.services;
  const republish = observeSnapshot(runtime, async (snapshot, nowMs) => {
    await Promise.all([
      widgets.publish(buildWidgetContent(snapshot, nowMs, selectFormatter(runtime.store.getState()))),
      lockScreen.publish(buildLockScreenContent(snapshot, nowMs)),
    ]);
  });
  widgets.setRefreshHandler(republish);
  backgroundTask.subscribe(republish);
}
