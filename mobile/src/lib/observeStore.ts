import type { Store } from '@reduxjs/toolkit';

/** Calls `onChange` whenever the selected value changes. Returns the unsubscribe function. */
export function observeStore<State, Value>(
  store: Pick<Store<State>, 'getState' | 'subscribe'>,
  selectValue: (state: State) => Value,
  onChange: (value: Value) => void,
): () => void {
  let lastValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === lastValue) return;
    lastValue = value;
    onChange(value);
  });
}
