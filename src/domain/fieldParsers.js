// Parsers of imported JSON values. Each returns the value in its stored form, or throws. They are
// plain functions because a ten-year backup has 40,000 values, which joi validates 10 times slower.
import { getDayStartTime, toLocalDate } from './dates';

// The year is bounded because a day summary is built for every date since the earliest one.
const DATE_PATTERN = /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const MIN_MONTH_DAY_COUNT = 28;
// Date also parses ambiguous forms such as '01/02/2027'.
const ISO_PREFIX_PATTERN = /^\d{4}(-|$)/;

function throwInvalidValue(expectation, value) {
  throw new Error(`expected ${expectation}, received ${JSON.stringify(value)}`);
}

export function parseDate(value) {
  const isValid =
    typeof value === 'string' &&
    DATE_PATTERN.test(value) &&
    (Number(value.slice(8)) <= MIN_MONTH_DAY_COUNT ||
      toLocalDate(getDayStartTime(value)) === value);
  return isValid ? value : throwInvalidValue('a YYYY-MM-DD date from 2000 to 2099', value);
}

export function parseTime(value) {
  const isIsoText = typeof value === 'string' && ISO_PREFIX_PATTERN.test(value);
  // toJSON returns null for an invalid Date.
  const utcTime = isIsoText ? new Date(value).toJSON() : null;
  return utcTime ?? throwInvalidValue('an ISO 8601 time', value);
}

/** The parser also accepts a number in quotes. */
export function createNumberParser({ min, max = Number.MAX_SAFE_INTEGER, isInteger = false }) {
  const expectation = `${isInteger ? 'an integer' : 'a number'} from ${min} to ${max}`;
  const hasExpectedType = isInteger ? Number.isInteger : Number.isFinite;
  return (value) => {
    const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
    const isValid = hasExpectedType(number) && number >= min && number <= max;
    return isValid ? number : throwInvalidValue(expectation, value);
  };
}

export function createTextParser(maxLength) {
  return (value) => {
    const isValid = typeof value === 'string' && value !== '' && value.length <= maxLength;
    return isValid ? value : throwInvalidValue(`a string of 1 to ${maxLength} characters`, value);
  };
}

export function createEnumParser(values) {
  return (value) => (values.includes(value) ? value : throwInvalidValue(`one of ${values}`, value));
}

export function createArrayParser(parseItem) {
  return (value) =>
    Array.isArray(value) ? value.map(parseItem) : throwInvalidValue('an array', value);
}

/** `emptyValue` is null or undefined. */
export function createOptionalParser(parseValue, emptyValue) {
  return (value) => (value === emptyValue ? value : parseValue(value));
}

/** The parser drops the fields that `parserByField` lacks. */
export function createObjectParser(parserByField) {
  const fieldNames = Object.keys(parserByField);
  return (value) => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) {
      throwInvalidValue('an object', value);
    }
    const parsedObject = {};
    for (const name of fieldNames) {
      try {
        parsedObject[name] = parserByField[name](value[name]);
      } catch (error) {
        throw new Error(`${name} is invalid: ${error.message}`);
      }
    }
    return parsedObject;
  };
}
