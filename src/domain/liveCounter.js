// Today's displayed total: the health store's total plus pedometer steps that it does not have yet.
// A counter is { date, displayedSteps, storedSteps }.

/** `count` is cumulative. A value below `previousCount` is a counter reset and adds nothing. */
export function calculateStepDelta(previousCount, count) {
  return Math.max(0, count - previousCount);
}

/**
 * Applies a health store read. A store that catches up adds nothing twice, a store that lags lowers
 * nothing, and a decrease since the previous read (deleted samples) is subtracted.
 */
export function reconcileCounter(counter, storedSteps) {
  const deletedSteps = Math.max(0, counter.storedSteps - storedSteps);
  const displayedSteps = Math.max(counter.displayedSteps - deletedSteps, storedSteps);
  return { date: counter.date, displayedSteps, storedSteps };
}
