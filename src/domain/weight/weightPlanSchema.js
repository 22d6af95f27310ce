// The schema of the stored 'weightPlan' document.
import Joi from 'joi';
import { WEEKLY_PACES_KG, WEIGHT_LIMITS_KG } from './weightLimits';

const weightSchema = Joi.number().min(WEIGHT_LIMITS_KG.min).max(WEIGHT_LIMITS_KG.max);
const dateSchema = Joi.string().pattern(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

export const weightPlanSchema = Joi.object({
  startKg: weightSchema.required(),
  targetKg: weightSchema.less(Joi.ref('startKg')).required(),
  // The pace after the 1% cap.
  weeklyKg: Joi.number().min(WEEKLY_PACES_KG[0]).max(WEEKLY_PACES_KG.at(-1)).required(),
  startDate: dateSchema.required(),
  state: Joi.string().valid('active', 'reached', 'stopped').required(),
  // The date on which the plan was reached or stopped.
  endDate: dateSchema.when('state', { is: 'active', then: Joi.allow(null) }).required(),
  birthYear: Joi.number().integer().min(1900).required(),
});
