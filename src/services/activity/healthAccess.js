// Resolves the health access state and what it means for a screen.
import { addDaysToDate, toTimeRange } from '../../domain/dates';

const LOCKED_ACCESS_STATES = ['notRequested', 'denied', 'providerMissing'];

export function isAccessLocked(accessState) {
  return LOCKED_ACCESS_STATES.includes(accessState);
}

/** Returns 'locked', 'ready' (possibly from the cache), 'error' or 'loading'. */
export function selectActivityState({ accessState, hasTotals, hasSyncError }) {
  if (isAccessLocked(accessState)) return 'locked';
  if (hasTotals) return 'ready';
  return hasSyncError ? 'error' : 'loading';
}

/**
 * HealthKit hides a read denial behind an empty store. The store counts as denied when steps are
 * known to exist: they were read before, or the pedometer has some from the last six days.
 */
export async function resolveAccessState({ healthStore, pedometer }, { today, hasCachedSteps }) {
  const accessState = await healthStore.getAccessState();
  if (accessState !== 'unverified') return accessState;
  if (hasCachedSteps) return 'denied';
  const range = { startDate: addDaysToDate(today, -6), endDate: addDaysToDate(today, -1) };
  return (await pedometer.readStepCount(toTimeRange(range))) > 0 ? 'denied' : 'granted';
}
