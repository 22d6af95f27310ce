// Validation of a backup's content. Unknown fields are dropped, so only these reach the database.
import Joi from 'joi';
import { createAward, getBadge } from '../badges/definitions';
import { STEP_GOAL_LIMITS } from '../goals';
import { DATE_SCHEMA, SETTINGS_SCHEMA, TIME_SCHEMA } from '../settingsSchema';
import { WEIGHT_PLAN_SCHEMA } from '../weight/weightPlanSchema';
import { CUSTOM_WORKOUT_SCHEMA } from '../workouts/customWorkoutSchema';
import { findPlan } from '../workouts/plans';
import {
  createArrayField,
  createEnumField,
  createIntegerField,
  createRecordParser,
  createSchemaField,
  createTextField,
  DATE_FIELD,
  QUANTITY_FIELD,
  TIME_FIELD,
} from './recordSchema';

const ID_FIELD = createTextField(100);
const COUNT_FIELD = createIntegerField({ min: 0 });
const FLAG_FIELD = createEnumField([0, 1]);
const DURATIONS_FIELD = createArrayField(QUANTITY_FIELD);

const SPLIT_TIMES_FIELD = {
  schema: Joi.object({
    metric: DURATIONS_FIELD.schema.optional(),
    imperial: DURATIONS_FIELD.schema.optional(),
  }),
  isCanonical: (value) =>
    DURATIONS_FIELD.isCanonical(value?.metric) &&
    DURATIONS_FIELD.isCanonical(value.imperial) &&
    Object.keys(value).length === 2,
};

const LOG_FIELDS = {
  id: ID_FIELD,
  date: DATE_FIELD,
  startedAt: TIME_FIELD,
  endedAt: TIME_FIELD,
  activeSec: QUANTITY_FIELD,
  kcal: QUANTITY_FIELD,
};

export const FIELDS_BY_COLLECTION = {
  metDates: { date: DATE_FIELD, stepGoal: createIntegerField(STEP_GOAL_LIMITS) },
  pedometerTotals: { date: DATE_FIELD, steps: COUNT_FIELD },
  badgeAwards: {
    id: ID_FIELD,
    badgeKey: ID_FIELD,
    hijriYear: createSchemaField(COUNT_FIELD.schema.allow(null)),
    date: DATE_FIELD,
    earnedAt: TIME_FIELD,
    value: QUANTITY_FIELD,
    isCelebrated: FLAG_FIELD,
  },
  challenges: {
    id: ID_FIELD,
    period: createEnumField(['week', 'month']),
    startDate: DATE_FIELD,
    endDate: DATE_FIELD,
    targetSteps: createIntegerField({ min: 1 }),
    progressSteps: COUNT_FIELD,
    state: createEnumField(['active', 'won', 'missed']),
    basis: createEnumField(['average', 'goal']),
    basisSteps: COUNT_FIELD,
    level: createIntegerField({ min: 1 }),
  },
  customWorkouts: {
    id: ID_FIELD,
    name: createSchemaField(CUSTOM_WORKOUT_SCHEMA.extract('name')),
    steps: createSchemaField(CUSTOM_WORKOUT_SCHEMA.extract('steps')),
    updatedAt: TIME_FIELD,
  },
  workoutLogs: {
    ...LOG_FIELDS,
    workoutId: ID_FIELD,
    workoutName: createTextField(200),
    completedSteps: COUNT_FIELD,
  },
  walkLogs: {
    ...LOG_FIELDS,
    distanceM: QUANTITY_FIELD,
    steps: COUNT_FIELD,
    areStepsEstimated: FLAG_FIELD,
    gapSec: QUANTITY_FIELD,
    splitTimes: SPLIT_TIMES_FIELD,
    segmentStarts: createArrayField(TIME_FIELD),
  },
  planEnrollments: {
    id: ID_FIELD,
    planKey: ID_FIELD,
    startDate: DATE_FIELD,
    endDate: createSchemaField(DATE_SCHEMA.allow(null)),
    completedDays: createSchemaField(Joi.array().items(Joi.string()).unique()),
    state: createEnumField(['active', 'completed', 'abandoned']),
  },
};

function parseAward(award) {
  const badge = getBadge(award.badgeKey);
  if (!badge) throw new Error(`badgeKey ${award.badgeKey} is unknown`);
  if ((badge.kind === 'seasonal') !== (award.hijriYear !== null)) {
    throw new Error(`hijriYear must be set only for a seasonal badge, received ${award.hijriYear}`);
  }
  return { ...award, id: createAward(award.badgeKey, award).id };
}

function checkEnrollment({ planKey, completedDays, state, endDate }) {
  const planDayIds = findPlan(planKey)?.days.map((day) => day.dayId);
  if (!planDayIds) throw new Error(`planKey ${planKey} is unknown`);
  if (completedDays.some((dayId) => !planDayIds.includes(dayId))) {
    throw new Error(`completedDays must be days of ${planKey}, received ${completedDays}`);
  }
  if (state === 'active' && completedDays.length === planDayIds.length) {
    throw new Error('state must not be active when completedDays has every day');
  }
  if (state !== 'active' && endDate === null) {
    throw new Error(`endDate must not be null when state is ${state}`);
  }
}

function checkEnrollments(enrollments) {
  enrollments.forEach(checkEnrollment);
  const activeCount = enrollments.filter(({ state }) => state === 'active').length;
  if (activeCount > 1) {
    throw new Error(`at most 1 enrollment can be active, received ${activeCount}`);
  }
  return enrollments;
}

function createCollectionSchema(collectionName, keyName) {
  const parseRecord = createRecordParser(FIELDS_BY_COLLECTION[collectionName]);
  return Joi.array()
    .custom((records) => records.map(parseRecord))
    .unique(keyName);
}

export const BACKUP_SCHEMA = Joi.object({
  exportedAt: TIME_SCHEMA,
  settings: SETTINGS_SCHEMA,
  weightPlan: WEIGHT_PLAN_SCHEMA.allow(null),
  metDates: createCollectionSchema('metDates', 'date'),
  pedometerTotals: createCollectionSchema('pedometerTotals', 'date'),
  badgeAwards: createCollectionSchema('badgeAwards', 'id').custom((awards) =>
    awards.map(parseAward),
  ),
  challenges: createCollectionSchema('challenges', 'id'),
  customWorkouts: createCollectionSchema('customWorkouts', 'id'),
  workoutLogs: createCollectionSchema('workoutLogs', 'id'),
  walkLogs: createCollectionSchema('walkLogs', 'id'),
  planEnrollments: createCollectionSchema('planEnrollments', 'id').custom(checkEnrollments),
});
