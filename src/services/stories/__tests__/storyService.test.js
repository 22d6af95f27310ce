import { restartServices, startServices } from '../../../../test/startServices';
import { createDailySamples, createSamplesByDate } from '../../../../test/stepSamples';

const LAST_WEEK_SCENARIO = {
  installDate: '2027-01-02',
  stepSamples: createDailySamples('2027-01-02', '2027-01-08', 9000),
};

function createWorkoutLog(date) {
  return {
    id: date,
    workoutId: 'custom',
    workoutName: 'Morning',
    date,
    startedAt: `${date}T06:00:00.000Z`,
    endedAt: `${date}T06:10:00.000Z`,
    activeSec: 600,
    completedSteps: 5,
    kcal: 40,
  };
}

/** Resolves with the cards of the period, keyed by type in their order. */
async function readCards(period, date, scenario) {
  const { services } = await startServices(scenario);
  const cards = await services.stories.readPeriodCards(period, date);
  return Object.fromEntries(cards.map((card) => [card.type, card]));
}

function readYearCards(stepsByDate, scenario) {
  return readCards('year', '2026-01-01', {
    stepSamples: createSamplesByDate(stepsByDate),
    ...scenario,
  });
}

describe('Week Review', () => {
  test('has five cards for steps alone', async () => {
    const cards = await readCards('week', '2027-01-02', {
      stepSamples: createSamplesByDate({ '2027-01-03': 500 }),
    });

    expect(Object.keys(cards)).toEqual([
      'weekTotal',
      'sevenDays',
      'bestDay',
      'distance',
      'summary',
    ]);
  });

  test('has no card for a week without data', async () => {
    expect(await readCards('week', '2026-12-26', LAST_WEEK_SCENARIO)).toEqual({});
  });

  test('compares the total with the previous week', async () => {
    const cards = await readCards('week', '2027-01-02', {
      stepSamples: createSamplesByDate({ '2026-12-26': 4000, '2027-01-08': 5000 }),
    });

    expect(cards.weekTotal).toMatchObject({
      totalSteps: 5000,
      previousSteps: 4000,
      change: { percent: 25 },
    });
  });

  test('shows the streak as it was when the week ended', async () => {
    const cards = await readCards('week', '2027-01-02', LAST_WEEK_SCENARIO);

    expect(cards.weekStreak.streak).toBe(7);
  });

  test('shows the result of the weekly challenge', async () => {
    const cards = await readCards('week', '2027-01-02', LAST_WEEK_SCENARIO);

    expect(cards.weekStreak.challenge).toEqual({ targetSteps: 56000, progressSteps: 63000 });
  });

  test('counts today toward the active challenge', async () => {
    const cards = await readCards('week', '2027-01-13', {
      installDate: '2027-01-12',
      stepSamples: createSamplesByDate({ '2027-01-12': 3000, '2027-01-13': 500 }),
    });

    expect(cards.weekStreak.challenge.progressSteps).toBe(3500);
  });

  test('sums only the workouts of the week', async () => {
    const dates = ['2027-01-01', '2027-01-02', '2027-01-08', '2027-01-09'];
    const cards = await readCards('week', '2027-01-02', {
      tableRows: { workout_logs: dates.map(createWorkoutLog) },
    });

    expect(cards.workouts.counts).toEqual({ workouts: 2, walks: 0, minutes: 20, kcal: 80 });
  });

  test('lists the badges of the week, highest tier first', async () => {
    const cards = await readCards('week', '2027-01-02', LAST_WEEK_SCENARIO);

    expect(cards.badges.awards.map(({ badgeKey }) => badgeKey)).toEqual([
      'streak-7',
      'challenges-1',
      'distance-42',
      'streak-3',
    ]);
  });
});

describe('Year Story', () => {
  test('has seven cards for a single day of steps', async () => {
    const cards = await readYearCards({ '2026-12-31': 500 });

    expect(Object.keys(cards)).toEqual([
      'yearTotal',
      'distance',
      'bestMonth',
      'bestWeek',
      'bestDay',
      'level',
      'summary',
    ]);
  });

  test('has a ray for each day from the first step', async () => {
    const cards = await readYearCards({ '2026-12-29': 100, '2026-12-31': 300, '2027-01-01': 400 });

    expect(cards.yearTotal.days.map(({ steps }) => steps)).toEqual([100, 0, 300]);
  });

  test('the best month is the one with the highest total', async () => {
    const cards = await readYearCards({ '2026-11-01': 600, '2026-11-02': 600, '2026-12-01': 900 });

    expect(cards.bestMonth.bestMonth).toEqual({ date: '2026-11-01', steps: 1200 });
  });

  test('the best week runs from Saturday to Friday', async () => {
    const cards = await readYearCards({ '2026-12-04': 900, '2026-12-05': 600, '2026-12-11': 600 });

    expect(cards.bestWeek).toMatchObject({
      totalSteps: 1200,
      range: { startDate: '2026-12-05', endDate: '2026-12-11' },
    });
  });

  test('the best week excludes its days in the next year', async () => {
    const cards = await readYearCards({ '2026-12-31': 600, '2027-01-01': 900 });

    expect(cards.bestWeek.totalSteps).toBe(600);
  });

  test('the best weekday is the one with the highest average', async () => {
    const cards = await readYearCards({ '2026-12-24': 600, '2026-12-25': 900, '2026-12-31': 600 });

    expect(cards.bestWeekday.bestWeekday).toEqual({ weekday: 5, averageSteps: 900 });
  });

  test('the longest streak continues across a rest day', async () => {
    const cards = await readYearCards(
      { '2026-12-01': 8000, '2026-12-10': 8000, '2026-12-12': 8000, '2026-12-20': 8000 },
      { installDate: '2026-12-01', settings: { restDates: ['2026-12-11'] } },
    );

    expect(cards.yearStreak.streak).toEqual({
      dayCount: 2,
      startDate: '2026-12-10',
      endDate: '2026-12-12',
    });
  });

  test('has no streak card for goal days before installDate', async () => {
    expect(await readYearCards({ '2026-12-01': 8000 })).not.toHaveProperty('yearStreak');
  });

  test('sums the days of Ramadan', async () => {
    const cards = await readYearCards({
      '2026-02-17': 1,
      '2026-02-18': 20,
      '2026-03-19': 300,
      '2026-03-20': 4000,
    });

    expect(cards.ramadan).toMatchObject({ hijriYear: 1447, totalSteps: 320 });
  });

  test('shows the levels at the start and end of the year', async () => {
    const cards = await readYearCards({ '2026-12-31': 50000, '2027-01-01': 150000 });

    expect(cards.level).toEqual({ type: 'level', startLevel: 1, level: 2, lifetimeSteps: 50000 });
  });
});

test('a badge has one card per award', async () => {
  const { services } = await startServices(LAST_WEEK_SCENARIO);

  expect(await services.stories.readBadgeCards('streak-3')).toMatchObject([
    { type: 'badge', award: { badgeKey: 'streak-3', date: '2027-01-04' } },
  ]);
});

test('a dismissed offer stays dismissed after a restart', async () => {
  const device = await startServices();
  await device.services.stories.dismissWeekOffer('2027-01-02');

  const { services } = await restartServices(device);

  expect(services.stories.store.getState().dismissedStartDate).toBe('2027-01-02');
});
