// Plausible sleep, resting heart rate and weight samples. The last week has three short nights.
import { getDayStartTime, listDates, toLocalDate } from '../../src/domain/dates';
import { getRecentRange } from '../../src/domain/health/recentRange';
import { createDateRandom } from './createDateRandom';

// The app reads no older sleep or heart rate, and the preview stores every weight on each change.
const MAX_DAY_COUNTS = { sleep: 31, heartRate: 90, weight: 400 };
const SHORT_NIGHT_DAYS_AGO = [1, 2, 4];
const NAP_INTERVAL_DAYS = 5;
const OWN_WEIGHT_DAY_COUNT = 120;

function getTimeOfDayMs(date, minuteOfDay) {
  return getDayStartTime(date).getTime() + Math.round(minuteOfDay) * 60000;
}

function generateSleep({ date, daysAgo, getRandom }) {
  const createSample = (endMinute, minutes) => ({
    startTime: getTimeOfDayMs(date, endMinute - minutes),
    endTime: getTimeOfDayMs(date, endMinute),
  });
  if (daysAgo > 7 && getRandom() < 0.08) return [];
  const isShortNight = SHORT_NIGHT_DAYS_AGO.includes(daysAgo);
  const minutes = isShortNight ? 305 + getRandom() * 45 : 375 + getRandom() * 100;
  const night = createSample(375 + getRandom() * 50, minutes);
  const hasNap = daysAgo % NAP_INTERVAL_DAYS === 0;
  return hasNap ? [night, createSample(900, 25 + getRandom() * 35)] : [night];
}

function generateHeartRate({ date, daysAgo, getRandom }) {
  if (daysAgo > 14 && getRandom() < 0.05) return [];
  const bpm = Math.round(62 + daysAgo / 20 + 2 * Math.sin(daysAgo / 4) + getRandom() * 2.5);
  return [{ time: getTimeOfDayMs(date, 420), bpm }];
}

function generateWeight({ date, daysAgo, getRandom }) {
  if (daysAgo !== 1 && (daysAgo === 0 || getRandom() > 0.3)) return [];
  const kg = 80 - 8.5 * Math.exp(-daysAgo / 160) + (getRandom() - 0.5) * 0.9;
  const isOwnSample = daysAgo === 1 || (daysAgo < OWN_WEIGHT_DAY_COUNT && getRandom() < 0.7);
  return [
    {
      time: new Date(getTimeOfDayMs(date, 425 + getRandom() * 40)).toISOString(),
      kg: Math.round(kg * 10) / 10,
      ...(isOwnSample && { clientId: `weight-${date}`, version: 1 }),
    },
  ];
}

export function generateBodySamples({ endTime, dayCount }) {
  function generateSamples(type, generateDaySamples) {
    const range = getRecentRange(toLocalDate(endTime), Math.min(dayCount, MAX_DAY_COUNTS[type]));
    return listDates(range)
      .flatMap((date, index, dates) =>
        generateDaySamples({
          date,
          daysAgo: dates.length - 1 - index,
          getRandom: createDateRandom(date, type),
        }),
      )
      .filter((sample) => new Date(sample.endTime ?? sample.time) <= endTime);
  }

  return {
    sleepSamples: generateSamples('sleep', generateSleep),
    restingHeartRateSamples: generateSamples('heartRate', generateHeartRate),
    weightSamples: generateSamples('weight', generateWeight),
  };
}
