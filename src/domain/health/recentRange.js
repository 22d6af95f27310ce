// The ranges that the health charts show.
import { addDaysToDate } from '../dates';

/** Returns the range of `dayCount` dates that ends on `endDate`. */
export function getRecentRange(endDate, dayCount) {
  return { startDate: addDaysToDate(endDate, 1 - dayCount), endDate };
}
