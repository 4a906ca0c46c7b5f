import type { AppStore } from '@/shell/store';

import type { BadgeCode } from './badgeProgress';

type CelebrationListener = (codes: BadgeCode[]) => void;

const listenerByStore = new WeakMap<AppStore, CelebrationListener>();

/** Sets the store's one listener and returns the function that removes it. */
export function subscribeToCelebrations(store: AppStore, listener: CelebrationListener): () => void {
  listenerByStore.set(store, listener);
  return () => void listenerByStore.delete(store);
}

/** Does nothing in a background launch, where no screen is listening. */
export function emitCelebration(store: AppStore, codes: BadgeCode[]): void {
  listenerByStore.get(store)?.(codes);
}
