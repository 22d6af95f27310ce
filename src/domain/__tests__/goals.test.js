import { listDates } from '../dates';
import { getStepGoal, listStepGoals, parseStepGoal, recordGoalChange } from '../goals';
import { DEFAULT_SETTINGS } from '../settings';

const GOAL_HISTORY = [
  { effectiveDate: '2027-01-01', stepGoal: 6000 },
  { effectiveDate: '2027-01-10', stepGoal: 10000 },
];
const SETTINGS = {
  ...DEFAULT_SETTINGS,
  goalHistory: GOAL_HISTORY,
  ramadanPeriods: [{ startDate: '2027-02-08', endDate: '2027-03-08', stepGoal: 4000 }],
};

test.each([
  ['2026-12-31', 6000],
  ['2027-01-09', 6000],
  ['2027-01-10', 10000],
  ['2027-02-08', 4000],
  ['2027-03-08', 4000],
  ['2027-03-09', 10000],
])('getStepGoal on %s is %i', (date, expected) => {
  expect(getStepGoal(SETTINGS, date)).toBe(expected);
});

test('listStepGoals equals getStepGoal on every date', () => {
  const dates = listDates({ startDate: '2026-12-30', endDate: '2027-03-10' });

  expect(listStepGoals(SETTINGS, dates)).toEqual(dates.map((date) => getStepGoal(SETTINGS, date)));
});

test('recordGoalChange replaces a change of the same date', () => {
  expect(recordGoalChange(GOAL_HISTORY, { effectiveDate: '2027-01-10', stepGoal: 7000 })).toEqual([
    { effectiveDate: '2027-01-01', stepGoal: 6000 },
    { effectiveDate: '2027-01-10', stepGoal: 7000 },
  ]);
});

test.each([
  ['999', null],
  ['1000', 1000],
  ['50,000', 50000],
  ['50001', null],
  ['6000.5', null],
])('parseStepGoal(%j) is %s', (text, expected) => {
  expect(parseStepGoal(text)).toBe(expected);
});
