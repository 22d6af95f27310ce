// Seeded random numbers for generated data.
import Alea from 'alea';

/** Returns a generator of numbers in [0, 1) that depends only on `date` and `purpose`. */
export function createDateRandom(date, purpose) {
  return Alea(date, purpose);
}
