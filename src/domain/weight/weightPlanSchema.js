// The schema of the stored 'weightPlan' document.
import Joi from 'joi';
import { DATE_SCHEMA } from '../settingsSchema';
import { WEEKLY_PACES_KG, WEIGHT_LIMITS_KG } from './weightLimits';

const WEIGHT_SCHEMA = Joi.number().min(WEIGHT_LIMITS_KG.min).max(WEIGHT_LIMITS_KG.max);

export const WEIGHT_PLAN_SCHEMA = Joi.object({
  startKg: WEIGHT_SCHEMA.required(),
  targetKg: WEIGHT_SCHEMA.less(Joi.ref('startKg')).required(),
  // The pace after the 1% cap.
  weeklyKg: Joi.number().min(WEEKLY_PACES_KG[0]).max(WEEKLY_PACES_KG.at(-1)).required(),
  startDate: DATE_SCHEMA.required(),
  state: Joi.valid('active', 'reached', 'stopped').required(),
  // The date on which the plan was reached or stopped.
  endDate: DATE_SCHEMA.when('state', { is: 'active', then: Joi.allow(null) }).required(),
  birthYear: Joi.number().integer().min(1900).required(),
});
