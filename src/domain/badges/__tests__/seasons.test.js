import { getHijriMonthRange } from '../../hijri';
import { findNextSeason, getSeason } from '../seasons';

// Umm al-Qura dates from @tabby_ai/hijri-converter 1.0.5 (MIT).
const SEASON_DATES = [
  [1436, '2015-06-18', '2015-07-16', '2015-07-17', '2015-09-23'],
  [1437, '2016-06-06', '2016-07-05', '2016-07-06', '2016-09-11'],
  [1438, '2017-05-27', '2017-06-24', '2017-06-25', '2017-09-01'],
  [1439, '2018-05-16', '2018-06-14', '2018-06-15', '2018-08-21'],
  [1440, '2019-05-06', '2019-06-03', '2019-06-04', '2019-08-11'],
  [1441, '2020-04-24', '2020-05-23', '2020-05-24', '2020-07-31'],
  [1442, '2021-04-13', '2021-05-12', '2021-05-13', '2021-07-20'],
  [1443, '2022-04-02', '2022-05-01', '2022-05-02', '2022-07-09'],
  [1444, '2023-03-23', '2023-04-20', '2023-04-21', '2023-06-28'],
  [1445, '2024-03-11', '2024-04-09', '2024-04-10', '2024-06-16'],
  [1446, '2025-03-01', '2025-03-29', '2025-03-30', '2025-06-06'],
  [1447, '2026-02-18', '2026-03-19', '2026-03-20', '2026-05-27'],
  [1448, '2027-02-08', '2027-03-08', '2027-03-09', '2027-05-16'],
  [1449, '2028-01-28', '2028-02-25', '2028-02-26', '2028-05-05'],
  [1450, '2029-01-16', '2029-02-13', '2029-02-14', '2029-04-24'],
  [1451, '2030-01-05', '2030-02-03', '2030-02-04', '2030-04-13'],
  [1452, '2030-12-26', '2031-01-23', '2031-01-24', '2031-04-02'],
];

test.each(SEASON_DATES)(
  'getSeason gives the Umm al-Qura dates of %i',
  (hijriYear, startDate, endDate, fitrDate, adhaDate) => {
    const seasons = ['ramadan', 'eid-al-fitr', 'eid-al-adha'].map((key) =>
      getSeason(key, hijriYear, 0),
    );

    expect(seasons).toMatchObject([
      { startDate, endDate },
      { startDate: fitrDate, endDate: fitrDate },
      { startDate: adhaDate, endDate: adhaDate },
    ]);
  },
);

test.each([
  [-1, '2027-02-09', '2027-03-09'],
  [2, '2027-02-06', '2027-03-06'],
])('getHijriMonthRange applies an offsetDays of %i', (offsetDays, startDate, endDate) => {
  expect(getHijriMonthRange(1448, 9, offsetDays)).toEqual({ startDate, endDate });
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'getHijriMonthRange is the same in %s',
  (timeZone) => {
    globalThis.setTimeZone(timeZone);

    expect(getHijriMonthRange(1448, 9, 0)).toEqual({
      startDate: '2027-02-08',
      endDate: '2027-03-08',
    });
  },
);

test.each([
  ['2027-03-08', [], 1448],
  ['2027-03-09', [], 1449],
  ['2027-02-10', [1448], 1449],
])('findNextSeason on %s with earnedYears %j gives Ramadan %i', (today, earnedYears, hijriYear) => {
  expect(findNextSeason('ramadan', { today, offsetDays: 0, earnedYears })).toMatchObject({
    hijriYear,
  });
});
