// Validation of a backup's content. Unknown fields are dropped, so only these reach the database.
import Joi from 'joi';
import { createAward, getBadge } from '../badges/definitions';
import { DATE_SCHEMA, SETTINGS_SCHEMA, STEP_GOAL_SCHEMA, TIME_SCHEMA } from '../settingsSchema';
import { weightPlanSchema } from '../weight/weightPlanSchema';
import { CUSTOM_WORKOUT_SCHEMA } from '../workouts/customWorkoutSchema';
import { findPlan } from '../workouts/plans';

const ID_SCHEMA = Joi.string().max(100);
const QUANTITY_SCHEMA = Joi.number().min(0);
const COUNT_SCHEMA = QUANTITY_SCHEMA.integer();
const FLAG_SCHEMA = Joi.valid(0, 1);
const SPLIT_TIMES_SCHEMA = Joi.array().items(QUANTITY_SCHEMA).optional();

const LOG_SCHEMA = Joi.object({
  id: ID_SCHEMA,
  date: DATE_SCHEMA,
  startedAt: TIME_SCHEMA,
  endedAt: TIME_SCHEMA,
  activeSec: QUANTITY_SCHEMA,
  kcal: QUANTITY_SCHEMA,
});

function checkAward(award) {
  const badge = getBadge(award.badgeKey);
  if (!badge) throw new Error(`badgeKey ${award.badgeKey} is unknown`);
  if ((badge.kind === 'seasonal') !== (award.hijriYear !== null)) {
    throw new Error(`hijriYear must be set only for a seasonal badge, received ${award.hijriYear}`);
  }
  return { ...award, id: createAward(award.badgeKey, award).id };
}

function checkEnrollment(enrollment) {
  const { planKey, completedDays, state } = enrollment;
  const planDayKeys = findPlan(planKey)?.days.map((day) => day.dayId);
  if (!planDayKeys) throw new Error(`planKey ${planKey} is unknown`);
  if (completedDays.some((key) => !planDayKeys.includes(key))) {
    throw new Error(`completedDays must be days of ${planKey}, received ${completedDays}`);
  }
  if (state === 'active' && completedDays.length === planDayKeys.length) {
    throw new Error('state must not be active when completedDays has every day');
  }
  return enrollment;
}

function checkActivePlanCount(enrollments) {
  const activeCount = enrollments.filter(({ state }) => state === 'active').length;
  if (activeCount > 1)
    throw new Error(`at most 1 enrollment can be active, received ${activeCount}`);
  return enrollments;
}

function createCollectionSchema(keyName, recordSchema) {
  return Joi.array().items(recordSchema).unique(keyName);
}

export const BACKUP_SCHEMA = Joi.object({
  exportedAt: TIME_SCHEMA,
  settings: SETTINGS_SCHEMA,
  weightPlan: weightPlanSchema.allow(null),
  metDates: createCollectionSchema(
    'date',
    Joi.object({ date: DATE_SCHEMA, stepGoal: STEP_GOAL_SCHEMA }),
  ),
  pedometerTotals: createCollectionSchema(
    'date',
    Joi.object({ date: DATE_SCHEMA, steps: COUNT_SCHEMA }),
  ),
  badgeAwards: createCollectionSchema(
    'id',
    Joi.object({
      id: ID_SCHEMA,
      badgeKey: ID_SCHEMA,
      hijriYear: COUNT_SCHEMA.allow(null),
      date: DATE_SCHEMA,
      earnedAt: TIME_SCHEMA,
      value: QUANTITY_SCHEMA,
      isCelebrated: FLAG_SCHEMA,
    }).custom(checkAward),
  ),
  challenges: createCollectionSchema(
    'id',
    Joi.object({
      id: ID_SCHEMA,
      period: Joi.valid('week', 'month'),
      startDate: DATE_SCHEMA,
      endDate: DATE_SCHEMA,
      targetSteps: COUNT_SCHEMA.positive(),
      progressSteps: COUNT_SCHEMA,
      state: Joi.valid('active', 'won', 'missed'),
      basis: Joi.valid('average', 'goal'),
      basisSteps: COUNT_SCHEMA,
      level: COUNT_SCHEMA.positive(),
    }),
  ),
  customWorkouts: createCollectionSchema(
    'id',
    CUSTOM_WORKOUT_SCHEMA.keys({ id: ID_SCHEMA, updatedAt: TIME_SCHEMA }),
  ),
  workoutLogs: createCollectionSchema(
    'id',
    LOG_SCHEMA.keys({
      workoutId: ID_SCHEMA,
      workoutName: Joi.string().max(200),
      completedSteps: COUNT_SCHEMA,
    }),
  ),
  walkLogs: createCollectionSchema(
    'id',
    LOG_SCHEMA.keys({
      distanceM: QUANTITY_SCHEMA,
      steps: COUNT_SCHEMA,
      areStepsEstimated: FLAG_SCHEMA,
      gapSec: QUANTITY_SCHEMA,
      splitTimes: Joi.object({ metric: SPLIT_TIMES_SCHEMA, imperial: SPLIT_TIMES_SCHEMA }),
      segmentStarts: Joi.array().items(TIME_SCHEMA),
    }),
  ),
  planEnrollments: createCollectionSchema(
    'id',
    Joi.object({
      id: ID_SCHEMA,
      planKey: ID_SCHEMA,
      startDate: DATE_SCHEMA,
      endDate: DATE_SCHEMA.when('state', { is: 'active', then: Joi.allow(null) }),
      completedDays: Joi.array().items(Joi.string()).unique(),
      state: Joi.valid('active', 'completed', 'abandoned'),
    }).custom(checkEnrollment),
  ).custom(checkActivePlanCount),
});
