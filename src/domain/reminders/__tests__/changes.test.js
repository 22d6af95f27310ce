import { shiftActiveHour, shiftInterval, toggleWeekday } from '../changes';

test.each([
  [60, 1, 75],
  [30, -1, 30],
  [170, 1, 180],
])('shifts an interval of %i by %i to %i', (intervalMin, direction, expectedMin) => {
  expect(shiftInterval({ intervalMin }, direction)).toEqual({ intervalMin: expectedMin });
});

test('wraps an hour at midnight', () => {
  expect(shiftActiveHour({ startHour: 9, endHour: 23 }, 'endHour', 1)).toEqual({ endHour: 0 });
});

test('skips the hour of the other end', () => {
  expect(shiftActiveHour({ startHour: 20, endHour: 21 }, 'startHour', 1)).toEqual({
    startHour: 22,
  });
});

test('adds a weekday in order', () => {
  expect(toggleWeekday({ days: [1, 6] }, 0)).toEqual({ days: [0, 1, 6] });
});
