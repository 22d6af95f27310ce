import { buildPastDaySummaries, buildPastDaySummary } from '../daySummary';
import { DEFAULT_SETTINGS } from '../settings';

const DATE = '2027-01-10';

function createSources(storedDay, overrides) {
  return {
    settings: DEFAULT_SETTINGS,
    storedDays: {
      [DATE]: { steps: 10000, distanceM: 7000, activeKcal: 300, floors: 0, ...storedDay },
    },
    pedometerTotals: {},
    metGoals: {},
    hasFloorSource: true,
    ...overrides,
  };
}

test('uses the pedometer total when it exceeds the store total', () => {
  const sources = createSources({}, { pedometerTotals: { [DATE]: 10500 } });

  expect(buildPastDaySummary(DATE, sources).steps).toBe(10500);
});

test('keeps a stored distance of at least half the estimate', () => {
  expect(buildPastDaySummary(DATE, createSources({ distanceM: 3520 })).distanceM).toBe(3520);
});

test('replaces a stored distance below half the estimate', () => {
  expect(buildPastDaySummary(DATE, createSources({ distanceM: 3518 })).distanceM).toBeCloseTo(7038);
});

test('estimates activeKcal from distance when the store has none', () => {
  expect(buildPastDaySummary(DATE, createSources({ activeKcal: 0 }))).toMatchObject({
    activeKcal: 245,
    isActiveKcalEstimated: true,
  });
});

test('returns null floors without a floor source', () => {
  expect(buildPastDaySummary(DATE, createSources({}, { hasFloorSource: false })).floors).toBeNull();
});

test('fills the dates between the earliest record and yesterday with 0 steps', () => {
  expect(buildPastDaySummaries('2027-01-13', createSources()).map((day) => day.steps)).toEqual([
    10000, 0, 0,
  ]);
});
