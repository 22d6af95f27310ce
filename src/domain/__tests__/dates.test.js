import fc from 'fast-check';
import {
  addDaysToDate,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  listDates,
  toLocalDate,
  toTimeRange,
} from '../dates';
import { getHijriDate } from '../hijri';

describe.each(['Asia/Riyadh', 'Africa/Cairo', 'Africa/Casablanca', 'America/Los_Angeles'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => globalThis.setTimeZone(timeZone));

    test.each(['2027-01-13T00:00:00', '2027-01-13T23:59:59'])(
      'toLocalDate maps %s to its local date',
      (time) => {
        expect(toLocalDate(new Date(time))).toBe('2027-01-13');
      },
    );

    test.each(['2026-12-26', '2027-01-01'])(
      'getWeekRange of %s runs from Saturday to Friday',
      (date) => {
        expect(getWeekRange(date)).toEqual({ startDate: '2026-12-26', endDate: '2027-01-01' });
      },
    );

    test('getMonthRange includes the leap day', () => {
      expect(getMonthRange('2028-02-10')).toEqual({
        startDate: '2028-02-01',
        endDate: '2028-02-29',
      });
    });

    test('listDates equals adding one day at a time', () => {
      fc.assert(
        fc.property(fc.nat(1500), fc.nat(120), (startOffset, dayCount) => {
          const startDate = addDaysToDate('2024-01-01', startOffset);
          const expectedDates = Array.from({ length: dayCount }, (_, index) =>
            addDaysToDate(startDate, index),
          );

          expect(listDates({ startDate, endDate: addDaysToDate(startDate, dayCount - 1) })).toEqual(
            expectedDates,
          );
        }),
        { seed: 1 },
      );
    });

    test('countDaysBetween counts calendar days across daylight-saving changes', () => {
      expect(countDaysBetween('2026-01-01', '2026-07-01')).toBe(181);
    });

    test.each([
      ['2027-02-07', 0, { year: 1448, month: 8, day: 30 }],
      ['2027-02-08', 0, { year: 1448, month: 9, day: 1 }],
      ['2027-02-09', -1, { year: 1448, month: 9, day: 1 }],
      ['2025-03-30', 0, { year: 1446, month: 10, day: 1 }],
    ])('getHijriDate(%s, %i) follows Umm al-Qura', (date, offsetDays, expected) => {
      expect(getHijriDate(date, offsetDays)).toEqual(expected);
    });
  },
);

test.each([
  ['2026-04-24', 23],
  ['2026-10-29', 25],
])('toTimeRange gives %s in Africa/Cairo %i hours', (date, expectedHours) => {
  globalThis.setTimeZone('Africa/Cairo');

  const { startTime, endTime } = toTimeRange({ startDate: date, endDate: date });

  expect((endTime - startTime) / 3600000).toBe(expectedHours);
});
