// Subscription to one value of a zustand store.

/** Calls `listener(value)` when `selectValue(state)` changes. Returns the unsubscribe function. */
export function subscribeToValue(store, selectValue, listener) {
  let previousValue = selectValue(store.getState());
  return store.subscribe((state) => {
    const value = selectValue(state);
    if (Object.is(value, previousValue)) return;
    previousValue = value;
    listener(value);
  });
}
