// The dates on which seasonal badges can be earned. A season is { badgeKey, hijriYear, startDate,
// endDate }.
import { addDaysToDate, getDayRange, listDates } from '../dates';
import { getHijriDate, getHijriMonthRange } from '../hijri';

// A season without a `day` lasts its whole month.
const HIJRI_DATE_BY_BADGE_KEY = {
  ramadan: { month: 9 },
  'eid-al-fitr': { month: 10, day: 1 },
  'eid-al-adha': { month: 12, day: 10 },
};

export function getSeason(badgeKey, hijriYear, offsetDays) {
  const { month, day } = HIJRI_DATE_BY_BADGE_KEY[badgeKey];
  const monthRange = getHijriMonthRange(hijriYear, month, offsetDays);
  const range = day ? getDayRange(addDaysToDate(monthRange.startDate, day - 1)) : monthRange;
  return { badgeKey, hijriYear, ...range };
}

/** Returns a Map from date to season that covers every Hijri year of a range. */
export function mapSeasonsByDate({ startDate, endDate }, offsetDays) {
  const seasonByDate = new Map();
  const lastYear = getHijriDate(endDate, offsetDays).year;
  for (let year = getHijriDate(startDate, offsetDays).year; year <= lastYear; year += 1) {
    for (const badgeKey of Object.keys(HIJRI_DATE_BY_BADGE_KEY)) {
      const season = getSeason(badgeKey, year, offsetDays);
      for (const date of listDates(season)) seasonByDate.set(date, season);
    }
  }
  return seasonByDate;
}

/** Returns the first season that has not ended and whose Hijri year is not in `earnedYears`. */
export function findNextSeason(badgeKey, { today, offsetDays, earnedYears }) {
  let season = getSeason(badgeKey, getHijriDate(today, offsetDays).year, offsetDays);
  while (season.endDate < today || earnedYears.includes(season.hijriYear)) {
    season = getSeason(badgeKey, season.hijriYear + 1, offsetDays);
  }
  return season;
}
