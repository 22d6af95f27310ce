// Hijri dates in the Umm al-Qura calendar.
import { toAsciiDigits } from './digits';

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
