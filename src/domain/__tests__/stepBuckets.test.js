import {
  calculateHourlySteps,
  compareWithYesterday,
  countWalkingMinutes,
  sumStepsUntilClockTime,
} from '../stepBuckets';

function createBucket(hour, minute, steps) {
  return { startTime: new Date(2027, 0, 12, hour, minute), steps };
}

test('counts a minute of 60 steps and not one of 59', () => {
  expect(countWalkingMinutes([createBucket(9, 0, 59), createBucket(9, 1, 60)])).toBe(1);
});

test('returns null walking minutes when every hour has the same steps', () => {
  const buckets = Array.from({ length: 24 }, (_, hour) => createBucket(hour, 0, 200));

  expect(countWalkingMinutes(buckets)).toBeNull();
});

test('rounds fractional hours so that their sum is exact', () => {
  const buckets = [0, 1, 2].map((hour) => createBucket(hour, 0, 100 / 3));

  expect(calculateHourlySteps(buckets).slice(0, 3)).toEqual([33, 34, 33]);
});

test('sums only the minutes before the clock time', () => {
  const buckets = [createBucket(18, 29, 70), createBucket(18, 30, 90)];

  expect(sumStepsUntilClockTime(buckets, new Date(2027, 0, 13, 18, 30))).toBe(70);
});

test('compares as a percentage from 100 steps yesterday', () => {
  expect(compareWithYesterday(88, 100)).toEqual({ unit: 'percent', amount: -12 });
});

test('compares as steps below 100 steps yesterday', () => {
  expect(compareWithYesterday(500, 99)).toEqual({ unit: 'steps', amount: 401 });
});
