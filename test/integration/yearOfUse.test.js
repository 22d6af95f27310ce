// A seeded year of irregular use, compared with a calculation that shares no code with the app.
import Alea from 'alea';
import { listBadgeAwards } from '../../src/storage/badgeAwardRepository';
import { listChallenges } from '../../src/storage/challengeRepository';
import { advanceClock, restartServices, startServices } from '../startServices';

const DAY_COUNT = 365;
const TIME_ZONES = ['Asia/Riyadh', 'Africa/Cairo', 'Africa/Casablanca', 'America/Los_Angeles'];

function getDate(dayIndex) {
  return new Date(Date.UTC(2027, 0, 2 + dayIndex)).toISOString().slice(0, 10);
}

/** Each day's sample reaches the store on the day `arrivalIndex`, up to 9 days late. */
function generateDays(getRandom) {
  return Array.from({ length: DAY_COUNT }, (_, dayIndex) => ({
    date: getDate(dayIndex),
    steps: Math.round(getRandom() < 0.1 ? getRandom() * 6000 : 7000 + getRandom() ** 4 * 20000),
    arrivalIndex: Math.min(DAY_COUNT, dayIndex + 1 + Math.floor(getRandom() ** 6 * 9)),
  }));
}

// 11:00 UTC has the same date in every zone of TIME_ZONES.
function toSample({ date, steps }) {
  return { startTime: `${date}T11:00:00Z`, endTime: `${date}T13:00:00Z`, count: steps };
}

async function openAppOnDay(device, dayIndex) {
  device.controls.setTime(`${getDate(dayIndex)}T02:30:00`);
  device.controls.reopenApp();
  await advanceClock();
}

async function applyDisruptions(device, dayIndex, getRandom) {
  if (getRandom() < 0.1) globalThis.setTimeZone(TIME_ZONES[Math.floor(getRandom() * 4)]);
  if (getRandom() < 0.05) await openAppOnDay(device, dayIndex - 2);
  device.controls.setHealthStoreMode(getRandom() < 0.15 ? 'failing' : 'normal');
  if (getRandom() > 0.2) return device;
  if (getRandom() < 0.3) await device.adapters.keyValueStore.clear();
  return restartServices(device);
}

/** Resolves with the app's final results and `days`, each with the goal that the user had set. */
async function simulateYear(seed) {
  const getRandom = Alea(seed);
  const days = generateDays(getRandom);
  let device = await startServices({
    startTime: `${getDate(0)}T02:30:00`,
    provider: 'healthConnect',
  });
  let stepGoal = 8000;

  function deliverSamples(dayIndex) {
    device.controls.addStepSamples(
      days.filter((day) => day.arrivalIndex === dayIndex).map(toSample),
    );
  }

  for (const [dayIndex, day] of days.entries()) {
    deliverSamples(dayIndex);
    if (getRandom() < 0.3) {
      device = await applyDisruptions(device, dayIndex, getRandom);
      await openAppOnDay(device, dayIndex);
      if (getRandom() < 0.1) {
        stepGoal = 5000 + Math.floor(getRandom() * 4) * 1000;
        await device.services.settings.updateSettings({ stepGoal });
      }
    }
    day.stepGoal = stepGoal;
  }

  deliverSamples(DAY_COUNT);
  device.controls.setHealthStoreMode('normal');
  await openAppOnDay(device, DAY_COUNT);
  const { activity, database } = device.services;
  return {
    days,
    progress: activity.todayStore.getState().progress,
    awards: await listBadgeAwards(database),
    challenges: await listChallenges(database),
  };
}

function sumSteps(days) {
  return days.reduce((total, day) => total + day.steps, 0);
}

function listStreakLengths(days) {
  const results = days.map((day) => (day.steps >= day.stepGoal ? 'M' : '-')).join('');
  return results.split('-').map((metDays) => metDays.length);
}

describe.each([1, 2])('a year of use with seed %i', (seed) => {
  let result;
  beforeAll(async () => {
    result = await simulateYear(seed);
  });

  function listAwardThresholds(keyPrefix) {
    return result.awards
      .filter(({ badgeKey }) => badgeKey.startsWith(keyPrefix))
      .map(({ badgeKey }) => Number(badgeKey.slice(keyPrefix.length)))
      .sort((first, second) => first - second);
  }

  test('ends with the sum of all samples as lifetimeSteps', () => {
    expect(result.progress.lifetimeSteps).toBe(sumSteps(result.days));
  });

  test('ends with the streaks that the goals of each date give', () => {
    const streakLengths = listStreakLengths(result.days);

    expect(result.progress).toMatchObject({
      currentStreak: streakLengths.at(-1),
      bestStreak: Math.max(...streakLengths),
    });
  });

  test('awards each reached streak badge once', () => {
    const bestStreak = Math.max(...listStreakLengths(result.days));

    expect(listAwardThresholds('streak-')).toEqual(
      [3, 7, 30, 100].filter((length) => length <= bestStreak),
    );
  });

  test('creates one challenge for each of 53 weeks and 13 months', () => {
    expect(result.challenges).toHaveLength(66);
  });

  test('judges each finished challenge by all the steps of its period', () => {
    const finishedChallenges = result.challenges.filter(
      ({ endDate }) => endDate < getDate(DAY_COUNT),
    );
    const expectedStates = finishedChallenges.map(({ startDate, endDate, targetSteps }) => {
      const steps = sumSteps(
        result.days.filter(({ date }) => date >= startDate && date <= endDate),
      );
      return steps >= targetSteps ? 'won' : 'missed';
    });

    expect(finishedChallenges.map(({ state }) => state)).toEqual(expectedStates);
  });
});
