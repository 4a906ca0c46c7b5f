import { AppState } from 'react-native';

import { SECOND_MS } from '@/lib/time/localDate';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNow: () => number;
  /** Calls `listener` once a second and whenever the time may have jumped. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

export function createDeviceClock(): Clock {
  const listeners = new Set<() => void>();
  // eslint-disable-next-line no-restricted-syntax -- the one reader of the system time
  const getNow = () => Date.now();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  // Aligning to the full second keeps stopwatches from skipping a digit as timer delays add up.
  function scheduleTick(): void {
    setTimeout(
      () => {
        notifyListeners();
        scheduleTick();
      },
      SECOND_MS - (getNow() % SECOND_MS),
    );
  }

  scheduleTick();
  AppState.addEventListener('change', notifyListeners);
  return {
    getNow,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
