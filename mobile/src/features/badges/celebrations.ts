import type { AppStore } from '@/shell/store';

import type { BadgeCode } from './badgeProgress';

type CelebrationListener = (codes: BadgeCode[]) => void;

const listenerByStore = new WeakMap<AppStore, CelebrationListener>();
const queuedCodesByStore = new WeakMap<AppStore, BadgeCode[]>();

/** Without a listener, `codes` are queued in memory for the next one. */
export function emitCelebration(store: AppStore, codes: BadgeCode[]): void {
  const listener = listenerByStore.get(store);
  if (listener) listener(codes);
  else queuedCodesByStore.set(store, [...(queuedCodesByStore.get(store) ?? []), ...codes]);
}

/** Sets the store's one listener, passes it the queued codes, and returns the function that removes it. */
export function subscribeToCelebrations(store: AppStore, listener: CelebrationListener): () => void {
  const queuedCodes = queuedCodesByStore.get(store);
  queuedCodesByStore.delete(store);
  listenerByStore.set(store, listener);
  if (queuedCodes) listener(queuedCodes);
  return () => void listenerByStore.delete(store);
}
