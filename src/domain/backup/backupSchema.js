// Validation of a backup's content. Unknown fields are dropped, so only these reach the database.
import Joi from 'joi';
import { createAward, getBadge } from '../badges/definitions';
import {
  createArrayParser,
  createEnumParser,
  createNumberParser,
  createObjectParser,
  createOptionalParser,
  createTextParser,
  parseDate,
  parseTime,
} from '../fieldParsers';
import { STEP_GOAL_LIMITS } from '../goals';
import { SETTINGS_SCHEMA, TIME_SCHEMA, VALIDATION_OPTIONS } from '../settingsSchema';
import { WEIGHT_PLAN_SCHEMA } from '../weight/weightPlanSchema';
import { CUSTOM_WORKOUT_SCHEMA } from '../workouts/customWorkoutSchema';
import { findPlan } from '../workouts/plans';

const parseId = createTextParser(100);
const parseQuantity = createNumberParser({ min: 0 });
const parseCount = createNumberParser({ min: 0, isInteger: true });
const parsePositiveCount = createNumberParser({ min: 1, isInteger: true });
const parseFlag = createEnumParser([0, 1]);
const parseSplitTimes = createOptionalParser(createArrayParser(parseQuantity), undefined);

function createWorkoutFieldParser(fieldName) {
  const schema = CUSTOM_WORKOUT_SCHEMA.extract(fieldName);
  return (value) => Joi.attempt(value, schema, VALIDATION_OPTIONS);
}

const LOG_FIELDS = {
  id: parseId,
  date: parseDate,
  startedAt: parseTime,
  endedAt: parseTime,
  activeSec: parseQuantity,
  kcal: parseQuantity,
};

export const FIELDS_BY_COLLECTION = {
  metDates: {
    date: parseDate,
    stepGoal: createNumberParser({ ...STEP_GOAL_LIMITS, isInteger: true }),
  },
  pedometerTotals: { date: parseDate, steps: parseCount },
  badgeAwards: {
    id: parseId,
    badgeKey: parseId,
    hijriYear: createOptionalParser(parseCount, null),
    date: parseDate,
    earnedAt: parseTime,
    value: parseQuantity,
    isCelebrated: parseFlag,
  },
  challenges: {
    id: parseId,
    period: createEnumParser(['week', 'month']),
    startDate: parseDate,
    endDate: parseDate,
    targetSteps: parsePositiveCount,
    progressSteps: parseCount,
    state: createEnumParser(['active', 'won', 'missed']),
    basis: createEnumParser(['average', 'goal']),
    basisSteps: parseCount,
    level: parsePositiveCount,
  },
  customWorkouts: {
    id: parseId,
    name: createWorkoutFieldParser('name'),
    steps: createWorkoutFieldParser('steps'),
    updatedAt: parseTime,
  },
  workoutLogs: {
    ...LOG_FIELDS,
    workoutId: parseId,
    workoutName: createTextParser(200),
    completedSteps: parseCount,
  },
  walkLogs: {
    ...LOG_FIELDS,
    distanceM: parseQuantity,
    steps: parseCount,
    areStepsEstimated: parseFlag,
    gapSec: parseQuantity,
    splitTimes: createObjectParser({ metric: parseSplitTimes, imperial: parseSplitTimes }),
    segmentStarts: createArrayParser(parseTime),
  },
  planEnrollments: {
    id: parseId,
    planKey: parseId,
    startDate: parseDate,
    endDate: createOptionalParser(parseDate, null),
    completedDays: createArrayParser(parseId),
    state: createEnumParser(['active', 'completed', 'abandoned']),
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
  if (planDayIds.filter((dayId) => completedDays.includes(dayId)).length < completedDays.length) {
    throw new Error(`completedDays must be distinct days of ${planKey}, received ${completedDays}`);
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
  const parseRecord = createObjectParser(FIELDS_BY_COLLECTION[collectionName]);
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
