import fc from 'fast-check';
import { toDisplayWeight } from '../../units';
import { getEntryTime, parseWeightKg, shiftWeightKg } from '../weightEntry';
import { getDisplayWeightLimits } from '../weightLimits';

describe('parseWeightKg', () => {
  test.each([
    ['30', 30],
    ['300', 300],
    ['٧٢٫٥', 72.5],
    [' 72,5 ', 72.5],
    ['72.500', 72.5],
    ['72.46', 72.5],
  ])('reads %p as %p kg', (text, expectedKg) => {
    expect(parseWeightKg(text, 'metric')).toBe(expectedKg);
  });

  test.each(['', 'abc', '-70', '29.96', '300.04', '7e1'])('rejects %p kg', (text) => {
    expect(parseWeightKg(text, 'metric')).toBeNull();
  });

  test.each(['66.1', '66.14', '661.4'])('rejects %p lb', (text) => {
    expect(parseWeightKg(text, 'imperial')).toBeNull();
  });

  test('stores 150.0 lb at full precision', () => {
    expect(parseWeightKg('150.0', 'imperial')).toBeCloseTo(68.0388555, 7);
  });

  test('displays every allowed pound value as it was entered', () => {
    fc.assert(
      fc.property(fc.integer({ min: 662, max: 6613 }), (tenths) => {
        const kg = parseWeightKg(String(tenths / 10), 'imperial');
        expect(toDisplayWeight(kg, 'imperial')).toBe(tenths / 10);
      }),
      { seed: 6 },
    );
  });

  test('keeps the stored value when its rounded text is unchanged', () => {
    expect(parseWeightKg('68.0', 'metric', 68.0388555)).toBe(68.0388555);
  });
});

test('getDisplayWeightLimits rounds the range in pounds inward', () => {
  expect(getDisplayWeightLimits('imperial')).toEqual({ min: 66.2, max: 661.3 });
});

describe('getEntryTime', () => {
  test.each([
    ['a new entry for today', '2027-01-13', undefined, '2027-01-13T18:30'],
    ['a new entry for an earlier date', '2026-10-02', undefined, '2026-10-02T18:30'],
    ['an entry whose date is unchanged', '2027-01-10', '2027-01-10T07:05', '2027-01-10T07:05'],
    ['an entry moved to another date', '2027-01-08', '2027-01-10T07:05', '2027-01-08T07:05'],
    ['a late entry moved to today', '2027-01-13', '2027-01-10T23:00', '2027-01-13T18:30'],
  ])('dates %s', (_, date, storedTime, expectedTime) => {
    const time = getEntryTime({
      date,
      currentTime: new Date('2027-01-13T18:30'),
      storedTime: storedTime && new Date(storedTime),
    });

    expect(time).toEqual(new Date(expectedTime));
  });
});

describe('shiftWeightKg', () => {
  test.each([
    [72.04, 'metric', -1, 71.9],
    [68, 'imperial', 1, 150],
    [30, 'metric', -1, 30],
    [300, 'imperial', 1, 661.3],
  ])('moves %d kg in %s units by %d to a displayed %d', (kg, units, direction, expectedValue) => {
    expect(toDisplayWeight(shiftWeightKg(kg, units, direction), units)).toBe(expectedValue);
  });
});
