// Hijri dates in the Umm al-Qura calendar.
import { toLocalDate } from './dates';
import { toAsciiDigits } from './digits';

const DAY_MS = 86400000;
// 1 Muharram of the year 1, in days from 1970-01-01.
const HIJRI_EPOCH_DAY = -492148;
const MEAN_MONTH_DAYS = 29.530588;

const formatterByField = {};

// One formatter per field: Hermes on iOS mislabels the parts that formatToParts returns.
function readHijriField(field, utcNoon) {
  formatterByField[field] ??= new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
    calendar: 'islamic-umalqura',
    timeZone: 'UTC',
    [field]: 'numeric',
  });
  return Number(/\d+/.exec(toAsciiDigits(formatterByField[field].format(utcNoon)))[0]);
}

/** Returns { year, month, day }. An `offsetDays` of -1 starts every Hijri month one day later. */
export function getHijriDate(date, offsetDays) {
  const [year, month, day] = date.split('-').map(Number);
  const utcNoon = new Date(Date.UTC(year, month - 1, day + offsetDays, 12));
  return {
    year: readHijriField('year', utcNoon),
    month: readHijriField('month', utcNoon),
    day: readHijriField('day', utcNoon),
  };
}

function formatEpochDay(epochDay) {
  return toLocalDate(new Date(1970, 0, 1 + epochDay, 12));
}

// The mean month length locates the middle of the month, and one Intl call gives that day's number.
function findMonthStartDay(hijriYear, month) {
  const elapsedMonths = (hijriYear - 1) * 12 + month - 0.5;
  const middleDay = HIJRI_EPOCH_DAY + Math.floor(elapsedMonths * MEAN_MONTH_DAYS);
  return middleDay + 1 - readHijriField('day', new Date((middleDay + 0.5) * DAY_MS));
}

/** Returns { startDate, endDate } of `month` (1 to 12). `offsetDays` is as in getHijriDate. */
export function getHijriMonthRange(hijriYear, month, offsetDays) {
  return {
    startDate: formatEpochDay(findMonthStartDay(hijriYear, month) - offsetDays),
    endDate: formatEpochDay(findMonthStartDay(hijriYear, month + 1) - 1 - offsetDays),
  };
}
