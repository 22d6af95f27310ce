// The preview's named scenarios.
import { addDaysToDate, toLocalDate } from '../../src/domain/dates';
import { generateBodySamples } from './generateBodySamples';
import { generateStepSamples } from './generateStepSamples';
import { generateWalks } from './generateWalks';
import { generateWorkoutRows } from './generateWorkoutRows';

const FOURTEEN_MONTHS_DAY_COUNT = 425;
const NOT_REQUESTED = {
  health: 'notRequested',
  motion: 'notRequested',
  location: 'notRequested',
  notifications: 'notRequested',
};

/** Health store content that ends at `time`, with today still under 5,000 steps by default. */
function createHealthData(time, { dayCount = FOURTEEN_MONTHS_DAY_COUNT, todaySteps } = {}) {
  const stepsSoFar = todaySteps ?? Math.min(4620, 140 + time.getHours() * 280);
  return {
    stepSamples: generateStepSamples({ endTime: time, dayCount, todaySteps: stepsSoFar }),
    ...generateBodySamples({ endTime: time, dayCount }),
  };
}

function createReturningUser(time, { installedDayCount = 120, ...healthOptions } = {}) {
  const usagePeriod = { endTime: time, dayCount: installedDayCount };
  const { walkLogs, workoutSamples } = generateWalks(usagePeriod);
  return {
    ...createHealthData(time, healthOptions),
    workoutSamples,
    tableRows: { walk_logs: walkLogs, ...generateWorkoutRows(usagePeriod) },
    installDate: addDaysToDate(toLocalDate(time), -installedDayCount),
    settings: { sex: 'female' },
  };
}

const SCENARIO_FACTORIES = {
  'new-user': (time) => ({ ...createHealthData(time), permissions: NOT_REQUESTED }),
  'returning-user': (time, { dayCount }) =>
    createReturningUser(time, { dayCount, installedDayCount: dayCount }),
  'empty-store': () => ({ settings: {} }),
  'health-denied': (time) => ({ ...createReturningUser(time), permissions: { health: 'denied' } }),
  'slow-store': (time) => ({ ...createReturningUser(time), healthStoreMode: 'slow' }),
  'failing-store': (time) => ({ ...createReturningUser(time), healthStoreMode: 'failing' }),
  'near-goal': (time) => ({ ...createReturningUser(time, { todaySteps: 7960 }), isWalking: true }),
  ramadan: (time) => createReturningUser(time),
  'ten-years': (time) => createReturningUser(time, { dayCount: 3652, installedDayCount: 3652 }),
};

const START_TIMES = { ramadan: '2027-02-19T20:30:00' };

export const SCENARIO_NAMES = Object.keys(SCENARIO_FACTORIES);

/** Fixes the start time of a scenario request, so that a reload generates the same data. */
export function addStartTime(request) {
  return {
    ...request,
    startTime: request.startTime ?? START_TIMES[request.name] ?? new Date().toISOString(),
  };
}

/** Expands `name` into its data. The other fields of the request override that data. */
export function buildScenario({ name, ...overrides }) {
  const scenario = SCENARIO_FACTORIES[name]?.(new Date(overrides.startTime), overrides) ?? {};
  const settings = (scenario.settings || overrides.settings) && {
    ...scenario.settings,
    ...overrides.settings,
  };
  return { ...scenario, ...overrides, settings };
}
