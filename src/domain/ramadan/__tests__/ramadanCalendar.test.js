import { getYearRange } from '../../dates';
import { getUpcomingRamadan, isRamadanSeason, listRamadansOfYear } from '../ramadanCalendar';

test.each([
  ['2027-03-08', 1448],
  ['2027-03-09', 1449],
])('the upcoming Ramadan on %s is that of %i', (date, expectedYear) => {
  expect(getUpcomingRamadan(date, 0).hijriYear).toBe(expectedYear);
});

test.each([
  ['2027-01-31', false],
  ['2027-02-01', true],
  ['2027-03-08', true],
  ['2027-03-09', false],
])('isRamadanSeason on %s is %s', (date, expected) => {
  expect(isRamadanSeason(getUpcomingRamadan(date, 0), date)).toBe(expected);
});

test.each([
  ['2027', [1448]],
  ['2030', [1451, 1452]],
])('the Ramadans of %s are %j', (year, expectedYears) => {
  const ramadans = listRamadansOfYear(getYearRange(`${year}-01-01`), 0);

  expect(ramadans.map(({ hijriYear }) => hijriYear)).toEqual(expectedYears);
});
