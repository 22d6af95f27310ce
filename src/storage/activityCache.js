// Cached health store totals (one value a year), the sync status and the live counter.
import { group } from 'd3-array';

const NAME_PREFIX = 'activity:';
const YEAR_PREFIX = `${NAME_PREFIX}days:`;
const STATUS_NAME = `${NAME_PREFIX}status`;
const COUNTER_NAME = `${NAME_PREFIX}counter`;

/** Resolves with { storedDays, status, counter }; the last two are undefined on a miss. */
export async function readActivityCache(cache) {
  const valueByName = await cache.readValues(NAME_PREFIX);
  const yearNames = Object.keys(valueByName).filter((name) => name.startsWith(YEAR_PREFIX));
  return {
    storedDays: Object.assign({}, ...yearNames.map((name) => valueByName[name])),
    status: valueByName[STATUS_NAME],
    counter: valueByName[COUNTER_NAME],
  };
}

/** Writes the years of `storedDays` that contain one of `changedDates`. */
export function writeCachedDays(cache, storedDays, changedDates) {
  const entriesByYear = group(Object.entries(storedDays), ([date]) => date.slice(0, 4));
  const valueByName = {};
  for (const year of new Set(changedDates.map((date) => date.slice(0, 4)))) {
    valueByName[YEAR_PREFIX + year] = Object.fromEntries(entriesByYear.get(year));
  }
  return cache.writeValues(valueByName);
}

export function writeCachedStatus(cache, status) {
  return cache.writeValues({ [STATUS_NAME]: status });
}

export function writeCachedCounter(cache, counter) {
  return cache.writeValues({ [COUNTER_NAME]: counter });
}
