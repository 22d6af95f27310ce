import {
  completePlanDay,
  findPlanEnrollment,
  getPlanDayStatus,
  getPlanProgress,
  recommendPlan,
} from '../enrollment';

// Sessions are on days 1, 3 and 5 of four weeks.
const ENROLLMENT = {
  planKey: 'ramadan-male',
  state: 'active',
  endDate: null,
  completedDays: ['1-1'],
};

test('nextDay is the first day that is not completed', () => {
  const { nextDay } = getPlanProgress({ ...ENROLLMENT, completedDays: ['1-1', '1-5'] });
  expect(nextDay.workoutId).toBe('ramadan-male/1-3');
});

test('a repeated day counts once', () => {
  expect(completePlanDay(ENROLLMENT, '1-1', '2027-01-13').completedDays).toEqual(['1-1']);
});

test('the last remaining day completes the enrollment', () => {
  const completedDays = '1-1 1-3 1-5 2-1 2-5 3-1 3-3 3-5 4-1 4-3 4-5'.split(' ');
  expect(completePlanDay({ ...ENROLLMENT, completedDays }, '2-3', '2027-01-13')).toMatchObject({
    state: 'completed',
    endDate: '2027-01-13',
  });
});

test.each([
  [[], null, 'due'],
  [['1-1'], '2027-01-13', 'done'],
  [['1-1'], '2027-01-12', 'rest'],
  [['1-1'], '2027-01-11', 'due'],
  [['1-1', '1-3', '1-5'], '2027-01-11', 'rest'],
  [['1-1', '1-3', '1-5'], '2027-01-10', 'due'],
])(
  'after days %j, last on %s, 2027-01-13 is %s',
  (completedDays, lastSessionDate, expectedStatus) => {
    const enrollment = { ...ENROLLMENT, completedDays, lastSessionDate };
    expect(getPlanDayStatus(enrollment, '2027-01-13')).toBe(expectedStatus);
  },
);

test.each([
  ['abandoned', 'beginner-female', 'beginner-female'],
  ['completed', 'beginner-female', 'intermediate-female'],
  ['completed', 'intermediate-female', 'advanced-female'],
])('an enrollment %s in %s leads to %s', (state, planKey, expectedKey) => {
  const enrollments = [{ planKey, state }];
  expect(recommendPlan({ sex: 'female', enrollments }).key).toBe(expectedKey);
});

test('recommends the Ramadan plan in Ramadan', () => {
  expect(recommendPlan({ sex: 'male', enrollments: [], isRamadan: true }).key).toBe('ramadan-male');
});

test('findPlanEnrollment ignores an abandoned enrollment', () => {
  expect(
    findPlanEnrollment('ramadan-male', [{ ...ENROLLMENT, state: 'abandoned' }]),
  ).toBeUndefined();
});
