// Validation of a Settings document from the cloud or from a backup. Importing it evaluates joi.
import Joi from 'joi';
import { parseDate, parseTime } from './fieldParsers';
import { STEP_GOAL_LIMITS } from './goals';
import {
  DEFAULT_SETTINGS,
  MINUTES_GOAL_LIMITS,
  REMINDER_INTERVAL_LIMITS,
  SETTING_VALUES,
} from './settings';

function createIntegerSchema({ min, max }) {
  return Joi.number().integer().min(min).max(max);
}

function createEnumSchema(name) {
  return Joi.valid(...SETTING_VALUES[name]);
}

/** Makes each of `schemaByName` optional, with its value in DEFAULT_SETTINGS as the default. */
function addDefaults(schemaByName) {
  return Object.fromEntries(
    Object.entries(schemaByName).map(([name, schema]) => [
      name,
      schema.optional().default(DEFAULT_SETTINGS[name]),
    ]),
  );
}

export const VALIDATION_OPTIONS = { presence: 'required', stripUnknown: true };

export const DATE_SCHEMA = Joi.any().custom(parseDate);
export const TIME_SCHEMA = Joi.any().custom(parseTime);
const STEP_GOAL_SCHEMA = createIntegerSchema(STEP_GOAL_LIMITS);

const ACTIVE_HOURS_SCHEMAS = {
  startHour: createIntegerSchema({ min: 0, max: 23 }),
  endHour: createIntegerSchema({ min: 0, max: 24 }),
};

export const SETTINGS_SCHEMA = Joi.object({
  stepGoal: STEP_GOAL_SCHEMA,
  minutesGoal: createIntegerSchema(MINUTES_GOAL_LIMITS),
  language: createEnumSchema('language'),
  units: createEnumSchema('units'),
  sex: createEnumSchema('sex'),
  iconColor: createEnumSchema('iconColor'),
  reminder: Joi.object({
    enabled: Joi.boolean(),
    intervalMin: createIntegerSchema(REMINDER_INTERVAL_LIMITS),
    ...ACTIVE_HOURS_SCHEMAS,
    days: Joi.array()
      .items(createIntegerSchema({ min: 0, max: 6 }))
      .unique(),
  }),
  updatedAt: TIME_SCHEMA,
  ...addDefaults({
    heightCm: Joi.number().min(50).max(300).allow(null),
    numberingSystem: createEnumSchema('numberingSystem'),
    appearance: createEnumSchema('appearance'),
    hijriOffsetDays: createEnumSchema('hijriOffsetDays'),
    isSoundEnabled: Joi.boolean(),
    isVoiceEnabled: Joi.boolean(),
    installDate: DATE_SCHEMA.allow(null),
    goalHistory: Joi.array()
      .items(Joi.object({ effectiveDate: DATE_SCHEMA, stepGoal: STEP_GOAL_SCHEMA }))
      .sort({ by: 'effectiveDate' }),
    restDates: Joi.array().items(DATE_SCHEMA),
    isEarlierHistoryCounted: Joi.boolean(),
    ramadanPeriods: Joi.array().items(
      Joi.object({
        hijriYear: Joi.number().integer(),
        startDate: DATE_SCHEMA,
        endDate: DATE_SCHEMA,
        stepGoal: STEP_GOAL_SCHEMA.allow(null),
        ...ACTIVE_HOURS_SCHEMAS,
      }),
    ),
  }),
});
