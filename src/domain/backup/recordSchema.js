// Validation of the table rows of a backup. Ten years have 40,000 values, which is too many for joi
// without a JIT compiler. A field type therefore has two parts: `isCanonical` accepts a value in the
// form that an export writes, and `schema` converts or rejects any other value.
import Joi from 'joi';
import { DATE_SCHEMA, isValidDate, TIME_SCHEMA, VALIDATION_OPTIONS } from '../settingsSchema';

const MAX_NUMBER = Number.MAX_SAFE_INTEGER;
const UTC_TIME_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export function createTextField(maxLength) {
  return {
    schema: Joi.string().max(maxLength),
    isCanonical: (value) => typeof value === 'string' && value !== '' && value.length <= maxLength,
  };
}

export function createIntegerField({ min, max = MAX_NUMBER }) {
  return {
    schema: Joi.number().integer().min(min).max(max),
    isCanonical: (value) => Number.isInteger(value) && value >= min && value <= max,
  };
}

export function createEnumField(values) {
  return { schema: Joi.valid(...values), isCanonical: (value) => values.includes(value) };
}

export function createArrayField(itemField) {
  return {
    schema: Joi.array().items(itemField.schema),
    isCanonical: (value) => Array.isArray(value) && value.every(itemField.isCanonical),
  };
}

/** Validates every value with `schema`. */
export function createSchemaField(schema) {
  return { schema, isCanonical: () => false };
}

export const DATE_FIELD = { schema: DATE_SCHEMA, isCanonical: isValidDate };

export const TIME_FIELD = {
  schema: TIME_SCHEMA,
  isCanonical: (value) =>
    typeof value === 'string' && UTC_TIME_PATTERN.test(value) && isValidDate(value.slice(0, 10)),
};

export const QUANTITY_FIELD = {
  schema: Joi.number().min(0),
  isCanonical: (value) => typeof value === 'number' && value >= 0 && value <= MAX_NUMBER,
};

/** Returns a function that copies only the fields of `fieldByName` from a record, or throws. */
export function createRecordParser(fieldByName) {
  const fieldNames = Object.keys(fieldByName);
  return (record) => {
    const parsedRecord = {};
    for (const name of fieldNames) {
      const { schema, isCanonical } = fieldByName[name];
      const value = record[name];
      parsedRecord[name] = isCanonical(value)
        ? value
        : Joi.attempt(value, schema, `${name} is invalid:`, VALIDATION_OPTIONS);
    }
    return parsedRecord;
  };
}
