import { createLiveActivity } from 'expo-widgets';

import { IosLiveActivity } from './IosLiveActivity';
import type { LockScreen } from './types';

export function createDeviceLockScreen(): LockScreen {
  const factory = createLiveActivity('NowActivity', IosLiveActivity);
  return {
    async publish({ activity, staleAtMs }) {
      const instances = factory.getInstances();
      if (activity.cards.length === 0) {
        await Promise.all(instances.map((instance) => instance.end('immediate')));
        return;
      }
      const staleDate = staleAtMs === null ? undefined : new Date(staleAtMs);
      if (instances[0]) return instances[0].update(activity, staleDate);
      try {
        factory.start(activity, undefined, staleDate);
      } catch {
        // iOS refuses while the app is in the background, and if the user has turned Live Activities off.
      }
    },
  };
}
