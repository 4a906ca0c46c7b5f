import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useRuntime, useServices } from '@/contexts/RuntimeContext';
import { preferencesChanged } from '@/features/settings/preferencesSlice';

import { getLaunchScreen } from './launchScreen';

/** Routes without a form, which a launch screen may cover. */
const COVERABLE_PATHS = ['/', '/month', '/stats'];
/** The system delivers a link or a tapped notification shortly after the app becomes active. */
const LINK_TIMEOUT_MS = 400;

/** The time at which the app last became active, or null while it is in the background. */
function useLastOpenedMs(): number | null {
  const { system, clock } = useServices();
  const [openedMs, setOpenedMs] = useState<number | null>(null);
  useEffect(() => {
    const updateOpenedMs = () => setOpenedMs(system.isInForeground() ? clock.getNow() : null);
    updateOpenedMs();
    return system.subscribeToForeground(updateOpenedMs);
  }, [system, clock]);
  return openedMs;
}

/**
 * Opens the welcome or the Morning Overview at launch and on foreground. On any route outside COVERABLE_PATHS it
 * waits until the user has left that route.
 */
export function useLaunchScreens(): void {
  const { store } = useRuntime();
  const isCoverable = COVERABLE_PATHS.includes(usePathname());
  const openedMs = useLastOpenedMs();

  useEffect(() => {
    if (!isCoverable || openedMs === null) return;
    const screen = getLaunchScreen(store.getState().preferences, openedMs);
    if (!screen) return;
    const timeoutId = setTimeout(
      () => {
        store.dispatch(preferencesChanged(screen.seenPreferences));
        router.push(screen.path);
      },
      screen.path === '/welcome' ? 0 : LINK_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isCoverable, openedMs, store]);
}
