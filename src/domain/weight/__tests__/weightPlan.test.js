import {
  calculateActiveProjection,
  calculatePlannedKg,
  calculatePlanProgress,
  calculatePlanProjection,
  compareWithPlan,
  listPlanDays,
  resolvePlanState,
} from '../weightPlan';

const SCHEDULE = { startKg: 90, targetKg: 70, weeklyKg: 0.75, startDate: '2027-01-13' };
const PLAN = { ...SCHEDULE, state: 'active', endDate: null, birthYear: 1992 };
const MAN_INPUT = { ...SCHEDULE, sex: 'male', birthYear: 1992, heightCm: 175 };
const WOMAN_INPUT = {
  ...SCHEDULE,
  startKg: 65,
  targetKg: 58,
  sex: 'female',
  birthYear: 1982,
  heightCm: 155,
};

describe('calculatePlanProjection', () => {
  test('projects 90 to 70 kg at 0.75 kg a week 27 weeks ahead', () => {
    expect(calculatePlanProjection(MAN_INPUT)).toMatchObject({
      projectedDate: '2027-07-19',
      weekCount: 27,
    });
  });

  test('gives a man of 35, 175 cm and 90 kg 1,728 kcal', () => {
    expect(calculatePlanProjection(MAN_INPUT)).toMatchObject({
      dailyKcal: 1728,
      isFloorApplied: false,
      floorDate: null,
    });
  });

  test.each([
    [75, 0.75, false],
    [74, 0.74, true],
    [65, 0.65, true],
  ])('at %p kg allows %p kg a week', (startKg, weeklyKg, isPaceCapped) => {
    expect(calculatePlanProjection({ ...WOMAN_INPUT, startKg })).toMatchObject({
      weeklyKg,
      isPaceCapped,
    });
  });

  test('projects the date from the capped pace', () => {
    expect(calculatePlanProjection(WOMAN_INPUT).projectedDate).toBe('2027-03-30');
  });

  test('adds the later date that the floor of 1,200 kcal implies for a woman', () => {
    expect(calculatePlanProjection(WOMAN_INPUT)).toMatchObject({
      dailyKcal: 1200,
      isFloorApplied: true,
      floorDate: '2027-04-26',
    });
  });

  test('applies a floor of 1,500 kcal to a man', () => {
    expect(calculatePlanProjection({ ...WOMAN_INPUT, sex: 'male' }).dailyKcal).toBe(1500);
  });

  test('gives no second date when the floor leaves no deficit', () => {
    const input = { ...WOMAN_INPUT, startKg: 48, targetKg: 45, heightCm: 145, birthYear: 1947 };

    expect(calculatePlanProjection(input)).toMatchObject({ isFloorApplied: true, floorDate: null });
  });

  test('adds no day for floating-point error in a whole number of weeks', () => {
    const input = { ...MAN_INPUT, startKg: 64.4, targetKg: 63.4, weeklyKg: 0.5 };

    expect(calculatePlanProjection(input).projectedDate).toBe('2027-01-27');
  });
});

describe('calculateActiveProjection', () => {
  const CONTEXT = { currentKg: 80, heightCm: 175, sex: 'male', today: '2027-04-19' };

  test('lowers the calorie target with the weight and keeps the date', () => {
    expect(calculateActiveProjection(PLAN, CONTEXT)).toMatchObject({
      dailyKcal: 1588,
      projectedDate: '2027-07-19',
      weekCount: 13,
    });
  });

  test('counts 0 weeks from the projected date on', () => {
    expect(calculateActiveProjection(PLAN, { ...CONTEXT, today: '2027-07-19' }).weekCount).toBe(0);
  });

  test('omits the calorie target without a height', () => {
    expect(calculateActiveProjection(PLAN, { ...CONTEXT, heightCm: null })).toEqual({
      weeklyKg: 0.75,
      projectedDate: '2027-07-19',
      weekCount: 13,
    });
  });
});

describe('progress', () => {
  test.each([
    ['2027-01-13', 90],
    ['2027-01-27', 88.5],
    ['2028-01-01', 70],
  ])('the planned weight on %s is %p kg', (date, expectedKg) => {
    expect(calculatePlannedKg(PLAN, date)).toBe(expectedKg);
  });

  test.each([
    [92, 0],
    [85, 0.25],
    [69, 1],
  ])('%p kg is a progress of %p', (kg, expectedProgress) => {
    expect(calculatePlanProgress(PLAN, kg)).toBe(expectedProgress);
  });

  test.each([
    [87.9, 'ahead'],
    [88, 'onTrack'],
    [89, 'onTrack'],
    [89.1, 'behind'],
  ])('%p kg against a planned 88.5 kg is %s', (kg, expected) => {
    expect(compareWithPlan(PLAN, { date: '2027-01-27', kg })).toBe(expected);
  });

  test('starts the actual series at startKg and leaves out earlier days', () => {
    const days = [
      { date: '2027-01-10', kg: 90 },
      { date: '2027-01-20', kg: 89 },
    ];

    expect(listPlanDays(PLAN, days)).toEqual([
      { date: '2027-01-13', kg: 90 },
      { date: '2027-01-20', kg: 89 },
    ]);
  });
});

describe('resolvePlanState', () => {
  const START_DAY = { date: '2027-01-13', kg: 90 };
  const REACHED_PLAN = { ...PLAN, state: 'reached', endDate: '2027-07-01' };
  const listDays = (kg) => [START_DAY, { date: '2027-07-01', kg }];

  test('stays active 0.1 kg above the target', () => {
    expect(resolvePlanState(PLAN, listDays(70.1), 'metric')).toEqual(PLAN);
  });

  test('is reached on the date of the target weight', () => {
    expect(resolvePlanState(PLAN, listDays(70), 'metric')).toEqual(REACHED_PLAN);
  });

  test('is reached by 70.04 kg, which is displayed as the target', () => {
    expect(resolvePlanState(PLAN, listDays(70.04), 'metric')).toEqual(REACHED_PLAN);
  });

  test('stays active at 70.04 kg in pounds, which is displayed 0.1 above the target', () => {
    expect(resolvePlanState(PLAN, listDays(70.04), 'imperial')).toEqual(PLAN);
  });

  test('ignores a lower weight from before the plan', () => {
    expect(resolvePlanState(PLAN, [{ date: '2020-01-01', kg: 68 }, START_DAY], 'metric')).toEqual(
      PLAN,
    );
  });

  test('stays reached after a later gain', () => {
    const days = [...listDays(70), { date: '2027-08-01', kg: 73 }];

    expect(resolvePlanState(REACHED_PLAN, days, 'metric')).toEqual(REACHED_PLAN);
  });

  test('becomes active again when the entry that reached it is corrected', () => {
    expect(resolvePlanState(REACHED_PLAN, listDays(80), 'metric')).toEqual(PLAN);
  });

  test('becomes active again after a correction when the entries start after startDate', () => {
    const days = [{ date: '2027-07-01', kg: 80 }];

    expect(resolvePlanState(REACHED_PLAN, days, 'metric')).toEqual(PLAN);
  });

  test('stays reached when its history is unreadable', () => {
    expect(resolvePlanState(REACHED_PLAN, [{ date: '2027-09-01', kg: 73 }], 'metric')).toEqual(
      REACHED_PLAN,
    );
  });

  test('leaves a stopped plan stopped', () => {
    const stoppedPlan = { ...PLAN, state: 'stopped', endDate: '2027-02-01' };

    expect(resolvePlanState(stoppedPlan, listDays(70), 'metric')).toEqual(stoppedPlan);
  });
});
